import { Stack, useLocalSearchParams } from 'expo-router';

import { LayoutScreen } from '@/components/editor/layout/LayoutScreen';

export default function LayoutRoute() {
  const { id, wallId } = useLocalSearchParams<{ id: string; wallId: string }>();
  return (
    <>
      {/* A swipe from the left must drag a work, not go back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <LayoutScreen exhibitionId={id} wallId={wallId} />
    </>
  );
}
