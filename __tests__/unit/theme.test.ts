import { palettes } from '@/constants/theme';

function getLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const pairs = [
  ...['text', 'textSecondary', 'accentText', 'success', 'error'].flatMap((text) =>
    ['page', 'card', 'raised'].map((surface) => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['accentText', 'accentSurface'],
  ['onWallSecondary', 'wall'],
];

it.each(['light', 'dark'])(
  'gives all text a contrast of at least 4.5 in the %s scheme',
  (scheme) => {
    const colors = palettes[scheme];
    expect(
      pairs.filter(([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5),
    ).toEqual([]);
  },
);
