import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useReviewsQuery } from '@/hooks/reviews/use-reviews-query';
import { useVisitEntry } from '@/hooks/visits/use-visit-entry';
import type { Schemas } from '@/libs/api/types';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';

import { OwnReview } from './OwnReview';
import { ReviewList } from './ReviewList';

const COLLAPSED_REVIEW_COUNT = 3;
const PLACEHOLDER_HEIGHT = 96;

/** The member's own review, then everyone else's, a page at a time. */
export function ReviewSection({ exhibition }: { exhibition: Schemas['Exhibition'] }) {
  const isPublic = exhibition.status !== 'draft';
  const ownReview = useVisitEntry(exhibition)?.review;
  const query = useReviewsQuery(exhibition.id, isPublic);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isPublic) return null;

  const pages = query.data?.pages;
  const reviews = pages?.flatMap((page) => page.reviews) ?? [];
  const shownReviews = isExpanded ? reviews : reviews.slice(0, COLLAPSED_REVIEW_COUNT);
  const reviewCount = pages ? (pages[0]?.reviewCount ?? 0) + (ownReview?.text ? 1 : 0) : 0;
  const hasFailed = (query.isLoadingError || query.isFetchNextPageError) && !query.isFetching;
  const loadPage = () => void (pages ? query.fetchNextPage() : query.refetch());
  const hasCollapsedReviews = shownReviews.length < reviews.length;

  function showMore() {
    setIsExpanded(true);
    if (!hasCollapsedReviews) loadPage();
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{strings.reviews.heading(reviewCount)}</SectionLabel>
      {ownReview && <OwnReview exhibition={exhibition} review={ownReview} />}
      {reviews.length > 0 && <ReviewList exhibitionId={exhibition.id} reviews={shownReviews} />}
      {pages && reviews.length === 0 && !ownReview && (
        <Text color="textSecondary">{strings.reviews.empty}</Text>
      )}
      {!pages && !hasFailed && (
        <PlaceholderGroup>
          <Placeholder height={PLACEHOLDER_HEIGHT} />
        </PlaceholderGroup>
      )}
      {hasFailed && (
        <Notice
          icon="cloud-offline-outline"
          message={getErrorMessage(query.error)}
          actions={[{ label: strings.common.retry, onPress: loadPage }]}
        />
      )}
      {!hasFailed && (hasCollapsedReviews || query.hasNextPage) && (
        <Button
          label={strings.reviews.showMore}
          loading={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
