import { Platform } from 'react-native';

import { useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import type { Coordinate } from '@/libs/geo/coordinates';
import { getMapsLink } from '@/libs/guidance/maps-link';
import { strings } from '@/libs/i18n/strings';

export function useOpenMapsApp(destination: Coordinate & { name: string }): () => void {
  const { system } = useAppServices().adapters;
  const showToast = useShowToast();
  return () =>
    void system
      .openUrl(getMapsLink(Platform.OS, destination))
      .catch(() => showToast(strings.guidance.noMapsApp));
}
