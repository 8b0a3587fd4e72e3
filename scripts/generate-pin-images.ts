// Draws the map's pins and cluster badges.
import sharp from 'sharp';

import { PIN_IMAGE_SCALE, pinColors } from '../constants/map-colors';

const OUTPUT_DIRECTORY = 'assets/map/pins';

const { accent, ink, paper } = pinColors;

interface Drawing {
  width: number;
  height: number;
  body: string;
}

/** The paper keyline under the ink outline separates a pin from the dark map and from its neighbours. */
function drawOutlinedShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${paper}" stroke="${paper}" stroke-width="3.5" stroke-linejoin="round"/>
    <path d="${path}" fill="${fill}" stroke="${ink}" stroke-width="1.5" stroke-linejoin="round"/>`;
}

function drawSquare(centerX: number, centerY: number, side: number, fill: string): string {
  return `<rect x="${centerX - side / 2}" y="${centerY - side / 2}" width="${side}" height="${side}" fill="${fill}"/>`;
}

function drawVenuePin({ isSelected = false, isVisited = false }): Drawing {
  const side = isSelected ? 40 : 25;
  const pointerHeight = isSelected ? 8 : 5;
  const center = side / 2 + 2;
  const frame = `M2 2h${side}v${side}H${center + pointerHeight}l-${pointerHeight} ${pointerHeight}l-${pointerHeight} -${pointerHeight}H2z`;
  const scale = side / 25;
  const checkMark = `<path d="M${center - 5 * scale} ${center}l${3.5 * scale} ${3.8 * scale}l${6.5 * scale} -${7.6 * scale}"
    fill="none" stroke="${ink}" stroke-width="${2.4 * scale}" stroke-linecap="round" stroke-linejoin="round"/>`;
  const picture = drawSquare(center, center, side * 0.42, isSelected ? ink : accent);
  return {
    width: side + 4,
    height: side + pointerHeight + 4,
    body:
      drawOutlinedShape(frame, isSelected ? accent : ink) +
      drawSquare(center, center, side * (isSelected ? 0.68 : 0.78), paper) +
      (isVisited ? checkMark : picture),
  };
}

function drawFairPin(fill: string): Drawing {
  const pavilion = 'M26 2L50 17V45H32L26 51L20 45H2V17z';
  return { width: 52, height: 53, body: drawOutlinedShape(pavilion, fill) };
}

function drawCluster(diameter: number): Drawing {
  const center = diameter / 2 + 5;
  return {
    width: center * 2,
    height: center * 2,
    body: `<circle cx="${center}" cy="${center}" r="${center}" fill="${accent}" opacity="0.24"/>
      <circle cx="${center}" cy="${center}" r="${diameter / 2 - 0.75}" fill="${accent}" stroke="${ink}" stroke-width="1.5"/>`,
  };
}

const drawings: Record<string, Drawing> = {
  venue: drawVenuePin({}),
  'venue-visited': drawVenuePin({ isVisited: true }),
  'venue-selected': drawVenuePin({ isSelected: true }),
  'venue-visited-selected': drawVenuePin({ isVisited: true, isSelected: true }),
  fair: drawFairPin(ink),
  'fair-selected': drawFairPin(accent),
  'cluster-small': drawCluster(36),
  'cluster-medium': drawCluster(46),
  'cluster-large': drawCluster(54),
};

async function generatePinImages(): Promise<void> {
  for (const [name, { width, height, body }] of Object.entries(drawings)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * PIN_IMAGE_SCALE}" height="${height * PIN_IMAGE_SCALE}">${body}</svg>`;
    await sharp(Buffer.from(svg)).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void generatePinImages();
