import { mkdir, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import fontnik from 'fontnik';
import { readPackageFile } from './read-package-file.js';

const OUTPUT_DIRECTORY = new URL('../../data/glyphs/', import.meta.url);
const WEIGHTS = { regular: '400Regular', bold: '700Bold' };
/** Latin with its extensions, Greek, Cyrillic, Vietnamese, punctuation and letterlike symbols. */
const RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192, 8448];

const renderRange = promisify(fontnik.range);
const combineGlyphs = promisify(fontnik.composite);

for (const [style, weight] of Object.entries(WEIGHTS)) {
  // Earlier fonts win, so Noto Sans only supplies the characters that DM Sans lacks.
  const fonts = [
    await readPackageFile(`@expo-google-fonts/dm-sans/${weight}/DMSans_${weight}.ttf`),
    await readPackageFile(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`),
  ];
  const directory = new URL(`dm-sans-${style}/`, OUTPUT_DIRECTORY);
  await mkdir(directory, { recursive: true });
  for (const start of RANGE_STARTS) {
    const end = start + 255;
    const glyphSets = await Promise.all(fonts.map((font) => renderRange({ font, start, end })));
    await writeFile(new URL(`${start}-${end}.pbf`, directory), await combineGlyphs(glyphSets));
  }
}

for (const family of ['dm-sans', 'noto-sans']) {
  const licence = await readPackageFile(`@expo-google-fonts/${family}/LICENSE_FONT`);
  await writeFile(new URL(`LICENSE-${family}.txt`, OUTPUT_DIRECTORY), licence);
}
