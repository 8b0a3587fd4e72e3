import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';

import { SignInOffer } from '@/components/account/SignInOffer';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser, useRefreshCurrentUser } from '@/hooks/account/use-current-user';
import { useSignOut } from '@/hooks/account/use-end-session';
import { useInsets } from '@/hooks/ui/use-insets';
import { strings } from '@/libs/i18n/strings';

import { MemberSection } from './MemberSection';
import { PreferenceSections } from './PreferenceSections';

export function SettingsScreen() {
  const { settings: texts, account } = strings;
  const router = useRouter();
  const insets = useInsets();
  const user = useCurrentUser();
  const refreshUser = useRefreshCurrentUser();
  const signOut = useSignOut();
  // The operator can grant editor rights while the app is open.
  useFocusEffect(useCallback(() => void refreshUser(), [refreshUser]));

  return (
    <Screen>
      <View style={{ height: insets.top }} />
      <ScrollBody contentStyle={{ paddingBottom: insets.aboveTabBar }}>
        <Text variant="display" role="heading">
          {texts.title}
        </Text>
        {user ? (
          <MemberSection user={user} />
        ) : (
          <SignInOffer title={texts.guestTitle} message={texts.guestMessage} />
        )}
        <PreferenceSections />
        <Section label={texts.more}>
          <ListGroup>
            <ListRow
              icon="information-circle-outline"
              title={texts.about.title}
              subtitle={texts.about.subtitle}
              onPress={() => router.push('/about')}
            />
            {user && (
              <ListRow
                icon="log-out-outline"
                title={account.signOut.label}
                trailing={null}
                onPress={() => void signOut()}
              />
            )}
            {user && (
              <ListRow
                icon="trash-outline"
                color="error"
                title={account.deletion.label}
                onPress={() => router.push('/account/delete')}
              />
            )}
          </ListGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
