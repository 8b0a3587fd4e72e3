import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { FrameDrawing } from '@/components/ui/FrameDrawing';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/ui/use-back-button';
import { getAccountErrorMessage } from '@/libs/account/account-errors';

interface StepLayoutProps {
  headerTitle?: string;
  /** For steps without a field; beside the keyboard there is no room for a drawing. */
  icon?: IconName;
  title: string;
  message: ReactNode;
  /** A failure that belongs to no field. It is shown above the actions, clear of the keyboard. */
  error?: unknown;
  children?: ReactNode;
  actions: ReactNode;
  /** Returns to the previous step of the same screen. */
  onBack?: () => void;
}

/** One step of an account flow: a title, an explanation, its content and its buttons. */
export function StepLayout(props: StepLayoutProps) {
  const { headerTitle, icon, title, message, error, children, actions, onBack } = props;
  useBackButton(onBack ?? null);
  return (
    <Screen>
      <ScreenHeader title={headerTitle} onBack={onBack} />
      <ScrollBody>
        {icon && <FrameDrawing icon={icon} />}
        <View style={styles.texts}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </ScrollBody>
      <ActionBar>
        {Boolean(error) && <Notice tone="error" message={getAccountErrorMessage(error)} />}
        {actions}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
