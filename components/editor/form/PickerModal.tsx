import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/ui/IconButton';
import { Title } from '@/components/ui/Title';
import { gutter, outlineWidth, radii, spacing } from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { strings } from '@/libs/i18n/strings';

interface PickerModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel at the bottom of the screen. It is open for as long as it is mounted. */
export function PickerModal({ title, onClose, children }: PickerModalProps) {
  const styles = useStyles();
  const insets = useInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Title variant="cardTitle" role="heading" text={title} style={styles.title} />
            <IconButton icon="close" label={strings.common.close} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    gap: spacing.sm,
    padding: gutter,
    borderWidth: outlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
