import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useInsets } from '@/hooks/ui/use-insets';

/** A screen without a header. It scrolls, so that large text cannot push its one action out of reach. */
export function RecoveryScreen(props: ComponentProps<typeof EmptyState>) {
  const insets = useInsets();
  return (
    <Screen>
      <View style={{ height: insets.top }} />
      <ScrollBody>
        <EmptyState {...props} />
      </ScrollBody>
    </Screen>
  );
}
