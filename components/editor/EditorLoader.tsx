import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useOpenSignInReturningTo } from '@/hooks/account/use-sign-in-navigation';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { hasStatus } from '@/libs/api/api-error';
import { strings } from '@/libs/i18n/strings';

import { EditorSessionGate } from './EditorSessionGate';

/** A malformed id answers 400. */
const UNAVAILABLE_STATUSES = [400, 403, 404];
const PLACEHOLDER_ROW_COUNTS = [1, 1, 1, 4];

function StateScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

function LockedScreen({
  title,
  reason,
  onPress,
}: {
  title: string;
  reason: 'unavailable' | 'signedOut';
  onPress: () => void;
}) {
  const { action, ...texts } = strings.editorExhibition[reason];
  return (
    <StateScreen title={title}>
      <EmptyState icon="lock-closed-outline" {...texts} action={{ label: action, onPress }} />
    </StateScreen>
  );
}

/** For a record that is deleted or belongs to another editor's venue. */
export function NotEditableScreen({ title }: { title: string }) {
  return <LockedScreen title={title} reason="unavailable" onPress={useGoBack()} />;
}

function SignedOutScreen({ title }: { title: string }) {
  const openSignIn = useOpenSignInReturningTo();
  // A new record's parent is in the query, so the return path keeps it. `id` is in the path.
  const query = new URLSearchParams(useLocalSearchParams<Record<string, string>>());
  query.delete('id');
  const returnPath = `${usePathname()}?${query}`;
  return <LockedScreen title={title} reason="signedOut" onPress={() => openSignIn(returnPath)} />;
}

function PendingScreen({ title, query }: { title: string; query: UseQueryResult }) {
  const { error, isFetching, refetch } = query;
  if (UNAVAILABLE_STATUSES.some((status) => hasStatus(error, status))) {
    return <NotEditableScreen title={title} />;
  }
  return (
    <StateScreen title={title}>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <PlaceholderGroup style={{ gap: spacing.xxl, paddingTop: spacing.xl }}>
          {PLACEHOLDER_ROW_COUNTS.map((rowCount, index) => (
            <Placeholder key={index} height={sizes.field * rowCount} />
          ))}
        </PlaceholderGroup>
      )}
    </StateScreen>
  );
}

interface EditorLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The states of an editor's screen before its data. A failed refetch leaves an open form alone. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>) {
  const user = useCurrentUser();
  return (
    <EditorSessionGate
      content={user && query.data !== undefined ? children(query.data) : null}
      fallback={
        user ? <PendingScreen title={title} query={query} /> : <SignedOutScreen title={title} />
      }
    />
  );
}
