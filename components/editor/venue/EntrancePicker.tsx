import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLacksStreetTiles } from '@/hooks/map/use-lacks-street-tiles';
import type { MapCamera } from '@/libs/adapters/map';
import type { Coordinate } from '@/libs/geo/coordinates';
import { strings } from '@/libs/i18n/strings';
import type { Viewport } from '@/libs/map/viewport';

import { PickerModal } from '../form/PickerModal';
import { PinnedMap } from './PinnedMap';

/** Below this zoom, a fingertip covers more than the 30 m within which a visit counts. */
const MIN_CONFIRM_ZOOM = 15;
const MAP_HEIGHT_FRACTION = 0.6;
const texts = strings.editorVenue.entrance;

interface EntrancePickerProps {
  initialCamera: MapCamera;
  onConfirm: (entrance: Coordinate) => void;
  onClose: () => void;
}

export function EntrancePicker({ initialCamera, onConfirm, onClose }: EntrancePickerProps) {
  const { height } = useWindowDimensions();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const lacksStreetTiles = useLacksStreetTiles(viewport);
  const camera = viewport?.camera ?? initialCamera;
  const isPrecise = camera.zoom >= MIN_CONFIRM_ZOOM;
  const instruction = isPrecise ? texts.moveMap : texts.zoomIn;
  return (
    <PickerModal title={texts.title} onClose={onClose}>
      <Text color="textSecondary" aria-live="polite">
        {lacksStreetTiles ? texts.noStreets : instruction}
      </Text>
      <PinnedMap
        initialTarget={initialCamera}
        onViewportChange={setViewport}
        style={{ height: height * MAP_HEIGHT_FRACTION, flexShrink: 1 }}
      />
      <Button
        variant="primary"
        size="large"
        label={texts.confirm}
        disabled={!isPrecise}
        onPress={() => {
          onConfirm(camera);
          onClose();
        }}
      />
    </PickerModal>
  );
}
