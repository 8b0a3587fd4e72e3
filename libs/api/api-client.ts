import createClient, { type Client } from 'openapi-fetch';

import type { NetworkAdapter } from '@/libs/adapters/network';

import { ApiError, createApiError } from './api-error';
import type { paths } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: NetworkAdapter['fetch'];
  getToken: () => string | null;
  onUnauthorized: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

/** The timeout covers the body too, so the body is read here. */
async function fetchWithTimeout(fetch: NetworkAdapter['fetch'], request: Request) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abort);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status });
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_unreachable', null);
  } finally {
    clearTimeout(timer);
  }
}

/** A proxy answers with these when the server behind it is down; the server's own errors have a code. */
async function isGatewayFailure(response: Response): Promise<boolean> {
  return response.status >= 502 && !(await response.clone().text()).includes('"code"');
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    try {
      const response = await fetchWithTimeout(options.fetch, request);
      options.onReachabilityChange(!(await isGatewayFailure(response)));
      // A late 401 for an earlier session must not end the current one.
      if (response.status === 401 && token && token === options.getToken()) {
        options.onUnauthorized();
      }
      return response;
    } catch (error) {
      if (error instanceof ApiError) options.onReachabilityChange(false);
      throw error;
    }
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

/** Resolves to the response's body, or rejects with an `ApiError`. */
export async function unwrapResponse<Body>(
  pending: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await pending;
  if (!response.ok) throw createApiError(response.status, error);
  return data as Body;
}
