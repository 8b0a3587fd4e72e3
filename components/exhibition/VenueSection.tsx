import { View } from 'react-native';

import { OpeningStatus } from '@/components/opening-hours/OpeningStatus';
import { OpeningWeek } from '@/components/opening-hours/OpeningWeek';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

/** The venue's address and the week's opening hours. */
export function VenueSection({
  exhibition: { venue, fair },
}: {
  exhibition: Schemas['Exhibition'];
}) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel>{strings.exhibition.visit}</SectionLabel>
      <Card>
        <View style={styles.part}>
          <Title variant="cardTitle" text={venue.name} />
          <Text color="textSecondary" selectable>
            {[venue.address, venue.city].filter(Boolean).join(', ')}
          </Text>
          {fair && <Text color="textSecondary">{strings.exhibition.atFair(fair.name)}</Text>}
          <OpeningStatus venue={{ openingSchedule: venue.openingSchedule }} />
        </View>
        {Boolean(venue.openingHours) && (
          <View style={[styles.part, styles.divided]}>
            <OpeningWeek venue={venue} />
          </View>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: spacing.sm },
  part: { gap: spacing.xxs / 2, padding: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
