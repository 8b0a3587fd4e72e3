import { useUses24HourClock } from '@/hooks/use-formats';
import { useNow } from '@/hooks/use-now';
import { describeVisit } from '@/libs/visits/visit-dates';

export function useVisitDescription(arrivedAt: string): string {
  return describeVisit(arrivedAt, useNow(), useUses24HourClock());
}
