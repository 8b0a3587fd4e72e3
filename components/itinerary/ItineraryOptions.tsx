import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ItineraryForm } from '@/hooks/itinerary/use-itinerary-form';
import { useUses24HourClock } from '@/hooks/use-formats';
import { useNow } from '@/hooks/use-now';
import { addDays, formatRelativeDay, formatTime, toIsoDate } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';
import {
  getDefaultStartTime,
  getEarliestStartMinute,
  LAST_START_MINUTE,
  START_DAY_COUNT,
  START_TIME_STEP_MINUTES,
  toTimestamp,
} from '@/libs/itinerary/start-time';

const texts = strings.itinerary;

const DURATION_OPTIONS = [10, 20, 30, 45].map((value) => ({
  value,
  label: strings.formats.minutes(value),
}));

const ORIGIN_OPTIONS = [
  { value: true, label: texts.startHere },
  { value: false, label: texts.startAtFirstWaypoint },
];

function StartTimePicker({ form }: { form: ItineraryForm }) {
  const { startTime, setStartTime, utcOffsetMinutes } = form;
  const now = useNow();
  const uses24HourClock = useUses24HourClock();
  const today = toIsoDate(now, utcOffsetMinutes);
  const dayOptions = Array.from({ length: START_DAY_COUNT }, (_, index) =>
    addDays(today, index),
  ).map((date) => ({
    value: date,
    label: formatRelativeDay(date, today),
  }));
  const shiftBy = (minutes: number) =>
    startTime && setStartTime({ ...startTime, minuteOfDay: startTime.minuteOfDay + minutes });

  return (
    <>
      <ChipGroup<string | null>
        label={texts.when}
        options={[{ value: null, label: texts.now }, ...dayOptions]}
        value={startTime?.date ?? null}
        onChange={(date) =>
          setStartTime(date === null ? null : getDefaultStartTime(date, now, utcOffsetMinutes))
        }
      />
      {startTime && (
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={texts.earlier}
            disabled={
              startTime.minuteOfDay <= getEarliestStartMinute(startTime.date, now, utcOffsetMinutes)
            }
            onPress={() => shiftBy(-START_TIME_STEP_MINUTES)}
          />
          <Text variant="title" aria-live="polite">
            {formatTime(
              toTimestamp(startTime, utcOffsetMinutes),
              uses24HourClock,
              utcOffsetMinutes,
            )}
          </Text>
          <IconButton
            icon="add"
            label={texts.later}
            disabled={startTime.minuteOfDay >= LAST_START_MINUTE}
            onPress={() => shiftBy(START_TIME_STEP_MINUTES)}
          />
        </View>
      )}
    </>
  );
}

export function ItineraryOptions({ form }: { form: ItineraryForm }) {
  return (
    <>
      {form.canStartHere && (
        <Section label={texts.start}>
          <ChipGroup
            label={texts.start}
            options={ORIGIN_OPTIONS}
            value={form.startsHere}
            onChange={form.setStartsHere}
          />
        </Section>
      )}
      <Section label={texts.when}>
        <StartTimePicker form={form} />
      </Section>
      <Section label={texts.timePerExhibition}>
        <ChipGroup
          label={texts.timePerExhibition}
          options={DURATION_OPTIONS}
          value={form.minutesPerExhibition}
          onChange={form.setMinutesPerExhibition}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
