import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/hooks/ui/use-theme';

/** The page that a screen's header, body and action bar stand on. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
