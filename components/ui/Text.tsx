import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fonts, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  italic?: boolean;
  centered?: boolean;
}

/** Titles are large already, so they grow less than body text under the system's text size. */
const MAX_SERIF_SCALE = 1.4;
const MAX_SANS_SCALE = 2;

/** Nested in another Text, it needs its own `variant` and `color`: it does not inherit them. */
export function Text({
  variant = 'body',
  color = 'text',
  bold,
  italic,
  centered,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const isSerif = typography[variant].fontFamily === fonts.serif;
  return (
    <NativeText
      maxFontSizeMultiplier={isSerif ? MAX_SERIF_SCALE : MAX_SANS_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        bold && !isSerif && { fontFamily: fonts.sansBold },
        italic && { fontFamily: isSerif ? fonts.serifItalic : fonts.sansItalic },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
