import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** Distances from the screen's edges that keep content clear of the system bars and the tab bar. */
export function useInsets() {
  const safeArea = useSafeAreaInsets();
  const bottom = Math.max(safeArea.bottom, spacing.md);
  return {
    top: safeArea.top + spacing.xs,
    bottom,
    aboveTabBar: bottom + sizes.tabBar + spacing.md,
  };
}
