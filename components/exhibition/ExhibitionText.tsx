import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { pressedOpacity, spacing } from '@/constants/theme';
import { strings } from '@/libs/i18n/strings';

const COLLAPSED_LINE_COUNT = 3;
/** A longer text exceeds the collapsed lines on any phone. */
const MAX_UNCOLLAPSED_LENGTH = 220;

export function ExhibitionText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text selectable>{text}</Text>;

  return (
    <View>
      {isExpanded ? (
        <Text selectable>{text}</Text>
      ) : (
        <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text.replace(/\s+/g, ' ')}</Text>
      )}
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}>
        <Text bold>{isExpanded ? strings.exhibition.readLess : strings.exhibition.readMore}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: pressedOpacity },
});
