import { constants as zlib } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createApi } from './api.js';
import type { Dependencies } from './dependencies.js';
import { allowAnyOrigin } from './http/cors.js';
import { createErrorHandler } from './http/error-handler.js';
import { HttpError } from './http/problem.js';
import { createRequestLog } from './http/request-log.js';

// Each chunk costs a round trip to the thread pool and a write to the socket.
const CHUNK_BYTES = 64 * 1024;
// On a viewport, the default levels take several times as long and save few bytes.
const COMPRESSION_OPTIONS = {
  level: 2,
  chunkSize: CHUNK_BYTES,
  brotli: { chunkSize: CHUNK_BYTES, params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.use(createRequestLog(dependencies.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(allowAnyOrigin);
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(createApi(dependencies).router);
  app.use((request) => {
    throw new HttpError(404, 'not_found', `${request.method} ${request.path} is not an endpoint`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
