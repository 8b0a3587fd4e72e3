import { Text } from '@/components/ui/Text';
import type { TextVariant } from '@/constants/theme';
import { useOpeningStatus } from '@/hooks/opening-hours/use-opening-status';
import type { Schemas } from '@/libs/api/types';

interface OpeningStatusProps {
  venue: Pick<Schemas['Venue'], 'openingSchedule'> & { openingHours?: string };
  /** Follows the status after a dot, for example the address. */
  suffix?: string;
  variant?: TextVariant;
}

/** "Open until 18:00". Hours that the server could not read are shown as typed, with no status. */
export function OpeningStatus({ venue, suffix, variant = 'body' }: OpeningStatusProps) {
  const status = useOpeningStatus(venue.openingSchedule);
  const hours = status ? status.rest : (venue.openingHours ?? '');
  if (!status && !hours && !suffix) return null;

  return (
    <Text variant={variant} color="textSecondary">
      {status && (
        <Text variant={variant} color={status.color} bold>
          {status.lead}
        </Text>
      )}
      {hours}
      {suffix && (status || hours) ? ` · ${suffix}` : suffix}
    </Text>
  );
}
