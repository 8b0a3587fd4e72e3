import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, whose path and query hold coordinates and tokens. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const route: string | undefined = request.route?.path;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'Request',
      );
    });
    next();
  };
}
