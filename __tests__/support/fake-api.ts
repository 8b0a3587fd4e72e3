type Handler = (request: {
  url: URL;
  body: unknown;
  headers: Headers;
  signal: AbortSignal;
}) => unknown;

/** Responses by "METHOD /path". A value is a JSON body, a Response, or a function that returns either. */
export type ApiHandlers = Record<string, Handler | object>;

export function createProblem(status: number, code: string, fields = {}) {
  return Response.json({ status, code, ...fields }, { status });
}

/** A handler, or a `fetch`, for a server that cannot be reached. */
export const failToConnect = () => Promise.reject(new TypeError('Network request failed'));

/** A handler for a request that the server never answers. */
export const neverRespond: Handler = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/** `handlers` may be changed while a test runs. A request without a handler gets a 404. */
export function createFakeApi(handlers: ApiHandlers) {
  const requests: { route: string; url: URL; body: unknown; headers: Headers }[] = [];

  async function fetch(request: Request, { signal }: { signal: AbortSignal }) {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const text = await request.text();
    const body = text ? JSON.parse(text) : undefined;
    requests.push({ route, url, body, headers: request.headers });

    const handler = handlers[route] ?? createProblem(404, 'not_found');
    const result =
      typeof handler === 'function'
        ? await handler({ url, body, headers: request.headers, signal })
        : handler;
    return result instanceof Response ? result.clone() : Response.json(result);
  }

  const getBodies = (route: string) =>
    requests.filter((request) => request.route === route).map(({ body }) => body);

  return { handlers, requests, getBodies, fetch };
}
