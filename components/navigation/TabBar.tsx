import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, Pressable } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  durationsMs,
  gutter,
  maxBarFontScale,
  outlineWidth,
  radii,
  sizes,
  spacing,
} from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-services';
import { playSelectionHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

const { tabs } = strings.common;

const TABS: Record<string, { label: string; icon: IconName; activeIcon: IconName }> = {
  index: { label: tabs.map, icon: 'map-outline', activeIcon: 'map' },
  visits: { label: tabs.visits, icon: 'checkmark-done-outline', activeIcon: 'checkmark-done' },
  settings: { label: tabs.settings, icon: 'settings-outline', activeIcon: 'settings' },
};

export function TabBar({ state, navigateToTab }: BottomTabBarProps) {
  const styles = useStyles();
  const insets = useInsets();
  const isHidden = useAppStore('overlay', (overlay) => overlay.isTabBarHidden);
  if (isHidden) return null;

  return (
    <Animated.View
      // iOS has no trait for a tab; it announces the items of a 'tabbar' as tabs.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      entering={FadeInDown.duration(durationsMs.transition)}
      style={[styles.bar, { bottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = TABS[route.name];
        if (!tab) return null;
        const isActive = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={tab.label}
            aria-selected={isActive}
            onPress={() => {
              playSelectionHaptic();
              navigateToTab(route.key);
            }}
            style={({ pressed }) => [
              styles.tab,
              pressed && styles.pressed,
              isActive && styles.active,
            ]}>
            <Icon
              name={isActive ? tab.activeIcon : tab.icon}
              color={isActive ? 'onAccent' : 'text'}
            />
            {isActive && (
              <Text color="onAccent" bold numberOfLines={1} maxFontSizeMultiplier={maxBarFontScale}>
                {tab.label}
              </Text>
            )}
          </Pressable>
        );
      })}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.raised },
  active: { backgroundColor: colors.accent },
}));
