import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OpeningStatus } from '@/components/opening-hours/OpeningStatus';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { maxBarFontScale, spacing, typography } from '@/constants/theme';
import type { Guidance } from '@/hooks/guidance/use-guidance';
import { useHeading } from '@/hooks/guidance/use-heading';
import { MaxFontScaleContext } from '@/hooks/ui/use-font-scale';
import { useUnitSystem, useUses24HourClock } from '@/hooks/use-formats';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/libs/api/types';
import { formatDuration, formatTime } from '@/libs/dates/dates';
import { getBearing } from '@/libs/guidance/bearing';
import { strings } from '@/libs/i18n/strings';
import { formatDistance } from '@/libs/units/units';

import { Compass } from './Compass';

const COMPASS_WIDTH_FRACTION = 0.34;
const MAX_COMPASS_SIZE = 140;

/** The compass, the distance and the time of arrival. */
export function GuidanceReadout({
  venue,
  guidance,
}: {
  venue: Schemas['Venue'];
  guidance: Guidance;
}) {
  const { position, straightLineMeters, isRouting, route } = guidance;
  const { heading, isCompassMissing } = useHeading();
  const unitSystem = useUnitSystem();
  const uses24HourClock = useUses24HourClock();
  const now = useNow();
  const compassSize = Math.min(
    MAX_COMPASS_SIZE,
    useWindowDimensions().width * COMPASS_WIDTH_FRACTION,
  );
  const texts = strings.guidance;

  if (!position || straightLineMeters === null) {
    return (
      <>
        <SectionLabel>{texts.findingPosition}</SectionLabel>
        <PlaceholderGroup>
          <Placeholder width="50%" height={typography.figure.lineHeight} />
          <Placeholder width="70%" height={typography.body.lineHeight} />
        </PlaceholderGroup>
      </>
    );
  }

  const { progress } = route;
  return (
    <>
      <View style={styles.row}>
        <Compass bearing={getBearing(position, venue)} heading={heading} size={compassSize} />
        <MaxFontScaleContext value={maxBarFontScale}>
          <View style={styles.figures}>
            <SectionLabel>{progress ? texts.remainingDistance : texts.straightLine}</SectionLabel>
            <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {formatDistance(progress?.remainingMeters ?? straightLineMeters, unitSystem)}
            </Text>
            {progress && (
              <Text>
                <Text bold>{formatDuration(progress.remainingSeconds)}</Text>
                {texts.arrivalTime(
                  formatTime(
                    now + progress.remainingSeconds * 1000,
                    uses24HourClock,
                    venue.utcOffsetMinutes,
                  ),
                )}
              </Text>
            )}
            {!progress && isRouting && !route.error && (
              <Text color="textSecondary">{texts.findingRoute}</Text>
            )}
            <OpeningStatus venue={venue} />
          </View>
        </MaxFontScaleContext>
      </View>
      {isCompassMissing && (
        <Text variant="small" color="textSecondary">
          {texts.noCompass}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1 },
});
