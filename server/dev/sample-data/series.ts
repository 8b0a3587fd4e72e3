import { z } from 'zod';
import { PALETTES, type PaletteName } from '../artwork/palettes.js';
import type { Artwork } from '../artwork/render-artwork.js';
import { STYLES, type StyleName } from '../artwork/style-table.js';
import { getCyclicItem } from '../random.js';
import { readCsv } from './read-csv.js';

export interface SampleWork {
  artist: string;
  title: string;
  medium: string;
  displayType: 'wall' | 'unscaled';
  widthCm: number | null;
  heightCm: number | null;
  artwork: Artwork | null;
}

/** The works of one artist in one style and palette, with the text of their exhibition. */
export interface Series {
  title: string;
  artist: string;
  text: string;
  works: SampleWork[];
}

const styleSchema = z.enum(Object.keys(STYLES) as StyleName[]);
const styleRows = readCsv('styles.csv', {
  style: styleSchema,
  medium: z.string(),
  // Width × height.
  sizesCm: z
    .string()
    .transform((list) => list.split(' ').map((size) => size.split('x').map(Number))),
  description: z.string(),
});
const seriesRows = readCsv('series.csv', {
  title: z.string(),
  artist: z.string(),
  style: styleSchema,
  palette: z.enum(Object.keys(PALETTES) as PaletteName[]),
  workTitles: z.string().transform((list) => list.split('|')),
  introduction: z.string(),
});

export const allSeries: Series[] = seriesRows.map((row) => {
  const { title, artist, style, palette } = row;
  const styleRow = styleRows.find((candidate) => candidate.style === style);
  if (!styleRow) throw new Error(`styles.csv has no row for style ${style}`);
  const sizeOffset = seriesRows.filter((candidate) => candidate.style === style).indexOf(row);
  const works = row.workTitles.map((workTitle, index): SampleWork => {
    const [widthCm = 100, heightCm = 100] = getCyclicItem(styleRow.sizesCm, sizeOffset + index);
    return {
      artist,
      title: workTitle,
      medium: styleRow.medium,
      displayType: 'wall',
      widthCm,
      heightCm,
      artwork: { seed: `${title}/${workTitle}`, style, palette, aspectRatio: widthCm / heightCm },
    };
  });
  return { title, artist, text: `${row.introduction}\n\n${styleRow.description}`, works };
});

export const sampleArtworks = allSeries.flatMap(({ works }) =>
  works.flatMap((work) => work.artwork ?? []),
);

export function getSeries(title: string): Series {
  const series = allSeries.find((candidate) => candidate.title === title);
  if (!series) throw new Error(`series.csv has no row with title ${title}`);
  return series;
}
