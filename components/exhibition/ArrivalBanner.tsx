import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { gutter, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { strings } from '@/libs/i18n/strings';

export function ArrivalBanner() {
  const styles = useStyles();
  useAnnouncement(strings.exhibition.arrived);
  return (
    <View style={styles.banner}>
      <Icon name="location" color="onAccent" />
      <Text variant="cardTitle" color="onAccent">
        {strings.exhibition.arrived}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',

    gap: spacing.xs,
    paddingHorizontal: gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accent,
  },
}));
