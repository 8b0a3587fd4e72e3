import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import type { CitySelection } from '@/hooks/search/use-city-selection';
import { useTheme } from '@/hooks/ui/use-theme';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';
import type { CitySummary } from '@/libs/search/city-params';

type City = CitySummary & Partial<Schemas['CityResult']>;

interface CityRowProps {
  city: City;
  selection: CitySelection;
  variant: 'nearby' | 'worldwide' | 'recent';
}

function describeCity({ name, region, country, exhibitionCount }: City): string {
  const hasRegion = region !== null && region !== name;
  const location = hasRegion ? `${region}, ${country}` : country;
  if (!exhibitionCount) return location;
  return [location, strings.search.exhibitionCount(exhibitionCount)].join(hasRegion ? '\n' : ' · ');
}

export function CityRow({ city, selection, variant }: CityRowProps) {
  const { colors } = useTheme();
  const { name, matchedName, lat, lng, locked } = city;
  const hasDistance = variant === 'nearby' && lat !== undefined && lng !== undefined;
  const distance = useDistanceLabel(hasDistance ? { lat, lng } : undefined);
  const title = matchedName ? strings.search.nameWithMatch(name, matchedName) : name;
  const subtitle = describeCity(city);

  function renderTrailing() {
    if (selection.pendingGeoId === city.geoId) {
      return <ActivityIndicator aria-label={strings.common.loading} color={colors.text} />;
    }
    if (locked) return <Icon name="lock-closed" size={sizes.iconSmall} color="textSecondary" />;
    if (!distance) return undefined;
    return (
      <Text variant="caption" color="textSecondary">
        {distance}
      </Text>
    );
  }

  return (
    <ListRow
      icon={variant === 'recent' ? 'time-outline' : 'location-outline'}
      title={title}
      subtitle={subtitle}
      trailing={renderTrailing()}
      accessibilityLabel={[title, subtitle, distance, locked && strings.search.locked]
        .filter(Boolean)
        .join(', ')}
      onPress={() => selection.selectCity(city)}
    />
  );
}
