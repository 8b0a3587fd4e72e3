import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import type { ExhibitionFormState } from '@/hooks/editor/use-exhibition-form';
import { describeDraftVisibility } from '@/libs/editor/exhibition-visibility';
import { strings } from '@/libs/i18n/strings';

import { FormDateField } from '../form/FormDateField';
import { FormRow, WIDE_COLUMN_WIDTH } from '../form/FormRow';

const texts = strings.editorExhibition;

interface DateFieldsProps {
  control: ExhibitionFormState['form']['control'];
  /** At the venue. */
  today: string;
  isDraft: boolean;
}

export function DateFields({ control, today, isDraft }: DateFieldsProps) {
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const note = isDraft && describeDraftVisibility(startDate, endDate, today);
  return (
    <>
      <FormRow minColumnWidth={WIDE_COLUMN_WIDTH}>
        <FormDateField control={control} name="startDate" label={texts.startDate} />
        <FormDateField
          control={control}
          name="endDate"
          label={texts.endDate}
          minimumDate={startDate}
        />
      </FormRow>
      {note && <Notice icon="map-outline" message={note} />}
    </>
  );
}
