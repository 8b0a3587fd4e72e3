import { useState } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { fonts, typography } from '@/constants/theme';
import { getMaxTitleFontSize } from '@/libs/text/title-fit';

import { Text, type TextProps } from './Text';

interface TitleProps extends Omit<TextProps, 'onLayout' | 'maxFontSizeMultiplier'> {
  variant: 'display' | 'title' | 'cardTitle';
  /** Drawn as it is, unless `children` give the same text with `TitleItalic` parts. */
  text: string;
}

/**
 * A serif title that shrinks until its longest word fits on a line. iOS does not hyphenate, and both
 * platforms would break the word at any letter. Its width must come from its parent, not its text.
 */
export function Title({ text, children = text, ...props }: TitleProps) {
  const [width, setWidth] = useState(Infinity);
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={getMaxTitleFontSize(text, width) / typography[props.variant].fontSize}
      // A hidden screen is laid out with no width.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
      {children}
    </Text>
  );
}

/** An italic part of a Title, whose size and colour it inherits. */
export function TitleItalic({ children }: { children: string }) {
  return <NativeText style={styles.italic}>{children}</NativeText>;
}

const styles = StyleSheet.create({ italic: { fontFamily: fonts.serifItalic } });
