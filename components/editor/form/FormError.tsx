import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { strings } from '@/libs/i18n/strings';

/** Says why the form was not saved. It belongs in the ActionBar, where it cannot scroll away. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { errors } = useFormState({ control });
  if (errors.root?.message) return <Notice tone="error" message={errors.root.message} />;
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="small" color="error" bold>
      {strings.editorExhibition.form.errors.checkFields}
    </Text>
  );
}
