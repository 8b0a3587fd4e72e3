import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { useAppStore } from '@/hooks/use-app-services';
import type { MapCamera } from '@/libs/adapters/map';
import type { BaseMapHandle } from '@/libs/map/camera';
import type { Viewport } from '@/libs/map/viewport';
import { getParentList, type ListContent } from '@/stores/map-store';

/** Opening a listed venue moves the camera to it. On going back, this restores the list's view. */
export function useListCamera(
  mapRef: RefObject<BaseMapHandle | null>,
  viewport: Viewport | null,
): void {
  const sheet = useAppStore('map', (state) => state.sheet);
  const coveredListRef = useRef<{ list: ListContent; camera: MapCamera }>(null);

  const handleSheetChange = useEffectEvent(() => {
    const coveredList = coveredListRef.current;
    if (coveredList?.list === sheet) mapRef.current?.restoreCamera(coveredList.camera);
    const list = getParentList(sheet);
    coveredListRef.current = list && viewport && { list, camera: viewport.camera };
  });
  useEffect(() => handleSheetChange(), [sheet]);
}
