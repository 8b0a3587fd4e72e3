import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useInsets } from '@/hooks/ui/use-insets';
import { useVisitEntries } from '@/hooks/visits/use-visit-entries';
import { strings } from '@/libs/i18n/strings';

import { SignedOutState } from './SignedOutState';
import { VisitList } from './VisitList';
import { VisitPlaceholders } from './VisitPlaceholders';
import { VisitsHeader } from './VisitsHeader';

export function VisitsScreen() {
  const router = useRouter();
  const insets = useInsets();
  const user = useCurrentUser();
  const visits = useVisitEntries();
  const { data, error, isFetching, refetch } = visits.query;

  function renderStateWithoutVisits() {
    if (!user) return <SignedOutState />;
    if (data) {
      const { message, action: label } = strings.visits.empty;
      return (
        <EmptyState
          icon="footsteps-outline"
          message={message}
          action={{ label, onPress: () => router.navigate('/') }}
        />
      );
    }
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <VisitPlaceholders count={4} />
    );
  }

  return (
    <Screen>
      <View style={{ height: insets.top }} />
      {user && visits.entries.length > 0 ? (
        <VisitList {...visits} />
      ) : (
        <ScrollBody contentStyle={{ paddingTop: 0, paddingBottom: insets.aboveTabBar }}>
          <VisitsHeader hasData={data !== undefined} />
          {renderStateWithoutVisits()}
        </ScrollBody>
      )}
    </Screen>
  );
}
