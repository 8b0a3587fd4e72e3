import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useUserQueue } from '@/hooks/visits/use-user-queue';
import { strings } from '@/libs/i18n/strings';

import { RefusalNotice } from './RefusalNotice';

export function VisitsHeader({ summary, hasData }: { summary?: string; hasData: boolean }) {
  const { refusals } = useUserQueue();
  return (
    <View style={styles.header}>
      <View>
        <Text variant="display" role="heading">
          {strings.visits.title}
        </Text>
        {Boolean(summary) && (
          <Text variant="small" color="textSecondary">
            {summary}
          </Text>
        )}
      </View>
      {hasData && <OfflineBanner />}
      {refusals.map((refusal) => (
        <RefusalNotice key={refusal.exhibition.id} refusal={refusal} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
