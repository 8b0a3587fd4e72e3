import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';
import { createWallFixture, square } from './wall-fixture.js';

const app = await createTestApp();
const { factories, database } = app;

test('appends a new work on the right and keeps the layout even', async () => {
  const { addWork, getWalls } = await createWallFixture(app);

  const [firstId, secondId] = [await addWork(), await addWork()];

  expect((await getWalls())[0]?.works).toMatchObject([
    { id: firstId, xCm: 200 },
    { id: secondId, xCm: 500 },
  ]);
});

test('leaves a work that was positioned by hand where it is', async () => {
  const { addWork, getPositions } = await createWallFixture(app);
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
  const { client, addWork } = await createWallFixture(app);
  const id = await addWork({ widthCm: null });

  const { body } = await client.patch(`/works/${id}`, { widthCm: 200 });

  expect(body).toMatchObject({ xCm: 300, yCm: 100, missingDimensions: false });
});

test('resizes a work that was positioned by hand around its centre', async () => {
  const { client, addWork } = await createWallFixture(app);
  const id = await addWork({ xCm: 100, yCm: 50 });

  const { body } = await client.patch(`/works/${id}`, { widthCm: 50, heightCm: 60 });

  expect(body).toMatchObject({ xCm: 125, yCm: 70 });
});

test('a resized work keeps its index in an even layout', async () => {
  const { client, addWork, getWalls } = await createWallFixture(app);
  const [firstId, secondId] = [await addWork(), await addWork()];

  await client.patch(`/works/${firstId}`, { widthCm: 50 }).expect(200);

  expect((await getWalls())[0]?.works).toMatchObject([{ id: firstId }, { id: secondId }]);
});

test('keeps a work that was positioned by hand above the floor when it grows', async () => {
  const { client, addWork } = await createWallFixture(app);
  const id = await addWork({ xCm: 100, yCm: 10 });

  expect((await client.patch(`/works/${id}`, { heightCm: 200 })).body.yCm).toBe(0);
});

test('uses the centre line when a floor work becomes a wall work', async () => {
  const { client, addWork } = await createWallFixture(app);
  const id = await addWork({ displayType: 'floor', xCm: 10 });

  expect((await client.patch(`/works/${id}`, { displayType: 'wall' })).body.yCm).toBe(100);
});

test('keeps an exact position when only the caption changes', async () => {
  const { client, addWork } = await createWallFixture(app);
  const id = await addWork({ xCm: 12.34, yCm: -5 });

  const { body } = await client.patch(`/works/${id}`, { title: 'Renamed' });

  expect(body).toMatchObject({ title: 'Renamed', xCm: 12.34, yCm: -5 });
});

test('stands a floor work at yCm 0 whatever the request says', async () => {
  const { addWork, getPositions } = await createWallFixture(app);

  await addWork({ displayType: 'floor', xCm: 10, yCm: 90 });

  expect(await getPositions()).toEqual([[[10, 0]]]);
});

test('lays out both walls when a work moves between them', async () => {
  const { client, addWall, addWork, getPositions } = await createWallFixture(app);
  const wallId = await addWall({ widthCm: 300 });
  await addWork();

  await client.patch(`/works/${await addWork()}`, { wallId }).expect(200);

  expect(await getPositions()).toEqual([[[350, 100]], [[100, 100]]]);
});

test('closes the gap that a deleted work leaves in an even layout', async () => {
  const { client, addWork, getPositions } = await createWallFixture(app);
  await addWork();

  await client.delete(`/works/${await addWork()}`).expect(204);

  expect(await getPositions()).toEqual([[[350, 100]]]);
});

test('keeps a work that was positioned by hand when another is deleted', async () => {
  const { client, addWork, getPositions } = await createWallFixture(app);
  await addWork({ xCm: 10, yCm: 20 });

  await client.delete(`/works/${await addWork()}`).expect(204);

  expect(await getPositions()).toEqual([[[10, 20]]]);
});

test('creates one work for concurrent requests with one id', async () => {
  const { addWork, getPositions } = await createWallFixture(app);
  const id = randomUUID();

  await Promise.all([addWork({ id }), addWork({ id })]);

  expect(await getPositions()).toEqual([[[350, 100]]]);
});

test('attaches and removes an uploaded image', async () => {
  const { client, addWork } = await createWallFixture(app);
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
  const { client, wallId, getPositions } = await createWallFixture(app);

  const { body } = await client.post(`/walls/${wallId}/works`, { ...square, [parameter]: value });

  expect(body).toMatchObject({ status: 400, errors: [{ parameter }] });
  expect(await getPositions()).toEqual([[]]);
});

test('rejects work 1,001', async () => {
  const { client, wallId } = await createWallFixture(app);
  await database
    .insertInto('works')
    .values(Array(1000).fill({ wallId, ...square }))
    .execute();

  expect((await client.post(`/walls/${wallId}/works`, square)).body.code).toBe('too_many_works');
});
