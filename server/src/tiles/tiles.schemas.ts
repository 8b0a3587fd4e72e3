import { z } from 'zod';
import { createNumberParameter } from '../http/schemas.js';

const MAX_REQUEST_ZOOM = 24;

const tileIndexSchema = createNumberParameter(z.int().min(0));

export const tileParamsSchema = z
  .object({
    z: createNumberParameter(z.int().min(0).max(MAX_REQUEST_ZOOM)),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .superRefine((tile, context) => {
    for (const axis of ['x', 'y'] as const) {
      if (tile[axis] < 2 ** tile.z) continue;
      const message = `expected at most ${2 ** tile.z - 1} at zoom ${tile.z}`;
      context.addIssue({ code: 'custom', path: [axis], message });
    }
  });

export const glyphParamsSchema = z.object({
  fontstack: z.string().max(200).describe('`DM Sans Regular` or `DM Sans Bold`.'),
  range: z.string().regex(/^\d{1,7}-\d{1,7}$/, 'expected a code point range such as 0-255'),
});

export const tileCoverageSchema = z
  .object({
    areas: z.array(
      z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
    ),
  })
  .meta({ id: 'TileCoverage' });
