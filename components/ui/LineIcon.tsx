import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { typography } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/use-font-scale';

import { Icon } from './Icon';

/** An icon that is centred on the first line of the body text beside it, at any text size. */
export function LineIcon(props: ComponentProps<typeof Icon>) {
  const height = typography.body.lineHeight * useFontScale();
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}
