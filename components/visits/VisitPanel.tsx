import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-navigation';
import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { useNow } from '@/hooks/use-now';
import { useEntranceFix } from '@/hooks/visits/use-entrance-fix';
import { useKeepEntranceFix } from '@/hooks/visits/use-keep-entrance-fix';
import { useRefusal } from '@/hooks/visits/use-user-queue';
import { useVisitEntry } from '@/hooks/visits/use-visit-entry';
import { strings } from '@/libs/i18n/strings';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';
import { getEntrances } from '@/libs/visits/entrance-fixes';
import { findDateFailure } from '@/libs/visits/visit-qualification';

import { MarkVisited } from './MarkVisited';
import { OtherExhibitions } from './OtherExhibitions';
import { PanelCard } from './PanelCard';
import { RefusalNotice } from './RefusalNotice';
import { VisitedCard } from './VisitedCard';

function GuestCard() {
  const openSignIn = useOpenSignIn();
  return (
    <PanelCard
      icon={<Icon name="checkmark-done" color="textSecondary" />}
      button={<Button size="small" label={strings.account.signIn} onPress={() => openSignIn()} />}>
      <Text variant="small" color="textSecondary">
        {strings.visits.guestPrompt}
      </Text>
    </PanelCard>
  );
}

/** An exhibition's "Mark as visited" or, after the visit, its "Rate". */
export function VisitPanel({ exhibition }: { exhibition: ExhibitionOutline }) {
  const user = useCurrentUser();
  const entry = useVisitEntry(exhibition);
  const refusal = useRefusal(exhibition.id);
  const entranceFix = useEntranceFix(exhibition);
  const now = useNow();
  useLocationTracking();
  useKeepEntranceFix(useMemo(() => getEntrances(exhibition), [exhibition]));

  const isPublic = exhibition.status !== 'draft';
  const isCurrent = isPublic && findDateFailure(exhibition, now) === null;
  if (!user) return isCurrent ? <GuestCard /> : null;
  if (!isPublic || !(isCurrent || entry || refusal)) return null;

  return (
    <View style={styles.panel}>
      {refusal && <RefusalNotice refusal={refusal} />}
      {entry && <VisitedCard entry={entry} />}
      {!entry && isCurrent && <MarkVisited exhibition={exhibition} />}
      {entry && entranceFix && (
        <OtherExhibitions exhibition={exhibition} entranceFix={entranceFix} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm } });
