import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

export function SkippedExhibitions({ skipped }: { skipped: Schemas['SkippedExhibition'][] }) {
  const texts = strings.itinerary;
  if (skipped.length === 0) return null;
  return (
    <Section label={texts.skippedTitle}>
      <ListGroup>
        {skipped.map(({ exhibitionId, exhibition, reason }) => (
          <ListRow
            key={exhibitionId}
            icon="time-outline"
            title={exhibition?.title ?? texts.unlistedTitle}
            subtitle={texts.skipReasons[reason]}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
