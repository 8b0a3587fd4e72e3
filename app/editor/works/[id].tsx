import { useLocalSearchParams } from 'expo-router';

import { EditWorkScreen } from '@/components/editor/work/EditWorkScreen';

export default function EditWorkRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditWorkScreen workId={id} />;
}
