import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Tag } from '@/components/ui/Tag';
import { useExhibitionActions } from '@/hooks/editor/use-exhibition-actions';
import { useExhibitionForm, type ExhibitionFormOptions } from '@/hooks/editor/use-exhibition-form';
import { bounds } from '@/libs/api/generated/limits';
import { describeVisibility } from '@/libs/editor/exhibition-visibility';
import { strings } from '@/libs/i18n/strings';

import { DeleteButton } from '../DeleteButton';
import { FormError } from '../form/FormError';
import { FormRow, WIDE_COLUMN_WIDTH } from '../form/FormRow';
import { FormTextField } from '../form/FormTextField';
import { ImageField } from '../image/ImageField';
import { DateFields } from './DateFields';
import { FairField } from './FairField';
import { WallsSection } from './WallsSection';

const texts = strings.editorExhibition;

export function ExhibitionForm(options: ExhibitionFormOptions) {
  const { exhibitionId, exhibition, venue } = options;
  const state = useExhibitionForm(options);
  const { form, cover, today, hasChanges, isBusy } = state;
  const { control } = form;
  const actions = useExhibitionActions(exhibition, state);
  const phase = exhibition?.phase ?? 'draft';
  const isDraft = phase === 'draft';

  const publishedAction = hasChanges
    ? { label: texts.saveChanges, onPress: actions.saveChanges }
    : { label: texts.form.done, onPress: actions.closeForm };
  const primaryAction = isDraft
    ? { label: texts.publish, onPress: actions.publishExhibition }
    : publishedAction;

  return (
    <Screen>
      <ScreenHeader
        title={exhibition ? texts.editHeading : texts.newHeading}
        subtitle={venue.name}
        trailing={
          isDraft && hasChanges ? (
            <Button
              size="small"
              label={texts.save}
              accessibilityLabel={texts.saveDraft}
              disabled={isBusy}
              onPress={actions.saveChanges}
            />
          ) : (
            <Tag label={texts.phases[phase]} accent={phase === 'current'} />
          )
        }
      />
      <ScrollBody>
        <OfflineBanner />
        {exhibition && !isDraft && (
          <Notice icon="map-outline" message={describeVisibility(exhibition)} />
        )}
        <FormTextField control={control} name="title" label={texts.title} autoFocus={!exhibition} />
        <DateFields control={control} today={today} isDraft={isDraft} />
        <FairField form={form} venue={venue} savedFair={exhibition?.fair ?? null} />
        <WallsSection
          exhibitionId={exhibitionId}
          exhibition={exhibition}
          runWhenCreated={state.runWhenCreated}
        />

        <SectionLabel>{texts.about}</SectionLabel>
        <FormTextField
          control={control}
          name="text"
          label={texts.text}
          multiline
          scrollEnabled={false}
          counterLimit={bounds.ExhibitionInput.text.maxLength}
        />
        <FormTextField
          control={control}
          name="artistNames"
          label={texts.artists}
          hint={texts.artistsHint}
          placeholder={exhibition?.customArtistNames ? undefined : exhibition?.artistNames}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <ImageField
          field={cover}
          label={texts.cover}
          hint={texts.coverHint}
          aspectRatio={null}
          isSaving={state.isSubmitting}
        />

        {exhibition && (
          <FormRow minColumnWidth={WIDE_COLUMN_WIDTH}>
            {!isDraft && (
              <Button label={texts.unpublish.action} onPress={actions.unpublishExhibition} />
            )}
            <DeleteButton label={texts.remove.action} {...actions.getDeleteOptions(exhibition)} />
          </FormRow>
        )}
      </ScrollBody>
      <ActionBar>
        <FormError control={control} />
        <FormRow>
          <Button
            size="large"
            label={texts.preview}
            disabled={isBusy}
            onPress={actions.previewExhibition}
          />
          <Button variant="primary" size="large" loading={isBusy} {...primaryAction} />
        </FormRow>
      </ActionBar>
    </Screen>
  );
}
