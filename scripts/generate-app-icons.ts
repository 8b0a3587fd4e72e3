// Draws the app icon, the adaptive icon and the splash images from the venue pin.
import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

import { palettes } from '../constants/theme';

const OUTPUT_DIRECTORY = 'assets/icons';
const SIZE = 1024;

const { light, dark } = palettes;

/** A square frame with a pointer below, 100 wide and 120 high, centred on the origin. */
const OUTLINE = 'M-50-60H50V40H17L0 60-17 40H-50Z';
const MAT = 'M-37-47H37V27H-37Z';
const PICTURE = 'M-20-30H20V10H-20Z';

function drawMark(frameColor: string, matColor: string): string {
  return `<path d="${OUTLINE}" fill="${frameColor}" stroke="${frameColor}" stroke-width="4" stroke-linejoin="round"/>
    <path d="${MAT}" fill="${matColor}"/><path d="${PICTURE}" fill="${light.accent}"/>`;
}

async function writeIcon(
  name: string,
  mark: string,
  scale: number,
  background?: string,
): Promise<void> {
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
      <g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale}) translate(0 3)">${mark}</g></svg>`),
  );
  // The App Store refuses an icon with an alpha channel.
  await (background ? image.flatten({ background }) : image)
    .png()
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function generateAppIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const mark = drawMark(light.text, light.page);
  await writeIcon('icon', mark, 5.4, light.accent);
  // Android masks an adaptive icon, and the splash image, to a circle of about 61 % of the side.
  await writeIcon('adaptive-icon', mark, 3.8);
  await writeIcon(
    'monochrome-icon',
    `<path d="${OUTLINE}${MAT}${PICTURE}" fill-rule="evenodd"/>`,
    3.8,
  );
  await writeIcon('splash-light', mark, 4.4);
  await writeIcon('splash-dark', drawMark(dark.text, dark.page), 4.4);
}

void generateAppIcons();
