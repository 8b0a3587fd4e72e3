import type { Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { getGlyphRange } from './glyphs.js';
import { decompress } from './gzip.js';
import { glyphParamsSchema, tileCoverageSchema, tileParamsSchema } from './tiles.schemas.js';
import { createTileService } from './tiles.service.js';

const TILE_MAX_AGE_SECONDS = 86_400;
const GLYPH_MAX_AGE_SECONDS = 30 * 86_400;

/** Sends data that is stored gzipped without recompressing it. */
async function createGzipResult(request: Request, gzippedData: Buffer, maxAgeSeconds: number) {
  const isGzipAccepted = request.acceptsEncodings('gzip') === 'gzip';
  return {
    status: 200 as const,
    body: isGzipAccepted ? gzippedData : await decompress(gzippedData),
    headers: {
      'Cache-Control': `public, max-age=${maxAgeSeconds}`,
      Vary: 'Accept-Encoding',
      ...(isGzipAccepted && { 'Content-Encoding': 'gzip' }),
    },
  };
}

export function registerTileRoutes(api: Api, dependencies: Dependencies): void {
  const tiles = createTileService(dependencies);

  registerEndpoint(api, {
    method: 'get',
    path: '/tiles/coverage',
    operationId: 'getTileCoverage',
    summary: 'List the areas that have street-level tiles',
    authentication: 'none',
    responses: { 200: tileCoverageSchema },
  }).handle(async () => ({ status: 200, body: { areas: await tiles.listCoveredAreas() } }));

  registerEndpoint(api, {
    method: 'get',
    path: '/tiles/:z/:x/:y',
    operationId: 'getTile',
    summary: 'Get a vector tile in the Protomaps schema, or 204 where there is none',
    authentication: 'none',
    rateLimit: 'none',
    params: tileParamsSchema,
    responses: { 200: 'application/vnd.mapbox-vector-tile', 204: null },
  }).handle(async ({ params, request }) => {
    const tile = await tiles.findTile(params);
    return tile ? createGzipResult(request, tile, TILE_MAX_AGE_SECONDS) : { status: 204 };
  });

  registerEndpoint(api, {
    method: 'get',
    path: '/glyphs/:fontstack/:range',
    operationId: 'getGlyphs',
    summary: 'Get a range of map label glyphs; a range that is not bundled is empty',
    authentication: 'none',
    rateLimit: 'none',
    params: glyphParamsSchema,
    responses: { 200: 'application/x-protobuf' },
  }).handle(async ({ params, request }) => {
    const glyphs = await getGlyphRange(params.fontstack, params.range);
    return createGzipResult(request, glyphs, GLYPH_MAX_AGE_SECONDS);
  });
}
