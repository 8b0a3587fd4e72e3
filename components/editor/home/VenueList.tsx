import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/libs/api/types';
import { describeVenue } from '@/libs/editor/listings';
import { strings } from '@/libs/i18n/strings';

import { FormRow } from '../form/FormRow';

const texts = strings.editorVenue.home;

const KIND_ICONS: Record<Schemas['VenueKind'], IconName> = {
  gallery: 'storefront-outline',
  art_space: 'cube-outline',
  museum: 'business-outline',
  fair: 'flag-outline',
};

export function VenueList({ venues }: { venues: Schemas['EditorVenue'][] }) {
  const router = useRouter();
  return (
    <Section label={texts.venues}>
      <ListGroup>
        {venues.map((venue) => (
          <ListRow
            key={venue.id}
            icon={venue.parentFairId ? 'grid-outline' : KIND_ICONS[venue.kind]}
            title={venue.name}
            subtitle={describeVenue(venue)}
            onPress={() => router.push(`/editor/venues/${venue.id}`)}
          />
        ))}
      </ListGroup>
      <FormRow>
        <Button
          size="small"
          icon="add"
          label={texts.addVenue}
          onPress={() => router.push('/editor/venues/new')}
        />
        <Button
          size="small"
          icon="add"
          label={texts.addBooth}
          onPress={() => router.push('/editor/booths/new')}
        />
      </FormRow>
    </Section>
  );
}
