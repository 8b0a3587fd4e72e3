import { getCyclicItem } from '../../random.js';
import type { Canvas } from '../canvas.js';
import { createWave, mapRange, sampleCurve } from '../geometry.js';
import { mixColors, sampleGradient } from '../palettes.js';
import { clipToMargin, createElement, drawBackground, drawPolygon } from '../svg.js';

const SKY_BAND_COUNT = 40;
const RIDGE_COUNT = 7;

/** Ridges that darken towards the foreground, under a low sun. */
export function drawHorizon(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const horizonRatio = random.getFloat(0.38, 0.6);
  const skyColors = [palette.light, ...palette.colors.slice(2, 4)];
  const sky = mapRange(SKY_BAND_COUNT, (index) =>
    createElement('rect', {
      y: (index / SKY_BAND_COUNT) * height * (horizonRatio + 0.1),
      width,
      height: height * 0.1,
      fill: sampleGradient(skyColors, index / 50 + random.getFloat(0, 0.05)),
    }),
  );
  const sun = createElement('circle', {
    cx: width * random.getFloat(0.25, 0.75),
    cy: height * (horizonRatio - random.getFloat(0.08, 0.22)),
    r: Math.min(width, height) * random.getFloat(0.06, 0.14),
    fill: getCyclicItem(palette.colors, 4),
  });
  const ridgeColors = [palette.dark, ...palette.colors.slice(0, 3)].reverse();
  const ridges = mapRange(RIDGE_COUNT, (index) => {
    const nearness = index / (RIDGE_COUNT - 1);
    const getWave = createWave(random, 12);
    const baseline = height * (horizonRatio + (0.9 - horizonRatio) * nearness ** 1.3);
    const crest = sampleCurve(80, (progress) => {
      const x = progress * width;
      return [x, baseline + getWave(x / 260) * (30 + index * 7)];
    });
    const color = sampleGradient(ridgeColors, nearness);
    const rim = { stroke: mixColors(color, palette.light, 0.4), 'stroke-width': 1.5 };
    return drawPolygon([...crest, [width, height], [0, height]], color, rim);
  });
  const margin = Math.min(width, height) * 0.06;
  const plate = clipToMargin(canvas, margin, [...sky, sun, ...ridges]);
  return [drawBackground(canvas, palette.light), plate];
}
