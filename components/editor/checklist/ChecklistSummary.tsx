import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Checklist } from '@/hooks/editor/use-checklist-preview';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { strings } from '@/libs/i18n/strings';

const texts = strings.editorVenue.checklist;

interface ChecklistSummaryProps {
  checklist: Checklist;
  onChooseFile: () => void;
}

/** What was read from the file, and what was not. */
export function ChecklistSummary({ checklist, onChooseFile }: ChecklistSummaryProps) {
  const { file, rows, columns, ignoredHeaders, skippedRows } = checklist;
  const skippedTexts = skippedRows.map(
    ({ rowNumber, text }) => `${texts.row(rowNumber)} (${text})`,
  );
  const details = [
    texts.columnsRead(columns.map(({ header }) => header).join(', ')),
    ignoredHeaders.length > 0 && texts.columnsIgnored(ignoredHeaders.join(', ')),
    skippedRows.length > 0 && texts.rowsSkipped(skippedTexts.join(', ')),
  ];
  useAnnouncement(texts.found(rows.length));
  return (
    <Card raised style={styles.card}>
      <View>
        <Text variant="title" role="heading">
          {texts.found(rows.length)}
        </Text>
        <Text variant="small" bold numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
      </View>
      <Text variant="small" color="textSecondary">
        {details.filter(Boolean).join('\n')}
      </Text>
      <Button
        size="small"
        label={texts.chooseAnother}
        onPress={onChooseFile}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  button: { alignSelf: 'flex-start' },
});
