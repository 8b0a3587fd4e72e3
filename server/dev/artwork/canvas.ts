import type { Random } from '../random.js';
import { mixColors, type Palette } from './palettes.js';

/** The input of a style, which returns SVG elements from back to front. Sizes are in pixels. */
export interface Canvas {
  width: number;
  height: number;
  palette: Palette;
  random: Random;
}

/** Lightens or darkens `color` at random by up to `maxRatio`. */
export function varyColor({ palette, random }: Canvas, color: string, maxRatio: number): string {
  const target = random.getBoolean() ? palette.light : palette.dark;
  return mixColors(color, target, random.getFloat(0, maxRatio));
}
