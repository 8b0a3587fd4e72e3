import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';

const { request, factories } = await createTestApp();
const { headers } = await factories.createUser();

function previewInLisbon(openingHours: string) {
  return request
    .get('/opening-hours/preview')
    .query({ openingHours, lat: 38.71, lng: -9.14, countryCode: 'PT' })
    .set(headers);
}

test("returns the week in the coordinate's time zone", async () => {
  const { body } = await previewInLisbon('Sat 11-6');

  expect(body).toMatchObject({
    problem: null,
    openingSchedule: {
      intervals: [{ opensAt: '2027-02-13T11:00:00.000Z', closesAt: '2027-02-13T18:00:00.000Z' }],
    },
  });
});

test('names the problem when the hours are ambiguous', async () => {
  const { body } = await previewInLisbon('Thu 7-9');

  expect(body).toMatchObject({ problem: 'ambiguous_time', openingSchedule: null });
});
