import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import type { ImageFieldState } from '@/hooks/editor/use-image-field';
import type { WorkFormOptions } from '@/hooks/editor/use-work-form';
import { DISPLAY_TYPES, type WorkFormOutput, type WorkFormValues } from '@/libs/editor/work-form';
import { strings } from '@/libs/i18n/strings';

import { FormChoiceField } from '../form/FormChoiceField';
import { FormNumberField } from '../form/FormNumberField';
import { FormRow } from '../form/FormRow';
import { FormTextField } from '../form/FormTextField';
import { ImageField } from '../image/ImageField';
import { AspectRatioWarning } from './AspectRatioWarning';
import { WallField } from './WallField';

const texts = strings.editorExhibition.work;
const DISPLAY_TYPE_OPTIONS = DISPLAY_TYPES.map((value) => ({
  value,
  label: texts.displayTypes[value],
}));

interface WorkFieldsProps extends WorkFormOptions {
  form: UseFormReturn<WorkFormValues, unknown, WorkFormOutput>;
  image: ImageFieldState;
  aspectRatio: number | null;
}

/** The size comes before the image, which is cropped to it. */
export function WorkFields({ form, image, aspectRatio, ...options }: WorkFieldsProps) {
  const { work } = options;
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const displayType = useWatch({ control, name: 'displayType' });

  function getNextFieldProps(name: keyof WorkFormValues) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    } as const;
  }

  function swapSides() {
    const { widthCm, heightCm } = form.getValues();
    form.setValue('widthCm', heightCm, { shouldDirty: true });
    form.setValue('heightCm', widthCm, { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={texts.title}
        autoFocus={!work}
        {...getNextFieldProps('artist')}
      />
      <FormTextField
        control={control}
        name="artist"
        label={texts.artist}
        selectTextOnFocus={!work}
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps('heightCm')}
      />
      <FormRow>
        <FormNumberField
          control={control}
          name="heightCm"
          label={texts.height}
          {...getNextFieldProps('widthCm')}
        />
        <FormNumberField control={control} name="widthCm" label={texts.width} />
      </FormRow>
      <ImageField
        field={image}
        label={texts.image}
        hint={aspectRatio === null && displayType !== 'unscaled' ? texts.imageHint : undefined}
        aspectRatio={aspectRatio}
        isSaving={isSubmitting}
      />
      {aspectRatio !== null && (
        <AspectRatioWarning
          field={image}
          savedImageAspectRatio={work?.imageAspectRatio ?? null}
          workAspectRatio={aspectRatio}
          onSwapSides={swapSides}
        />
      )}
      <FormNumberField
        control={control}
        name="year"
        label={texts.year}
        inputMode="numeric"
        {...getNextFieldProps('medium')}
      />
      <FormTextField
        control={control}
        name="medium"
        label={texts.medium}
        selectTextOnFocus={!work}
      />
      <FormChoiceField
        control={control}
        name="displayType"
        label={texts.displayType}
        hint={texts.displayTypeHints[displayType]}
        options={DISPLAY_TYPE_OPTIONS}
      />
      <WallField {...options} control={control} />
    </>
  );
}
