import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';
import { createWallFixture, wallSize } from './wall-fixture.js';

const app = await createTestApp();
const { database } = app;

test('numbers concurrently added walls without gaps or repeats', async () => {
  const { addWall, getWalls } = await createWallFixture(app);

  await Promise.all([addWall(), addWall(), addWall()]);

  expect((await getWalls()).map(({ order }) => order)).toEqual([0, 1, 2, 3]);
});

test('shifts the other walls when one moves', async () => {
  const { client, wallId, addWall, getWalls } = await createWallFixture(app);
  const [secondId, thirdId] = [await addWall(), await addWall()];

  await client.patch(`/walls/${thirdId}`, { order: 0 }).expect(200);

  expect((await getWalls()).map(({ id }) => id)).toEqual([thirdId, wallId, secondId]);
});

test('renumbers the remaining walls after a deletion', async () => {
  const { client, wallId, addWall, getWalls } = await createWallFixture(app);
  const id = await addWall();

  await client.delete(`/walls/${wallId}`).expect(204);

  expect(await getWalls()).toMatchObject([{ id, order: 0 }]);
});

test('creates one wall for concurrent requests with one id', async () => {
  const { addWall, getWalls } = await createWallFixture(app);
  const id = randomUUID();

  await Promise.all([addWall({ id }), addWall({ id })]);

  expect(await getWalls()).toHaveLength(2);
});

test('rejects wall 101 and names the limit', async () => {
  const { client, exhibitionId, wallsUrl } = await createWallFixture(app);
  const walls = Array(99).fill({ exhibitionId, order: 1, ...wallSize });
  await database.insertInto('walls').values(walls).execute();

  const { body } = await client.post(wallsUrl, wallSize).expect(422);

  expect(body.detail).toContain('101 exceeds the limit of 100');
});

test('keeps an even layout even when the wall is resized', async () => {
  const { client, wallId, addWork, getPositions } = await createWallFixture(app);
  await addWork();

  await client.patch(`/walls/${wallId}`, { widthCm: 300 });

  expect(await getPositions()).toEqual([[[100, 100]]]);
});

test('keeps a work that was positioned by hand when the wall is resized', async () => {
  const { client, wallId, addWork, getPositions } = await createWallFixture(app);
  await addWork({ xCm: 10, yCm: 20 });

  await client.patch(`/walls/${wallId}`, { widthCm: 300 }).expect(200);

  expect(await getPositions()).toEqual([[[10, 20]]]);
});

test('lays works out evenly in their order from left to right', async () => {
  const { client, wallId, addWork } = await createWallFixture(app);
  const rightId = await addWork({ xCm: 700, yCm: 10 });
  const leftId = await addWork({ xCm: 5, yCm: 190 });

  const { body } = await client.post(`/walls/${wallId}/layout`).expect(200);

  expect(body.works).toMatchObject([
    { id: leftId, xCm: 200, yCm: 100 },
    { id: rightId, xCm: 500, yCm: 100 },
  ]);
});
