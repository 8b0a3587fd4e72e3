import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { typography } from '@/constants/theme';
import { getMaxTitleFontSize } from '@/libs/text/title-fit';

/** The width of "Counterweight" in DM Serif Display, from the font's advance widths. */
const COUNTERWEIGHT_WIDTH_EM = 6.64;

function setFontScale(fontScale: number): void {
  const window = { width: 320, height: 568, scale: 2, fontScale };
  Dimensions.set({ window, screen: window });
}

async function renderTitle(text: string, width: number): Promise<void> {
  await render(<Title variant="display" text={text} />);
  await fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width } } });
}

describe('Text', () => {
  it.each([
    ['body', 2, { fontSize: 30, lineHeight: 42 }],
    ['body', 3.5, { fontSize: 30, lineHeight: 42 }],
    ['display', 2, { fontSize: 40.8, lineHeight: 48 }],
  ] as const)('draws %s at a font scale of %d as %j', async (variant, fontScale, expected) => {
    setFontScale(fontScale);

    await render(<Text variant={variant}>Thaw</Text>);

    expect(screen.getByText('Thaw')).toHaveStyle(expected);
  });

  it('keeps the platform from scaling it a second time', async () => {
    await render(<Text>Thaw</Text>);

    expect(screen.getByText('Thaw')).toHaveProp('allowFontScaling', false);
  });

  it('keeps its size without allowFontScaling', async () => {
    setFontScale(2);

    await render(<Text allowFontScaling={false}>Thaw</Text>);

    expect(screen.getByText('Thaw')).toHaveStyle(typography.body);
  });
});

describe('Title', () => {
  it('shrinks to the size at which its longest word fits', async () => {
    setFontScale(2);

    await renderTitle('The Counterweight', 200);

    const fontSize = getMaxTitleFontSize('Counterweight', 200);
    expect(screen.getByText('The Counterweight')).toHaveStyle({ fontSize });
  });

  it('keeps its full size when each word fits', async () => {
    setFontScale(1);

    await renderTitle('On the Light of a Room with One Window', 200);

    expect(screen.getByText(/^On the Light/)).toHaveStyle(typography.display);
  });
});

describe('getMaxTitleFontSize', () => {
  it('fills the line with the longest word, without exceeding it', () => {
    const wordWidth = getMaxTitleFontSize('Counterweight', 200) * COUNTERWEIGHT_WIDTH_EM;

    expect(wordWidth).toBeGreaterThan(180);
    expect(wordWidth).toBeLessThanOrEqual(200);
  });

  it.each(['Nord-Rhein-West-Bahn', '江戸時代の浮世絵と近代の版画展'])(
    'does not reduce "%s", which can wrap',
    (text) => {
      expect(getMaxTitleFontSize(text, 200)).toBeGreaterThan(typography.display.fontSize);
    },
  );

  it('stops at the size of body text', () => {
    expect(getMaxTitleFontSize('m'.repeat(120), 200)).toBe(typography.body.fontSize);
  });
});
