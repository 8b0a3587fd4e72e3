import {
  useController,
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { strings } from '@/libs/i18n/strings';

import { FormDateField } from '../form/FormDateField';
import { FormRow, WIDE_COLUMN_WIDTH } from '../form/FormRow';

const texts = strings.editorVenue;

interface DateRangeFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  startName: FieldPathByValue<Values, string>;
  endName: FieldPathByValue<Values, string>;
}

/** The last day follows a first day that passes it, so a single day takes one choice. */
export function DateRangeFields<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
}: DateRangeFieldsProps<Values, Output>) {
  const startDate: string = useWatch({ control, name: startName });
  const { field: endField } = useController({ control, name: endName });
  const endDate: string = endField.value;
  return (
    <FormRow minColumnWidth={WIDE_COLUMN_WIDTH}>
      <FormDateField
        control={control}
        name={startName}
        label={texts.firstDay}
        onChange={(date, previousDate) => {
          if (endDate < date || endDate === previousDate) endField.onChange(date);
        }}
      />
      <FormDateField
        control={control}
        name={endName}
        label={texts.lastDay}
        minimumDate={startDate}
      />
    </FormRow>
  );
}
