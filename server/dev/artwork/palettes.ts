export interface Palette {
  light: string;
  dark: string;
  /** Ordered so that neighbours blend well. */
  colors: readonly string[];
}

function parsePalette(light: string, dark: string, colors: string): Palette {
  return { light, dark, colors: colors.split(' ') };
}

export const PALETTES = {
  ember: parsePalette('#f3e6d0', '#2b1215', '#7d1a22 #c8321f #ec6a22 #f3a53a #e9b7a0'),
  baltic: parsePalette('#eef0ea', '#0e1d36', '#173f7a #2a6fa8 #6fa9bf #bcd6d2 #e9a23b'),
  primary: parsePalette('#f2ecdd', '#171615', '#1b3f94 #5d8fc4 #f2b91e #e5701f #d22d20'),
  forest: parsePalette('#eeead8', '#12241d', '#1f4d3a #4d7c45 #9aab52 #e0c565 #cf6a3c'),
  dusk: parsePalette('#f5e7e0', '#1d1a3d', '#353a7c #74539b #d0678a #f29a76 #f8cf8e'),
  clay: parsePalette('#f0e6d6', '#2a211c', '#33505c #8a9a8b #dcb679 #c97a45 #98402a'),
  citrus: parsePalette('#faf3df', '#16302f', '#0f6f68 #6db087 #f4cf2e #f58f29 #ee6f77'),
  cobalt: parsePalette('#f5f0e4', '#0c1446', '#14279b #2551c9 #86a8e2 #f0b9ae #e8492b'),
  rose: parsePalette('#f8ede4', '#33161f', '#7f1f3d #d43d51 #ef8a8a #f5c3ae #3d7568'),
  slate: parsePalette('#ebe8e1', '#15171a', '#323a42 #64727c #a9b1b0 #d9c9a6 #d8482a'),
  lagoon: parsePalette('#f0f1e4', '#0a2a33', '#0b5563 #158f94 #86c9b7 #f1d9a2 #f0795a'),
  ochre: parsePalette('#f1e8d2', '#1c1a17', '#27364f #7a5a33 #c48a24 #e6b93f #ecd9a0'),
  orchid: parsePalette('#f4eee8', '#221433', '#46287a #8a62b8 #e3a3c7 #f3c744 #2f8f6b'),
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;

/** Interpolates two `#rrggbb` colours; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(from) * (1 - ratio) + readChannel(to) * ratio);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Samples `colors` as a gradient; `position` is clamped to 0–1. */
export function sampleGradient(colors: readonly string[], position: number): string {
  const scaledPosition = Math.min(Math.max(position, 0), 0.999) * (colors.length - 1);
  const [from = '#000000', to = from] = colors.slice(Math.floor(scaledPosition));
  return mixColors(from, to, scaledPosition % 1);
}
