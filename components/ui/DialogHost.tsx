import { useCallback, useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs, gutter, outlineWidth, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useBackButton } from '@/hooks/ui/use-back-button';
import { useInsets } from '@/hooks/ui/use-insets';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

import { Button } from './Button';
import { Text } from './Text';
import { Title } from './Title';

/**
 * Draws the dialog that `useConfirm` or `useShowDialog` asked for.
 * It is not a Modal because iOS drops a Modal that opens while another closes.
 */
export function DialogHost() {
  const styles = useStyles();
  const insets = useInsets();
  const dialog = useAppStore('overlay', (state) => state.dialog);
  const dismiss = useCallback(() => dialog?.close(null), [dialog]);
  useBackButton(dialog ? dismiss : null);
  useAnnouncement(dialog?.title);
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);
  if (!dialog) return null;

  const actionVariant = dialog.actions.length === 1 ? 'primary' : 'secondary';
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.transition)}
      style={[styles.scrim, { paddingTop: insets.top }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={dialog.title}
        // A flattened view is no ancestor of its children, so their escape gesture would miss it.
        collapsable={false}
        onAccessibilityEscape={dismiss}
        style={styles.dialog}>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
          <View style={styles.texts}>
            <Title variant="title" role="heading" text={dialog.title} />
            {Boolean(dialog.message) && <Text color="textSecondary">{dialog.message}</Text>}
          </View>
          {dialog.actions.map(({ label, isDestructive }, index) => (
            <Button
              key={index}
              label={label}
              variant={isDestructive ? 'destructive' : actionVariant}
              onPress={() => dialog.close(index)}
            />
          ))}
          <Button
            label={dialog.cancelLabel ?? strings.common.cancel}
            variant="plain"
            onPress={dismiss}
          />
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  content: { gap: spacing.xs, paddingHorizontal: gutter, paddingTop: spacing.lg },
  texts: { gap: spacing.xs, marginBottom: spacing.xs },
}));
