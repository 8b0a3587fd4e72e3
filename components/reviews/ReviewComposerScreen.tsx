import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SignedOutState } from '@/components/visits/SignedOutState';
import { gutter, sizes, spacing, typography } from '@/constants/theme';
import { useReviewSubject } from '@/hooks/reviews/use-review-subject';
import { isNotFoundError } from '@/libs/api/api-error';
import { strings } from '@/libs/i18n/strings';

import { ReviewForm } from './ReviewForm';

function ComposerPlaceholder() {
  return (
    <PlaceholderGroup>
      <Placeholder height={sizes.touchTarget} />
      <Placeholder width="60%" height={typography.title.lineHeight * 2} />
      <Placeholder height={sizes.field * 2} />
      <Placeholder height={sizes.field * 3} />
    </PlaceholderGroup>
  );
}

export function ReviewComposerScreen({ exhibitionId }: { exhibitionId: string }) {
  const router = useRouter();
  const { subject, isSignedIn, exhibitionQuery } = useReviewSubject(exhibitionId);
  const { data, error, isFetching, refetch } = exhibitionQuery;

  function renderStateWithoutVisit() {
    if (!isSignedIn) return <SignedOutState />;
    if (isFetching) return <ComposerPlaceholder />;
    if (!data && !isNotFoundError(error)) return <ErrorState error={error} onRetry={refetch} />;
    const { action: label, ...texts } = strings.reviews.visitRequired;
    const onPress = () => router.dismissTo(`/exhibitions/${exhibitionId}`);
    return <EmptyState icon="footsteps-outline" {...texts} action={{ label, onPress }} />;
  }

  return (
    <Screen>
      <ScreenHeader title={strings.reviews.yourReview} />
      <OfflineBanner style={styles.banner} />
      {subject ? (
        <ReviewForm subject={subject} />
      ) : (
        <ScrollBody>{renderStateWithoutVisit()}</ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: gutter, marginBottom: spacing.xs },
});
