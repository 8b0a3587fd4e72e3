import { brotliCompressSync, constants as zlib, gzipSync } from 'node:zlib';
import type { Response } from 'express';

const MIN_COMPRESSED_BYTES = 1024;
/** In order of preference: Brotli is the faster. */
const ENCODINGS = ['br', 'gzip'] as const;

// On a viewport, the default levels take several times as long and save few bytes.
const compressors = {
  br: (body: Buffer) => brotliCompressSync(body, { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } }),
  gzip: (body: Buffer) => gzipSync(body, { level: 2 }),
};

/**
 * Compresses in one call, which takes less time than serialising did. Under load, zlib streams hold
 * tens of megabytes of buffers until the next full garbage collection.
 */
export function sendJson(response: Response, json: string): void {
  const body = Buffer.from(json);
  const encoding = ENCODINGS.find((name) => response.req.acceptsEncodings(name));
  response.type('json').vary('Accept-Encoding');
  // end() skips the ETag that send() would compute for a response that no one caches.
  if (encoding && body.length >= MIN_COMPRESSED_BYTES) {
    response.set('Content-Encoding', encoding).end(compressors[encoding](body));
  } else {
    response.end(body);
  }
}
