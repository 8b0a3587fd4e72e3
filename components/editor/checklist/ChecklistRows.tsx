import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

/** Rows are added a page at a time, because the form's scroll view does not recycle them. */
const PAGE_SIZE = 50;
const texts = strings.editorVenue.checklist;

function ChecklistRow({
  rowNumber,
  work,
  dimensionsIssue,
  dimensionsText,
}: Schemas['ChecklistRow']) {
  const caption = [work.artist, work.year, work.medium].filter(Boolean).join(' · ');
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text bold>{work.title}</Text>
        {caption !== '' && (
          <Text variant="small" color="textSecondary">
            {caption}
          </Text>
        )}
        {work.heightCm !== null && work.widthCm !== null && (
          <Text variant="small">{texts.size(work.heightCm, work.widthCm)}</Text>
        )}
        {dimensionsIssue && (
          <Text variant="small" color="accentText" bold>
            {texts.issues[dimensionsIssue](dimensionsText)}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {texts.row(rowNumber)}
      </Text>
    </View>
  );
}

export function ChecklistRows({ rows }: { rows: Schemas['ChecklistRow'][] }) {
  const [isFiltered, setIsFiltered] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const flaggedRows = rows.filter(({ dimensionsIssue }) => dimensionsIssue);
  const hasFlaggedRows = flaggedRows.length > 0;
  const listedRows = isFiltered && hasFlaggedRows ? flaggedRows : rows;
  const nextPageCount = Math.min(PAGE_SIZE, listedRows.length - visibleCount);
  const filterOptions = [
    { value: false, label: texts.allRows },
    { value: true, label: texts.flaggedRows(flaggedRows.length) },
  ];

  return (
    <Section label={texts.works}>
      {hasFlaggedRows && <Notice tone="warning" message={texts.flagged(flaggedRows.length)} />}
      {hasFlaggedRows && flaggedRows.length < rows.length && (
        <ChipGroup
          label={texts.filterLabel}
          options={filterOptions}
          value={isFiltered}
          onChange={setIsFiltered}
        />
      )}
      <ListGroup>
        {listedRows.slice(0, visibleCount).map((row) => (
          <ChecklistRow key={row.rowNumber} {...row} />
        ))}
      </ListGroup>
      {nextPageCount > 0 && (
        <Button
          label={texts.showMore(nextPageCount)}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1 },
});
