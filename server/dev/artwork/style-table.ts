import type { Canvas } from './canvas.js';
import { drawColorField } from './styles/color-field.js';
import { drawConstruction } from './styles/construction.js';
import { drawContours } from './styles/contours.js';
import { drawCutOuts } from './styles/cut-outs.js';
import { drawDiscs } from './styles/discs.js';
import { drawGesture } from './styles/gesture.js';
import { drawHardEdge } from './styles/hard-edge.js';
import { drawHorizon } from './styles/horizon.js';
import { drawImpasto } from './styles/impasto.js';
import { drawMosaic } from './styles/mosaic.js';
import { drawOpticalWaves } from './styles/optical-waves.js';
import { drawStain } from './styles/stain.js';
import { drawWeaving } from './styles/weaving.js';
import type { Texture } from './texture.js';

export const STYLES = {
  colorField: { draw: drawColorField, roughness: 9, mottling: 11, grain: 7 },
  gesture: { draw: drawGesture, roughness: 2.5, mottling: 5, grain: 8 },
  impasto: { draw: drawImpasto, roughness: 3, mottling: 6, grain: 9 },
  stain: { draw: drawStain, roughness: 7, mottling: 9, grain: 7 },
  hardEdge: { draw: drawHardEdge, roughness: 0, mottling: 5, grain: 6 },
  discs: { draw: drawDiscs, roughness: 2, mottling: 14, grain: 9 },
  construction: { draw: drawConstruction, roughness: 0.8, mottling: 6, grain: 7 },
  opticalWaves: { draw: drawOpticalWaves, roughness: 0, mottling: 2, grain: 3 },
  mosaic: { draw: drawMosaic, roughness: 4, mottling: 16, grain: 10 },
  horizon: { draw: drawHorizon, roughness: 2, mottling: 8, grain: 8 },
  contours: { draw: drawContours, roughness: 1.2, mottling: 5, grain: 5 },
  cutOuts: { draw: drawCutOuts, roughness: 1.2, mottling: 8, grain: 4 },
  weaving: { draw: drawWeaving, roughness: 2, mottling: 7, grain: 22 },
} satisfies Record<string, Texture & { draw: (canvas: Canvas) => string[] }>;

export type StyleName = keyof typeof STYLES;
