import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { CitySelection } from '@/hooks/search/use-city-selection';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

import { CitySection } from './CitySection';

export function RecentCities({ selection }: { selection: CitySelection }) {
  const { cities, clearCities } = useAppStore('recentSearches', (state) => state);
  if (cities.length === 0) return <EmptyState icon="earth-outline" {...strings.search.start} />;
  return (
    <>
      <CitySection variant="recent" cities={cities} selection={selection} />
      <Button variant="plain" label={strings.search.clearRecent} onPress={clearCities} />
    </>
  );
}
