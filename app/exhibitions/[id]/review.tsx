import { useLocalSearchParams } from 'expo-router';

import { ReviewComposerScreen } from '@/components/reviews/ReviewComposerScreen';

export default function ReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewComposerScreen key={id} exhibitionId={id} />;
}
