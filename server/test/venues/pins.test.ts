import { describe, expect, test } from 'vitest';
import type { Viewport } from '../../src/venues/venues.schemas.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories } = await createTestApp();

/** `venue` is in Helsinki, as a factory's venue is by default. */
async function getPin(venue: { id: string }) {
  const viewport: Viewport = (await request.get('/venues?bbox=24,60,25,61').expect(200)).body;
  return viewport.venues.find(({ id }) => id === venue.id);
}

describe('a gallery', async () => {
  const gallery = await factories.createVenue();
  await factories.createExhibition({ venueId: gallery.id, title: 'Autumn', endDate: '2027-02-20' });
  await factories.createExhibition({ venueId: gallery.id, title: 'Winter', endDate: '2027-02-12' });

  test('has a pin that ends with its last exhibition', async () => {
    expect((await getPin(gallery))?.endsAt).toBe('2027-02-20T22:00:00.000Z');
  });

  test('has a pin with its UTC offset', async () => {
    expect((await getPin(gallery))?.utcOffsetMinutes).toBe(120);
  });

  test('lists the exhibitions that end soonest first', async () => {
    expect((await getPin(gallery))?.details?.exhibitions).toMatchObject([
      { title: 'Winter' },
      { title: 'Autumn' },
    ]);
  });
});

describe('a fair', () => {
  async function createFairFixture() {
    const hall = await factories.createVenue({ kind: 'fair' });
    const { id: fairId } = await factories.createFair({ venueId: hall.id, endDate: '2027-02-14' });
    return { hall, fairId };
  }

  test('has a pin that ends with the fair, whose exhibitions last longer', async () => {
    const { hall, fairId } = await createFairFixture();
    await factories.createExhibition({ fairId, endDate: '2027-02-28' });

    expect((await getPin(hall))?.endsAt).toBe('2027-02-14T22:00:00.000Z');
  });

  test('does not count an exhibitor whose exhibition has ended', async () => {
    const { hall, fairId } = await createFairFixture();
    await factories.createExhibition({ fairId, endDate: '2027-02-09' });

    expect(await getPin(hall)).toMatchObject({ exhibitorCount: 0, exhibitionCount: 0 });
  });

  test('that shares its hall with another counts an exhibitor of both once', async () => {
    const { hall, fairId } = await createFairFixture();
    const otherFair = await factories.createFair({ venueId: hall.id });
    const { venueId } = await factories.createExhibition({ fairId });
    await factories.createExhibition({ venueId, fairId: otherFair.id });

    expect(await getPin(hall)).toMatchObject({ exhibitorCount: 1, exhibitionCount: 2 });
  });

  test('lists its exhibitors by name, whatever their case and accents', async () => {
    const { hall, fairId } = await createFairFixture();
    for (const name of ['Zeno', 'kiasma', 'Édouard']) {
      await factories.createExhibition({
        fairId,
        venueId: (await factories.createVenue({ name })).id,
      });
    }

    const exhibitors = (await getPin(hall))?.details?.exhibitors;

    expect(exhibitors?.map(({ name }) => name)).toEqual(['Édouard', 'kiasma', 'Zeno']);
  });

  test("lists an exhibitor's exhibitions by title", async () => {
    const { hall, fairId } = await createFairFixture();
    const { venueId } = await factories.createExhibition({
      fairId,
      title: 'Winter',
      endDate: '2027-02-12',
    });
    await factories.createExhibition({ venueId, fairId, title: 'Autumn' });

    expect((await getPin(hall))?.details?.exhibitions).toMatchObject([
      { title: 'Autumn' },
      { title: 'Winter' },
    ]);
  });
});
