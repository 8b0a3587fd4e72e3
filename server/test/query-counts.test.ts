import { expect, test } from 'vitest';
import { createTestApp } from './support/test-app.js';

const { request, factories, pool } = await createTestApp();

/** Outside a transaction, each query takes one connection from the pool. */
async function countQueries(path: string): Promise<number> {
  let queryCount = 0;
  const countQuery = () => queryCount++;
  pool.on('acquire', countQuery);
  await request.get(path).expect(200);
  pool.off('acquire', countQuery);
  return queryCount;
}

async function createFairWithParticipant(): Promise<void> {
  await factories.createExhibition({ fairId: (await factories.createFair()).id });
}

test("a viewport's query count does not grow with its venues and fairs", async () => {
  const path = '/venues?bbox=24,60,25,61';
  await createFairWithParticipant();
  const queryCount = await countQueries(path);

  await Promise.all(Array.from({ length: 5 }, createFairWithParticipant));

  expect(await countQueries(path)).toBe(queryCount);
});

test("an exhibition's query count does not grow with its walls and works", async () => {
  const { exhibitionId } = await factories.createWall();
  const queryCount = await countQueries(`/exhibitions/${exhibitionId}`);

  for (const order of [1, 2, 3]) {
    await factories.createWork({
      wallId: (await factories.createWall({ exhibitionId, order })).id,
    });
  }

  expect(await countQueries(`/exhibitions/${exhibitionId}`)).toBe(queryCount);
});
