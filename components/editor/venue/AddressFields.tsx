import { Notice } from '@/components/ui/Notice';
import { useCitySuggestion } from '@/hooks/editor/use-city-suggestion';
import type { VenueForm } from '@/hooks/editor/use-venue-form';
import { strings } from '@/libs/i18n/strings';

import { FormRow } from '../form/FormRow';
import { FormTextField } from '../form/FormTextField';

const { venue: texts, booth: boothTexts } = strings.editorVenue;

export function AddressFields({ form, isBooth }: { form: VenueForm; isBooth: boolean }) {
  const { control } = form;
  const { suggestion, applySuggestion } = useCitySuggestion(form);
  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={isBooth ? boothTexts.address : texts.address}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormRow>
        <FormTextField control={control} name="city" label={texts.city} autoCapitalize="words" />
        <FormTextField
          control={control}
          name="countryCode"
          label={texts.countryCode}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormRow>
      {suggestion && (
        <Notice
          icon="location-outline"
          message={texts.citySuggestion(`${suggestion.city}, ${suggestion.countryCode}`)}
          actions={[{ label: texts.applyCitySuggestion, onPress: applySuggestion }]}
        />
      )}
    </>
  );
}
