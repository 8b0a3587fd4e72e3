import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useHoursPreviewQuery } from '@/hooks/editor/use-hours-preview-query';
import type { VenueForm } from '@/hooks/editor/use-venue-form';
import { useUses24HourClock } from '@/hooks/use-formats';
import { listTimeOptions } from '@/libs/editor/hours-exceptions';
import { strings } from '@/libs/i18n/strings';

import { FormDateField } from '../form/FormDateField';
import { FormRow } from '../form/FormRow';
import { FormSelectField } from '../form/FormSelectField';
import { FormTextField } from '../form/FormTextField';
import { DateRangeFields } from './DateRangeFields';
import { HoursPreview } from './HoursPreview';

const NEW_CLOSURE = { startDate: '', endDate: '' };
const NEW_EXTRA_HOURS = { date: '', opens: '18:00', closes: '21:00' };
const texts = strings.editorVenue.hours;

function ExceptionCard(props: { title: string; onRemove: () => void; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text bold style={styles.title}>
          {props.title}
        </Text>
        <IconButton plain icon="close" label={texts.remove(props.title)} onPress={props.onRemove} />
      </View>
      {props.children}
    </Card>
  );
}

export function HoursFields({ form }: { form: VenueForm }) {
  const { control } = form;
  const closureList = useFieldArray({ control, name: 'closures' });
  const extraHoursList = useFieldArray({ control, name: 'extraHours' });
  const timeOptions = listTimeOptions(useUses24HourClock());
  const previewQuery = useHoursPreviewQuery(form);

  return (
    <Section label={texts.title}>
      <FormTextField
        control={control}
        name="weeklyHours"
        label={texts.weekly}
        placeholder={texts.placeholder}
        hint={texts.hint}
        autoCorrect={false}
      />
      {previewQuery && <HoursPreview query={previewQuery} />}
      {closureList.fields.map(({ id }, index) => (
        <ExceptionCard key={id} title={texts.closure} onRemove={() => closureList.remove(index)}>
          <DateRangeFields
            control={control}
            startName={`closures.${index}.startDate`}
            endName={`closures.${index}.endDate`}
          />
        </ExceptionCard>
      ))}
      {extraHoursList.fields.map(({ id }, index) => (
        <ExceptionCard key={id} title={texts.extra} onRemove={() => extraHoursList.remove(index)}>
          <FormDateField control={control} name={`extraHours.${index}.date`} label={texts.date} />
          <FormRow>
            <FormSelectField
              control={control}
              name={`extraHours.${index}.opens`}
              label={texts.from}
              options={timeOptions}
            />
            <FormSelectField
              control={control}
              name={`extraHours.${index}.closes`}
              label={texts.until}
              options={timeOptions}
            />
          </FormRow>
        </ExceptionCard>
      ))}
      {previewQuery?.data?.problem === null && (
        <FormRow>
          <Button
            size="small"
            icon="add"
            label={texts.addClosure}
            accessibilityLabel={texts.addClosureLabel}
            onPress={() => closureList.append(NEW_CLOSURE)}
          />
          <Button
            size="small"
            icon="add"
            label={texts.addExtra}
            accessibilityLabel={texts.addExtraLabel}
            onPress={() => extraHoursList.append(NEW_EXTRA_HOURS)}
          />
        </FormRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  title: { flex: 1 },
});
