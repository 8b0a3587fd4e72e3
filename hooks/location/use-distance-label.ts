import { useAppStore } from '@/hooks/use-app-services';
import { useUnitSystem } from '@/hooks/use-formats';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';
import { formatDistance } from '@/libs/units/units';

/** The distance to `target` in the user's units, or null without a fix. Renders only when the text changes. */
export function useDistanceLabel(target: Coordinate | undefined): string | null {
  const unitSystem = useUnitSystem();
  return useAppStore('location', ({ fix }) =>
    fix && target ? formatDistance(getDistanceMeters(fix, target), unitSystem) : null,
  );
}
