import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { maxFontScales, type TextVariant } from '@/constants/theme';

/** Limits all text in a subtree, such as a header with its controls. */
export const MaxFontScaleContext = createContext(Infinity);

/** The factor at which `variant` is drawn: the system's text size, up to its limits. */
export function useFontScale(variant: TextVariant = 'body'): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, maxFontScales[variant], use(MaxFontScaleContext));
}
