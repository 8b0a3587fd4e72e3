import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gutter, spacing } from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';

interface SheetListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header: ReactElement;
  empty: ReactElement;
}

/** The header scrolls with the items, which leaves them room on a small screen or with large text. */
export function SheetList<Item>({
  items,
  getKey,
  renderItem,
  header,
  empty,
}: SheetListProps<Item>) {
  const insets = useInsets();
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }: { item: Item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: gutter },
});
