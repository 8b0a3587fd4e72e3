import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { outlineWidth, radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { strings } from '@/libs/i18n/strings';

export function ArrivalBanner() {
  const styles = useStyles();
  useAnnouncement(strings.exhibition.arrived);
  return (
    <View style={styles.banner}>
      <Icon name="location" color="onAccent" />
      <Text color="onAccent" bold numberOfLines={1}>
        {strings.exhibition.arrived}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: outlineWidth,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
