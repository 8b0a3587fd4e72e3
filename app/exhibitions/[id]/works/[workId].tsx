import { useLocalSearchParams } from 'expo-router';

import { WorkScreen } from '@/components/exhibition/WorkScreen';

export default function WorkRoute() {
  const { id, workId } = useLocalSearchParams<{ id: string; workId: string }>();
  return <WorkScreen exhibitionId={id} workId={workId} />;
}
