import { useLocalSearchParams } from 'expo-router';

import { NewWorkScreen } from '@/components/editor/work/NewWorkScreen';

export default function NewWorkRoute() {
  const params = useLocalSearchParams<{ exhibitionId: string; wallId?: string }>();
  return <NewWorkScreen exhibitionId={params.exhibitionId} wallId={params.wallId} />;
}
