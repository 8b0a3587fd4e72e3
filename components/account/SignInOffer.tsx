import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-navigation';
import { strings } from '@/libs/i18n/strings';

/** Tells a guest what an account adds. Its button returns to the calling screen. */
export function SignInOffer({ title, message }: { title: string; message: string }) {
  const openSignIn = useOpenSignIn();
  return (
    <Card raised style={styles.card}>
      <Text variant="cardTitle" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
      <Button
        variant="primary"
        size="large"
        label={strings.account.signIn}
        onPress={openSignIn}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.md },
  button: { marginTop: spacing.xs },
});
