import { SignInOffer } from '@/components/account/SignInOffer';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useCitySearchQuery } from '@/hooks/search/use-city-search-query';
import type { CitySelection } from '@/hooks/search/use-city-selection';
import { useGuestPosition } from '@/hooks/search/use-guest-position';
import { strings } from '@/libs/i18n/strings';
import { groupCities } from '@/libs/search/group-cities';

import { CitySection } from './CitySection';

export function CityResults({ text, selection }: { text: string; selection: CitySelection }) {
  const texts = strings.search;
  const isGuest = useCurrentUser() === null;
  const guestPosition = useGuestPosition();
  const { data, error, refetch } = useCitySearchQuery(text);

  if (!data && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) {
    return (
      <PlaceholderGroup>
        <Placeholder width="30%" height={spacing.md} />
        {[0, 1, 2, 3].map((index) => (
          <Placeholder key={index} height={sizes.buttonLarge} />
        ))}
      </PlaceholderGroup>
    );
  }
  if (data.cities.length === 0) {
    const message = texts.noResults.message(data.searchedText);
    return <EmptyState icon="search-outline" title={texts.noResults.title} message={message} />;
  }

  const { nearbyCities, otherCities } = groupCities(data.cities, guestPosition);
  return (
    <>
      {isGuest && !guestPosition && (
        <Notice icon="navigate-outline" message={texts.awaitingPosition} />
      )}
      <CitySection variant="nearby" cities={nearbyCities} selection={selection} />
      <CitySection variant="worldwide" cities={otherCities} selection={selection} />
      {isGuest && otherCities.length > 0 && <SignInOffer {...texts.offer} />}
    </>
  );
}
