import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { BookmarkButton } from '@/components/bookmarks/BookmarkButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { gutter, maxBarFontScale, sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useInsets } from '@/hooks/ui/use-insets';
import { ColorSchemeContext, createStyleHook, useTheme } from '@/hooks/ui/use-theme';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

export function useTopBarHeight(): number {
  return useInsets().top + sizes.touchTarget + spacing.xs;
}

interface ExhibitionTopBarProps {
  exhibition: Schemas['Exhibition'];
  /** The bar is transparent and light over the lit wall, and opaque over the page. */
  isOverWall: boolean;
  showsTitle: boolean;

  canBookmark: boolean;
}

export function ExhibitionTopBar({
  exhibition,
  isOverWall,
  showsTitle,

  canBookmark,
}: ExhibitionTopBarProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top },
        !isOverWall && styles.opaque,
        showsTitle && styles.divided,
      ]}>
      {isFocused && isOverWall && <StatusBar style="dark" />}
      <ColorSchemeContext value={isOverWall ? 'light' : scheme}>
        <IconButton icon="arrow-back" label={strings.common.back} onPress={goBack} />
        <View style={styles.middle}>
          {showsTitle && (
            <Text
              aria-hidden
              variant="large"
              bold
              centered
              numberOfLines={1}
              maxFontSizeMultiplier={maxBarFontScale}>
              {exhibition.title}
            </Text>
          )}
        </View>
        <View style={styles.trailing}>
          {canBookmark && <BookmarkButton exhibition={exhibition} />}
        </View>
      </ColorSchemeContext>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: gutter,
    paddingBottom: spacing.xs,
  },
  opaque: { backgroundColor: colors.page },
  divided: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.outline },
  middle: { flex: 1 },
  trailing: { width: sizes.touchTarget },
}));
