import { useUses24HourClock } from '@/hooks/use-formats';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/libs/api/types';
import { describeOpeningStatus } from '@/libs/opening-hours/opening-status';

export function useOpeningStatus(schedule: Schemas['OpeningSchedule'] | null) {
  return describeOpeningStatus(schedule, useNow(), useUses24HourClock());
}
