import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

export function SkippedExhibitions({ skipped }: { skipped: Schemas['SkippedExhibition'][] }) {
  const text = strings.itinerary;
  if (skipped.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel>{text.skippedTitle}</SectionLabel>
      <ListGroup>
        {skipped.map(({ exhibitionId, exhibition, reason }) => (
          <ListRow
            key={exhibitionId}
            icon="time-outline"
            title={exhibition?.title ?? text.unlistedTitle}
            subtitle={text.skipReasons[reason]}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
