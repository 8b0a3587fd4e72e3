import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { gutter, maxBarFontScale, sizes, spacing } from '@/constants/theme';
import { MaxFontScaleContext } from '@/hooks/ui/use-font-scale';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useInsets } from '@/hooks/ui/use-insets';
import { strings } from '@/libs/i18n/strings';

interface GuidanceHeaderProps {
  title: string;
  subtitle: string;
  onHeightChange: (height: number) => void;
}

export function GuidanceHeader({ title, subtitle, onHeightChange }: GuidanceHeaderProps) {
  const insets = useInsets();
  const goBack = useGoBack();
  return (
    <View
      style={[styles.header, { paddingTop: insets.top }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
      <View style={styles.row}>
        <IconButton icon="close" label={strings.guidance.end} onPress={goBack} />
        <MaxFontScaleContext value={maxBarFontScale}>
          <Card style={styles.destination}>
            <Text role="heading" bold numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          </Card>
        </MaxFontScaleContext>
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: gutter, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: spacing.xs },
  destination: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
