import { useLocalSearchParams } from 'expo-router';

import { ChecklistImportScreen } from '@/components/editor/checklist/ChecklistImportScreen';

export default function ChecklistImportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChecklistImportScreen exhibitionId={id} />;
}
