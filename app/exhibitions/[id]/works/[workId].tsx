import { Stack, useLocalSearchParams } from 'expo-router';

import { WorkScreen } from '@/components/exhibition/WorkScreen';

export default function WorkRoute() {
  const { id, workId } = useLocalSearchParams<{ id: string; workId: string }>();
  return (
    <>
      {/* iOS 26 goes back on a swipe anywhere on the screen, which here shows the previous work. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <WorkScreen exhibitionId={id} workId={workId} />
    </>
  );
}
