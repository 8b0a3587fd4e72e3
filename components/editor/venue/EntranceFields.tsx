import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { usePositionAsEntrance } from '@/hooks/editor/use-position-as-entrance';
import type { VenueForm } from '@/hooks/editor/use-venue-form';
import { useAppServices } from '@/hooks/use-app-services';
import type { MapCamera } from '@/libs/adapters/map';
import { limits } from '@/libs/api/generated/limits';
import { formatEntrance, parseEntrance } from '@/libs/editor/entrance';
import type { Coordinate } from '@/libs/geo/coordinates';
import { strings } from '@/libs/i18n/strings';
import { WORLD_CAMERA } from '@/libs/map/camera';

import { FormRow, WIDE_COLUMN_WIDTH } from '../form/FormRow';
import { FormTextField } from '../form/FormTextField';
import { EntrancePicker } from './EntrancePicker';
import { EntrancePreview } from './EntrancePreview';
import { ENTRANCE_ZOOM } from './PinnedMap';

const texts = strings.editorVenue.entrance;

interface EntranceFieldsProps {
  form: VenueForm;
  /** Where the map opens when there is neither an entrance nor a position. */
  nearbyVenue: Coordinate | undefined;
}

export function EntranceFields({ form: { control, setValue }, nearbyVenue }: EntranceFieldsProps) {
  const { location } = useAppServices().stores;
  const entrance = parseEntrance(useWatch({ control, name: 'entrance' }));
  const [pickerCamera, setPickerCamera] = useState<MapCamera>();
  const setEntrance = (coordinate: Coordinate) =>
    setValue('entrance', formatEntrance(coordinate), { shouldDirty: true, shouldValidate: true });
  const position = usePositionAsEntrance(setEntrance);

  function openPicker() {
    const start = entrance ?? location.getState().fix ?? nearbyVenue;
    Keyboard.dismiss();
    position.cancelRequest();
    setPickerCamera(start ? { lat: start.lat, lng: start.lng, zoom: ENTRANCE_ZOOM } : WORLD_CAMERA);
  }

  return (
    <Section label={texts.title}>
      {entrance && <EntrancePreview {...entrance} />}
      <FormRow minColumnWidth={WIDE_COLUMN_WIDTH}>
        <Button size="small" icon="map-outline" label={texts.setOnMap} onPress={openPicker} />
        <Button
          size="small"
          icon="locate"
          label={texts.useMyPosition}
          loading={position.isLocating}
          onPress={position.requestFix}
        />
      </FormRow>
      {position.permissionAction && (
        <Notice tone="warning" message={texts.noPermission} actions={[position.permissionAction]} />
      )}
      {position.hasTimedOut && <Notice tone="warning" message={texts.noFix} />}
      <FormTextField
        control={control}
        name="entrance"
        label={texts.coordinates}
        hint={texts.hint(limits.visitMaxDistanceMeters)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChangeText={position.cancelRequest}
      />
      {pickerCamera && (
        <EntrancePicker
          initialCamera={pickerCamera}
          onConfirm={setEntrance}
          onClose={() => setPickerCamera(undefined)}
        />
      )}
    </Section>
  );
}
