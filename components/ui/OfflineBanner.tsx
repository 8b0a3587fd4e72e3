import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);
  useAnnouncement(isOffline ? strings.common.offlineBanner : null);
  if (!isOffline) return null;

  return (
    <View style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={sizes.iconSmall} color="page" />
      <Text variant="small" color="page" bold style={styles.text}>
        {strings.common.offlineBanner}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
}));
