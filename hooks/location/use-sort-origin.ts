import { useState } from 'react';

import { useAppStore } from '@/hooks/use-app-services';
import type { Coordinate } from '@/libs/geo/coordinates';

/** The first fix that the calling component sees, so that a list does not reorder under a finger. */
export function useSortOrigin(): Coordinate | null {
  const [origin, setOrigin] = useState<Coordinate | null>(null);
  const firstFix = useAppStore('location', (state) => origin ?? state.fix);
  if (firstFix !== origin) setOrigin(firstFix);
  return firstFix;
}
