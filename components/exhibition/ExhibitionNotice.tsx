import { Notice } from '@/components/ui/Notice';
import type { Schemas } from '@/libs/api/types';
import { formatDate } from '@/libs/dates/dates';
import { hasEnded } from '@/libs/exhibition/exhibition-dates';
import { strings } from '@/libs/i18n/strings';

/** Says why the exhibition is not on the map. Renders nothing for a current one. */
export function ExhibitionNotice({
  exhibition,
  now,
}: {
  exhibition: Schemas['Exhibition'];
  now: number;
}) {
  const texts = strings.exhibition;
  if (exhibition.status === 'draft') return <Notice icon="eye-off-outline" {...texts.draft} />;
  if (hasEnded(exhibition, now)) {
    return <Notice icon="time-outline" message={texts.ended(formatDate(exhibition.endDate))} />;
  }
  if (now < Date.parse(exhibition.startsAt)) {
    return (
      <Notice icon="calendar-outline" message={texts.upcoming(formatDate(exhibition.startDate))} />
    );
  }
  return null;
}
