import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';

const { request, factories } = await createTestApp();
const text = 'Åland '.repeat(500);
const exhibition = await factories.createExhibition({ text });

test.for([
  { accepted: 'gzip', encoding: 'gzip' },
  { accepted: 'gzip, deflate, br', encoding: 'br' },
  { accepted: 'br;q=0, gzip', encoding: 'gzip' },
  { accepted: 'identity', encoding: undefined },
])('Accept-Encoding "$accepted" gets $encoding', async ({ accepted, encoding }) => {
  const response = await request
    .get(`/exhibitions/${exhibition.id}`)
    .set('Accept-Encoding', accepted);

  expect(response.get('Content-Encoding')).toBe(encoding);
  expect(response.body.text).toBe(text);
});

test('a short response is not compressed', async () => {
  const response = await request.get('/fairs').set('Accept-Encoding', 'gzip');

  expect(response.get('Content-Encoding')).toBeUndefined();
});
