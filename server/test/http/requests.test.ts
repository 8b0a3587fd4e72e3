import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';

const { request, factories, logLines, database } = await createTestApp();

test('an unknown path is a problem+json 404', async () => {
  const response = await request.get('/nothing');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

test('a problem is not cached', async () => {
  expect((await request.get('/nothing')).get('Cache-Control')).toBe('no-store');
});

test('any origin can read a response', async () => {
  expect((await request.get('/fairs')).get('Access-Control-Allow-Origin')).toBe('*');
});

test('a preflight request allows the Authorization header', async () => {
  const response = await request.options('/me').expect(204);

  expect(response.get('Access-Control-Allow-Headers')).toContain('Authorization');
});

test('an id in upper case names the same record', async () => {
  const { id } = await factories.createVenue();

  expect((await request.get(`/venues/${id.toUpperCase()}`)).body.id).toBe(id);
});

test('a validation error names the parameter and its value', async () => {
  const { body } = await request.get('/venues?bbox=1,2,3,4&filter=open');

  expect(body.detail).toMatch(/^filter "open": /);
});

test('invalid percent-encoding in a path parameter is a 400', async () => {
  expect((await request.get('/venues/%E0%A4%A')).status).toBe(400);
});

test('a NUL character is a 400', async () => {
  const { headers } = await factories.createUser();

  const response = await request
    .get('/opening-hours/preview?openingHours=%00&lat=0&lng=0')
    .set(headers);

  expect(response.body).toMatchObject({ status: 400, errors: [{ parameter: 'openingHours' }] });
});

test('the request log holds the route pattern and no coordinates', async () => {
  await request.get('/venues?bbox=24.91234,60.1,25,60.2');
  await expect.poll(() => logLines.join()).toContain('"route":"/venues","status":200');

  expect(logLines.join()).not.toContain('24.91234');
});

test("a database error's message reaches neither the response nor the log", async () => {
  await database.schema.alterTable('fairs').renameTo('renamed_fairs').execute();
  const response = await request.get('/fairs');
  await database.schema.alterTable('renamed_fairs').renameTo('fairs').execute();

  expect(response.body).toMatchObject({ status: 500, code: 'internal_error' });
  expect(logLines.join()).toContain('"code":"42P01"');
  expect(response.text + logLines.join()).not.toContain('does not exist"');
});
