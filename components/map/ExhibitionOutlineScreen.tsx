import { StyleSheet, View } from 'react-native';

import { ArrivalBanner } from '@/components/exhibition/ArrivalBanner';
import { ExhibitionHeading } from '@/components/exhibition/ExhibitionHeading';
import { NextWaypointBar } from '@/components/itinerary/NextWaypointBar';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { VisitPanel } from '@/components/visits/VisitPanel';
import { spacing } from '@/constants/theme';
import { formatDateRange } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';

interface ExhibitionOutlineScreenProps {
  exhibition: ExhibitionOutline;
  hasArrived: boolean;
  onRetry: () => void;
}

/** Stands in for Exhibition without a network, so that any exhibition on a saved sheet can be visited and rated. */
export function ExhibitionOutlineScreen({
  exhibition,
  hasArrived,
  onRetry,
}: ExhibitionOutlineScreenProps) {
  return (
    <Screen>
      <ScreenHeader />
      {hasArrived && <ArrivalBanner />}
      <ScrollBody contentStyle={hasArrived && styles.belowBanner}>
        <OfflineBanner />
        <View style={styles.heading}>
          <ExhibitionHeading exhibition={exhibition} hasArrived={hasArrived} />
          <Text bold>{formatDateRange(exhibition.startDate, exhibition.endDate)}</Text>
        </View>
        <VisitPanel exhibition={exhibition} />
        <NextWaypointBar exhibition={exhibition} />
        <Notice
          icon="cloud-offline-outline"
          {...strings.map.outline}
          actions={[{ label: strings.common.retry, onPress: onRetry }]}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  belowBanner: { paddingTop: spacing.lg },
  heading: { gap: spacing.xs },
});
