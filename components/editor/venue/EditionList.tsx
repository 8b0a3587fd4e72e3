import { useRouter } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/libs/api/types';
import { formatDate } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

const texts = strings.editorVenue.fair;

export function EditionList({ venue }: { venue: Schemas['EditorVenue'] }) {
  const router = useRouter();
  return (
    <Section label={texts.editions}>
      <ListGroup>
        {venue.fairs.map(({ id, name, startDate, endDate }) => (
          <ListRow
            key={id}
            icon="calendar-outline"
            title={name}
            subtitle={`${formatDate(startDate)} – ${formatDate(endDate)}`}
            onPress={() => router.push(`/editor/fairs/${id}`)}
          />
        ))}
        <ListRow
          icon="add"
          color="accentText"
          title={texts.add}
          subtitle={venue.fairs.length === 0 ? texts.noEditions : undefined}
          onPress={() => router.push(`/editor/fairs/new?venueId=${venue.id}`)}
        />
      </ListGroup>
    </Section>
  );
}
