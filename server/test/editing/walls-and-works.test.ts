import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Wall } from '../../src/works/works.schemas.js';
import { createTestApp } from '../support/test-app.js';
import { createEditorClient } from './editor-client.js';

const app = await createTestApp();
const { factories, database } = app;

const wallSize = { widthCm: 800, heightCm: 300 };
const square = { title: 'Square', widthCm: 100, heightCm: 100 };

async function createWallFixture() {
  const client = await createEditorClient(app);
  const { id: exhibitionId } = await factories.createExhibition({ venueId: client.venue.id });
  const wallsUrl = `/exhibitions/${exhibitionId}/walls`;
  const addWall = async (values = {}): Promise<string> =>
    (await client.post(wallsUrl, { ...wallSize, ...values }).expect(201)).body.id;
  const wallId = await addWall();
  const addWork = async (values = {}): Promise<string> =>
    (await client.post(`/walls/${wallId}/works`, { ...square, ...values }).expect(201)).body.id;
  const getWalls = async (): Promise<Wall[]> =>
    (await client.get(`/editor/exhibitions/${exhibitionId}`)).body.walls;
  const getPositions = async () =>
    (await getWalls()).map(({ works }) => works.map(({ xCm, yCm }) => [xCm, yCm]));
  return { client, exhibitionId, wallId, wallsUrl, addWall, addWork, getWalls, getPositions };
}

describe('walls', () => {
  test('numbers concurrently added walls without gaps or repeats', async () => {
    const { addWall, getWalls } = await createWallFixture();

    await Promise.all([addWall(), addWall(), addWall()]);

    expect((await getWalls()).map(({ order }) => order)).toEqual([0, 1, 2, 3]);
  });

  test('shifts the other walls when one moves', async () => {
    const { client, wallId, addWall, getWalls } = await createWallFixture();
    const [secondId, thirdId] = [await addWall(), await addWall()];

    await client.patch(`/walls/${thirdId}`, { order: 0 }).expect(200);

    expect((await getWalls()).map(({ id }) => id)).toEqual([thirdId, wallId, secondId]);
  });

  test('renumbers the remaining walls after a deletion', async () => {
    const { client, wallId, addWall, getWalls } = await createWallFixture();
    const id = await addWall();

    await client.delete(`/walls/${wallId}`).expect(204);

    expect(await getWalls()).toMatchObject([{ id, order: 0 }]);
  });

  test('creates one wall for concurrent requests with one id', async () => {
    const { addWall, getWalls } = await createWallFixture();
    const id = randomUUID();

    await Promise.all([addWall({ id }), addWall({ id })]);

    expect(await getWalls()).toHaveLength(2);
  });

  test('rejects wall 101 and names the limit', async () => {
    const { client, exhibitionId, wallsUrl } = await createWallFixture();
    const walls = Array(99).fill({ exhibitionId, order: 1, ...wallSize });
    await database.insertInto('walls').values(walls).execute();

    const { body } = await client.post(wallsUrl, wallSize).expect(422);

    expect(body.detail).toContain('101 exceeds the limit of 100');
  });

  test('keeps an even layout even when the wall is resized', async () => {
    const { client, wallId, addWork, getPositions } = await createWallFixture();
    await addWork();

    await client.patch(`/walls/${wallId}`, { widthCm: 300 });

    expect(await getPositions()).toEqual([[[100, 100]]]);
  });

  test('lays works out evenly in their order from left to right', async () => {
    const { client, wallId, addWork } = await createWallFixture();
    const rightId = await addWork({ xCm: 700, yCm: 10 });
    const leftId = await addWork({ xCm: 5, yCm: 190 });

    const { body } = await client.post(`/walls/${wallId}/layout`).expect(200);

    expect(body.works).toMatchObject([
      { id: leftId, xCm: 200, yCm: 100 },
      { id: rightId, xCm: 500, yCm: 100 },
    ]);
  });
});

describe('works', () => {
  test('appends a new work on the right and keeps the layout even', async () => {
    const { addWork, getWalls } = await createWallFixture();

    const [firstId, secondId] = [await addWork(), await addWork()];

    expect((await getWalls())[0]?.works).toMatchObject([
      { id: firstId, xCm: 200 },
      { id: secondId, xCm: 500 },
    ]);
  });

  test('leaves a work that was positioned by hand where it is', async () => {
    const { addWork, getPositions } = await createWallFixture();
    await addWork({ xCm: 0, yCm: 20 });

    await addWork();

    expect(await getPositions()).toEqual([
      [
        [0, 20],
        [400, 100],
      ],
    ]);
  });

  test('positions a work once it has dimensions', async () => {
    const { client, addWork } = await createWallFixture();
    const id = await addWork({ widthCm: null });

    const { body } = await client.patch(`/works/${id}`, { widthCm: 200 });

    expect(body).toMatchObject({ xCm: 300, yCm: 100, missingDimensions: false });
  });

  test('resizes a work that was positioned by hand around its centre', async () => {
    const { client, addWork } = await createWallFixture();
    const id = await addWork({ xCm: 100, yCm: 50 });

    const { body } = await client.patch(`/works/${id}`, { widthCm: 50, heightCm: 60 });

    expect(body).toMatchObject({ xCm: 125, yCm: 70 });
  });

  test('keeps an exact position when only the caption changes', async () => {
    const { client, addWork } = await createWallFixture();
    const id = await addWork({ xCm: 12.34, yCm: -5 });

    const { body } = await client.patch(`/works/${id}`, { title: 'Renamed' });

    expect(body).toMatchObject({ title: 'Renamed', xCm: 12.34, yCm: -5 });
  });

  test('stands a floor work at yCm 0 whatever the request says', async () => {
    const { addWork, getPositions } = await createWallFixture();

    await addWork({ displayType: 'floor', xCm: 10, yCm: 90 });

    expect(await getPositions()).toEqual([[[10, 0]]]);
  });

  test('lays out both walls when a work moves between them', async () => {
    const { client, addWall, addWork, getPositions } = await createWallFixture();
    const wallId = await addWall({ widthCm: 300 });
    await addWork();

    await client.patch(`/works/${await addWork()}`, { wallId }).expect(200);

    expect(await getPositions()).toEqual([[[350, 100]], [[100, 100]]]);
  });

  test('closes the gap that a deleted work leaves in an even layout', async () => {
    const { client, addWork, getPositions } = await createWallFixture();
    await addWork();

    await client.delete(`/works/${await addWork()}`).expect(204);

    expect(await getPositions()).toEqual([[[350, 100]]]);
  });

  test('creates one work for concurrent requests with one id', async () => {
    const { addWork, getPositions } = await createWallFixture();
    const id = randomUUID();

    await Promise.all([addWork({ id }), addWork({ id })]);

    expect(await getPositions()).toEqual([[[350, 100]]]);
  });

  test('attaches and removes an uploaded image', async () => {
    const { client, addWork } = await createWallFixture();
    const imageUrl = `/media/${(await factories.createImage()).name}`;
    const id = await addWork({ imageUrl });
    expect((await client.get(`/editor/works/${id}`)).body.imageUrl).toBe(imageUrl);

    const { body } = await client.patch(`/works/${id}`, { imageUrl: null });

    expect(body).toMatchObject({ imageUrl: null, missingImage: true });
  });

  test.each([
    ['widthCm', 0.09],
    ['heightCm', 10_001],
    ['imageUrl', 'https://example.test/work.jpg'],
  ])('rejects an invalid %s and saves nothing', async (parameter, value) => {
    const { client, wallId, getPositions } = await createWallFixture();

    const { body } = await client.post(`/walls/${wallId}/works`, { ...square, [parameter]: value });

    expect(body).toMatchObject({ status: 400, errors: [{ parameter }] });
    expect(await getPositions()).toEqual([[]]);
  });

  test('rejects work 1,001', async () => {
    const { client, wallId } = await createWallFixture();
    await database
      .insertInto('works')
      .values(Array(1000).fill({ wallId, ...square }))
      .execute();

    expect((await client.post(`/walls/${wallId}/works`, square)).body.code).toBe('too_many_works');
  });
});
