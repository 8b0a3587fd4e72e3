import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

interface ScrollScreenProps {
  title?: string;
  subtitle?: string;
  children: ReactNode;
}

/** A pushed screen with a header, scrolling content and no action bar. */
export function ScrollScreen({ title, subtitle, children }: ScrollScreenProps) {
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
