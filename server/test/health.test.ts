import { expect, test } from 'vitest';
import { createTestApp } from './support/test-app.js';

const { request } = await createTestApp();

test('answers 200 when the database answers', async () => {
  const response = await request.get('/health');

  expect(response.status).toBe(200);
  expect(response.body).toEqual({ status: 'ok' });
});
