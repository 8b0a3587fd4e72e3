import { type Response, Router } from 'express';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { authenticateRequest } from './authentication.js';
import type { AddressRateLimitName, Endpoint, Handler, HandlerInput } from './endpoint.js';
import { readJsonBody } from './json-body.js';
import { consumeRateLimit, createMemoryRateLimiter, getClientAddress } from './rate-limits.js';
import { sendJson } from './send-json.js';
import { parseInput } from './validation.js';

export interface Api {
  router: Router;
  endpoints: Endpoint[];
  dependencies: Dependencies;
  rateLimiters: Record<AddressRateLimitName, RateLimiterAbstract>;
}

export function createEmptyApi(dependencies: Dependencies): Api {
  const { requests, routes, itineraries } = dependencies.rateLimits;
  const rateLimiters = {
    requests: createMemoryRateLimiter('requests', requests),
    routes: createMemoryRateLimiter('routes', routes),
    itineraries: createMemoryRateLimiter('itineraries', itineraries),
  };
  return { router: Router(), endpoints: [], dependencies, rateLimiters };
}

interface UntypedResult {
  status: PropertyKey;
  headers?: Record<string, string>;
  body?: unknown;
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Parsing strips every field that `schema` does not declare, so private columns cannot leak. */
function serializeBody(schema: z.ZodType, body: unknown): string {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return JSON.stringify(compiledSchema.parse(body));
}

function sendResult(response: Response, endpoint: Endpoint, result: UntypedResult): void {
  const status = Number(result.status);
  const definition = endpoint.responses[status];
  response.status(status).set('Cache-Control', 'no-store');
  if (typeof definition === 'string') {
    response
      .type(definition)
      .set(result.headers ?? {})
      .send(result.body);
  } else if (definition) {
    const json = serializeBody(definition, result.body);
    sendJson(response.set(result.headers ?? {}), json);
  } else {
    response.set(result.headers ?? {}).end();
  }
}

/**
 * Adds an endpoint to the router and to the OpenAPI document. A request is rate-limited,
 * authenticated and validated, in that order, before its handler runs. The handler is passed in a
 * second call so that TypeScript has inferred `Definition` before it checks the handler's result.
 */
export function registerEndpoint<const Definition extends Endpoint>(
  api: Api,
  endpoint: Definition,
) {
  const { rateLimit = 'requests' }: Endpoint = endpoint;

  function handle(handler: Handler<Definition>): void {
    api.endpoints.push(endpoint);
    api.router[endpoint.method](endpoint.path, async (request, response) => {
      if (rateLimit !== 'none')
        await consumeRateLimit(api.rateLimiters[rateLimit], getClientAddress(request));
      const input = {
        user: await authenticateRequest(api.dependencies, request, endpoint.authentication),
        params: parseInput(endpoint.params, request.params),
        query: parseInput(endpoint.query, request.query),
        body: endpoint.body && parseInput(endpoint.body, await readJsonBody(request, response)),
        request,
        response,
      } as HandlerInput<Definition>;
      sendResult(response, endpoint, await handler(input));
    });
  }
  return { handle };
}
