import { ExhibitionCard } from '@/components/exhibition/ExhibitionCard';
import { OpeningStatus } from '@/components/opening-hours/OpeningStatus';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useVenueLabel } from '@/hooks/map/use-venue-label';
import { useAppStore } from '@/hooks/use-app-services';
import { useVisitedIds } from '@/hooks/visits/use-visited-ids';
import { strings } from '@/libs/i18n/strings';
import { getDisplayName, type VenuePin } from '@/libs/map/area';

const NO_COVER = { coverImageUrl: null, coverImageAspectRatio: null, coverImageColor: null };

function describeExhibitions({ kind, details, exhibitorCount, exhibitionCount }: VenuePin): string {
  if (kind === 'fair') return strings.map.exhibitorCount(exhibitorCount);
  const onlyExhibition = exhibitionCount === 1 ? details?.exhibitions[0] : undefined;
  return onlyExhibition?.title ?? strings.map.exhibitionCount(exhibitionCount);
}

/** A venue in a list, under the cover of one of its exhibitions. */
export function VenueCard({ venue }: { venue: VenuePin }) {
  const openListedVenue = useAppStore('map', (state) => state.openListedVenue);
  const { venueIds: visitedIds } = useVisitedIds();
  const label = useVenueLabel(venue);
  const cover = venue.details?.exhibitions.find(({ coverImageUrl }) => coverImageUrl) ?? NO_COVER;

  return (
    <ExhibitionCard
      exhibition={{ ...cover, title: getDisplayName(venue) }}
      subtitle={describeExhibitions(venue)}
      onPress={() => openListedVenue(venue.id)}>
      <Text variant="caption" bold>
        {label}
      </Text>
      <OpeningStatus venue={venue} variant="caption" />
      {visitedIds.has(venue.id) && <Tag label={strings.common.visited} />}
    </ExhibitionCard>
  );
}
