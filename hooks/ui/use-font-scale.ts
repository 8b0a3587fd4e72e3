import { useWindowDimensions } from 'react-native';

import { maxFontScales, type TextVariant } from '@/constants/theme';

/** The factor at which `variant` is drawn: the system's text size, up to the variant's limit. */
export function useFontScale(variant: TextVariant = 'body'): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScales[variant]);
}
