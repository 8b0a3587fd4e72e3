import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { hasStatus } from '@/libs/api/api-error';

import { EditorSessionGate } from './EditorSessionGate';
import { FormPlaceholder } from './FormPlaceholder';
import { NotEditableScreen, SignedOutScreen } from './LockedScreens';

/** A malformed id answers 400. */
const UNAVAILABLE_STATUSES = [400, 403, 404];

function PendingScreen({ title, query }: { title: string; query: UseQueryResult }) {
  const { error, isFetching, refetch } = query;
  if (UNAVAILABLE_STATUSES.some((status) => hasStatus(error, status))) {
    return <NotEditableScreen title={title} />;
  }
  return (
    <ScrollScreen title={title}>
      {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <FormPlaceholder />}
    </ScrollScreen>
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
