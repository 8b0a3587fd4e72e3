import { createApiClient, unwrapResponse } from '@/libs/api/api-client';

import { createFakeApi, createProblem, neverRespond } from '../support/fake-api';

function createClient(handler, getToken = () => 'token') {
  const fakeApi = createFakeApi({ 'GET /health': handler });
  const callbacks = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  const api = createApiClient({
    baseUrl: 'http://localhost',
    fetch: fakeApi.fetch,
    getToken,
    ...callbacks,
  });
  const getHealth = (signal?) =>
    unwrapResponse(api.GET('/health', { signal })).catch((error) => error);
  return { ...callbacks, requests: fakeApi.requests, getHealth };
}

afterEach(() => jest.useRealTimers());

it('sends the session token as a bearer header', async () => {
  const client = createClient({});
  await client.getHealth();
  expect(client.requests[0].headers.get('Authorization')).toBe('Bearer token');
});

it("rejects with the problem's code and status", async () => {
  expect(await createClient(createProblem(403, 'too_far')).getHealth()).toMatchObject({
    code: 'too_far',
    status: 403,
  });
});

it('times out after 10 s', async () => {
  jest.useFakeTimers();
  const result = createClient(neverRespond).getHealth();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toMatchObject({ code: 'timeout', status: null });
});

it('reports the server as unreachable when the request fails', async () => {
  const client = createClient(() => Promise.reject(new TypeError('Network request failed')));
  await client.getHealth();
  expect(client.onReachabilityChange).toHaveBeenCalledWith(false);
});

it("reports the server as unreachable on a proxy's 502 page", async () => {
  const client = createClient(new Response('<h1>Bad Gateway</h1>', { status: 502 }));
  await client.getHealth();
  expect(client.onReachabilityChange).toHaveBeenCalledWith(false);
});

it('does not count a cancelled request as unreachable', async () => {
  const controller = new AbortController();
  const client = createClient((request) => {
    const pending = neverRespond(request);
    controller.abort();
    return pending;
  });
  await client.getHealth(controller.signal);
  expect(client.onReachabilityChange).not.toHaveBeenCalled();
});

it('ends the session on a 401', async () => {
  const client = createClient(createProblem(401, 'unauthorized'));
  await client.getHealth();
  expect(client.onUnauthorized).toHaveBeenCalled();
});

it('keeps a newer session when an earlier one gets a 401', async () => {
  const client = createClient(
    createProblem(401, 'unauthorized'),
    jest.fn(() => 'new').mockReturnValueOnce('old'),
  );
  await client.getHealth();
  expect(client.onUnauthorized).not.toHaveBeenCalled();
});
