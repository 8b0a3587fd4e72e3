import type { ColorScheme } from './theme';

const lightMapColors = {
  land: '#F1ECE2',
  /** Land and sea alike where only the world archive covers a close view. */
  uncovered: '#E7E1D5',
  plaza: '#F6F2EA',
  road: '#FFFFFF',
  roadCasing: '#E2DACB',
  path: '#FBF9F4',
  railway: '#BDB4A3',
  building: '#D9D0BF',
  park: '#DCE2C8',
  water: '#B9CDD3',
  boundary: '#B8AF9F',
  label: '#756D61',
  waterLabel: '#48646E',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#171614',
  uncovered: '#11100F',
  plaza: '#1D1B19',
  road: '#33302B',
  roadCasing: '#171614',
  path: '#262420',
  railway: '#45413A',
  building: '#2A2723',
  park: '#1C231B',
  water: '#14242B',
  boundary: '#4F4A42',
  label: '#968F83',
  waterLabel: '#7D9AA5',
};

export const mapPalettes: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: darkMapColors,
};

/** Pins and the position marker look the same in both schemes. */
export const pinColors = {
  accent: '#FF7A1A',
  ink: '#16130F',
  paper: '#FFFFFF',
  position: '#1A73E8',
};

export const mapFontSizes = { tiny: 8, small: 11, regular: 12, large: 14, count: 15 } as const;

/** Pixels per point in the pin images. One file serves every screen density. */
export const PIN_IMAGE_SCALE = 3;
