import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fonts, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import { useTheme } from '@/hooks/ui/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  italic?: boolean;
  centered?: boolean;
}

/**
 * Follows the system's text size up to the variant's limit. It scales its own style because
 * Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
 * Nested in another Text, it needs its own `variant` and `color`: it does not inherit them.
 */
export function Text({
  variant = 'body',
  color = 'text',
  bold,
  italic,
  centered,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale(variant);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const isSerif = fontFamily === fonts.serif;
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        typography[variant],
        { color: colors[color], fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        bold && !isSerif && { fontFamily: fonts.sansBold },
        italic && { fontFamily: isSerif ? fonts.serifItalic : fonts.sansItalic },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
