import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { gutter, spacing } from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';
import { useNow } from '@/hooks/use-now';
import type { useVisitEntries } from '@/hooks/visits/use-visit-entries';
import { strings } from '@/libs/i18n/strings';
import { insertMonthHeadings } from '@/libs/visits/visit-dates';

import { VisitCard } from './VisitCard';
import { VisitPlaceholders } from './VisitPlaceholders';
import { VisitsHeader } from './VisitsHeader';

export function VisitList({
  entries,
  visitCount,
  cityCount,
  query,
}: ReturnType<typeof useVisitEntries>) {
  const insets = useInsets();
  const now = useNow();
  const items = useMemo(() => insertMonthHeadings(entries), [entries]);
  const loadPage = () => void (query.data ? query.fetchNextPage() : query.refetch());

  function renderFooter() {
    if (query.isFetchingNextPage || query.isLoading) return <VisitPlaceholders count={1} />;
    if (!query.isLoadingError && !(query.isError && query.hasNextPage)) return null;
    return (
      <Notice
        icon="cloud-offline-outline"
        message={strings.visits.moreFailed}
        actions={[{ label: strings.common.retry, onPress: loadPage }]}
        style={styles.item}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.exhibition.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel style={styles.heading}>{item}</SectionLabel>
        ) : (
          <View style={styles.item}>
            <VisitCard entry={item} now={now} />
          </View>
        )
      }
      // Otherwise a new visit is inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isError) void query.fetchNextPage({ cancelRefetch: false });
      }}
      ListHeaderComponent={
        <VisitsHeader hasData summary={strings.visits.summary(visitCount, cityCount)} />
      }
      ListFooterComponent={renderFooter()}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: insets.aboveTabBar }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg },
  item: { marginTop: spacing.xs },
});
