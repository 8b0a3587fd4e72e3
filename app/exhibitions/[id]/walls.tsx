import { Stack, useLocalSearchParams } from 'expo-router';

import { WallScreen } from '@/components/wall/WallScreen';

export default function WallsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* iOS 26 goes back on a swipe anywhere on the screen, which here scrolls the walls. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <WallScreen exhibitionId={id} />
    </>
  );
}
