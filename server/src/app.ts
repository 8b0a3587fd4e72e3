import express, { type Express } from 'express';
import helmet from 'helmet';
import { createApi } from './api.js';
import type { Dependencies } from './dependencies.js';
import { allowAnyOrigin } from './http/cors.js';
import { createErrorHandler } from './http/error-handler.js';
import { HttpError } from './http/problem.js';
import { createRequestLog } from './http/request-log.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.use(createRequestLog(dependencies.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(allowAnyOrigin);
  app.use(createApi(dependencies).router);
  app.use((request) => {
    throw new HttpError(404, 'not_found', `${request.method} ${request.path} is not an endpoint`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
