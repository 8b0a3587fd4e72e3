import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { OpeningWeek } from '@/components/opening-hours/OpeningWeek';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

const texts = strings.editorVenue.hours;

export function HoursPreview({ query }: { query: UseQueryResult<Schemas['OpeningHoursPreview']> }) {
  const { data, isError, refetch } = query;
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
