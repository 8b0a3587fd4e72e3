import { describe, expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';

test('a request past the rate limit is a 429 that names the limit', async () => {
  const limited = await createTestApp({ rateLimits: { requests: { points: 1, duration: 3600 } } });
  await limited.request.get('/fairs').expect(200);

  const response = await limited.request.get('/fairs');

  expect(response.body).toMatchObject({
    status: 429,
    detail: expect.stringContaining('limit of 1'),
  });
  expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
});

test.for([
  { trustedProxyCount: 0, status: 429 },
  { trustedProxyCount: 1, status: 200 },
])(
  'with $trustedProxyCount trusted proxies a second X-Forwarded-For address gets $status',
  async ({ trustedProxyCount, status }) => {
    const proxied = await createTestApp({
      config: { trustedProxyCount },
      rateLimits: { requests: { points: 1, duration: 3600 } },
    });
    await proxied.request.get('/fairs').set('X-Forwarded-For', '192.0.2.1').expect(200);

    const response = await proxied.request.get('/fairs').set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(status);
  },
);

describe('with every limit per IP address at 0', async () => {
  const limit = { points: 0, duration: 3600 };
  const { request } = await createTestApp({
    rateLimits: { requests: limit, routes: limit, itineraries: limit },
  });

  test.for([
    ['get', '/route', 'routes'],
    ['post', '/itineraries', 'itineraries'],
    ['get', '/venues', 'requests'],
  ] as const)('%s %s counts against the limit %s', async ([method, path, limitName]) => {
    const { body } = await request[method](path);

    expect(body.detail).toMatch(new RegExp(`^${limitName} count`));
  });

  test.for([
    ['/media/unknown.jpg', 404],
    ['/tiles/0/0/0', 204],
    ['/glyphs/DM Sans Regular/0-255', 200],
  ] as const)('%s is exempt', async ([path, status]) => {
    expect((await request.get(path)).status).toBe(status);
  });
});
