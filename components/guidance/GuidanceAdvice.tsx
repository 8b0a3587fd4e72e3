import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { Guidance } from '@/hooks/guidance/use-guidance';
import { useOpenMapsApp } from '@/hooks/guidance/use-open-maps-app';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/libs/api/types';
import { isNearUnconfirmed } from '@/libs/guidance/arrival';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';
import { isOpenAt } from '@/libs/opening-hours/opening-status';

interface GuidanceAdviceProps {
  venue: Schemas['Venue'];
  guidance: Guidance;
  opensExhibitors: boolean;
  onOpenWithoutVisit: () => void;
}

/** The one thing that the user should know or do now, most urgent first. */
export function GuidanceAdvice({
  venue,
  guidance,
  opensExhibitors,
  onOpenWithoutVisit,
}: GuidanceAdviceProps) {
  const { position, isLongRoute, isRouting, route } = guidance;
  const { isApproximate, action: permissionAction } = useLocationPermission();
  const openMapsApp = useOpenMapsApp(venue);
  const now = useNow();
  const texts = strings.guidance;
  const mapsAction = { label: texts.openInMaps, onPress: openMapsApp };

  if (!isRouting) {
    return (
      <>
        <Text color="textSecondary">{texts.longRouteAdvice}</Text>
        <Button variant="primary" size="large" icon="open-outline" {...mapsAction} />
        <Button icon="walk" label={texts.requestLongRoute} onPress={guidance.acceptLongRoute} />
      </>
    );
  }
  if (position && isNearUnconfirmed(position, venue)) {
    const openAction = {
      label: opensExhibitors ? texts.openExhibitors : texts.openExhibition,
      onPress: onOpenWithoutVisit,
    };
    return (
      <Notice
        tone="warning"
        icon="location"
        title={texts.nearEntranceTitle}
        message={texts.nearEntrance(venue.address || venue.name)}
        actions={isApproximate ? [openAction, permissionAction] : [openAction]}
      />
    );
  }
  if (isApproximate)
    return (
      <Notice tone="warning" message={texts.approximate} actions={[permissionAction, mapsAction]} />
    );
  if (route.error) {
    const retryActions = route.retry ? [{ label: strings.common.retry, onPress: route.retry }] : [];
    return (
      <Notice
        tone="warning"
        icon="compass-outline"
        message={getErrorMessage(route.error, texts.routeErrors)}
        actions={[mapsAction, ...retryActions]}
      />
    );
  }

  const isClosedOnArrival =
    route.progress !== null &&
    isOpenAt(venue.openingSchedule, now + route.progress.remainingSeconds * 1000) === false;
  return (
    <>
      {isClosedOnArrival ? (
        <Notice tone="warning" icon="time" message={texts.closedOnArrival} />
      ) : (
        <View style={styles.hint}>
          <Icon name="enter-outline" size={sizes.iconSmall} color="textSecondary" />
          <Text variant="small" color="textSecondary" style={styles.hintText}>
            {opensExhibitors ? texts.exhibitorsOpenOnArrival : texts.exhibitionOpensOnArrival}
          </Text>
        </View>
      )}
      {(isLongRoute || !position) && <Button icon="open-outline" {...mapsAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  hintText: { flex: 1 },
});
