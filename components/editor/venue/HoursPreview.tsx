import { StyleSheet } from 'react-native';

import { OpeningWeek } from '@/components/opening-hours/OpeningWeek';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useHoursPreviewQuery } from '@/hooks/editor/use-hours-preview-query';
import { COUNTRY_CODE_PATTERN } from '@/libs/editor/venue-form';
import type { Coordinate } from '@/libs/geo/coordinates';
import { strings } from '@/libs/i18n/strings';

/** Hours read the same in every time zone; without an entrance, only "today" may be a day off. */
const GREENWICH = { lat: 51.4779, lng: 0 };
const texts = strings.editorVenue.hours;

interface HoursPreviewProps {
  openingHours: string;
  entrance: Coordinate | null;
  countryCode: string;
}

export function HoursPreview({ openingHours, entrance, countryCode }: HoursPreviewProps) {
  const { data, isError, refetch } = useHoursPreviewQuery(openingHours, {
    ...(entrance ?? GREENWICH),
    countryCode: COUNTRY_CODE_PATTERN.test(countryCode) ? countryCode : undefined,
  });

  if (isError) {
    const retry = { label: strings.common.retry, onPress: () => void refetch() };
    return <Notice icon="cloud-offline-outline" message={texts.previewFailed} actions={[retry]} />;
  }
  if (!data) {
    return (
      <PlaceholderGroup>
        <Placeholder height={sizes.field} />
      </PlaceholderGroup>
    );
  }
  if (data.problem) {
    const tone = data.problem === 'ambiguous_time' ? 'warning' : 'info';
    return <Notice tone={tone} message={texts.problems[data.problem]} />;
  }
  return (
    <Card raised style={styles.card}>
      <Text variant="small" color="textSecondary">
        {texts.understood}
      </Text>
      <OpeningWeek venue={data} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
