import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createJpeg } from '../support/images.js';
import {
  createEmptyTestDatabase,
  createTemporaryDirectory,
  createTestApp,
} from '../support/test-app.js';

// `npm run check:restore` runs this apart from the tests because it needs pg_dump and pg_restore.
test('a database dump and a copy of the media directory restore to a working server', async () => {
  const original = await createTestApp();
  const { id: exhibitionId, venueId } = await original.factories.createExhibition();
  const { id: userId, headers } = await original.factories.createEditor(venueId);
  await original.factories.createReview({ exhibitionId, userId });
  const upload = await original.request
    .post('/media')
    .set(headers)
    .attach('file', await createJpeg(), 'work.jpg');

  const dumpFile = path.join(await createTemporaryDirectory(), 'vernimap.dump');
  const mediaDirectory = await createTemporaryDirectory();
  const databaseUrl = await createEmptyTestDatabase();
  execFileSync('pg_dump', ['--format=custom', '--file', dumpFile, original.config.databaseUrl]);
  await cp(original.config.mediaDirectory, mediaDirectory, { recursive: true });
  execFileSync('pg_restore', ['--no-owner', '--dbname', databaseUrl, dumpFile]);
  const restored = await createTestApp({ config: { databaseUrl, mediaDirectory } });

  expect(await migrateDatabase(restored.database)).toEqual([]);
  const exhibition = await restored.request.get(`/exhibitions/${exhibitionId}`).set(headers);
  expect(exhibition.body).toMatchObject({ thumbsUp: 1, review: { thumb: 'up' } });
  expect((await restored.request.get(`${upload.body.imageUrl}?width=320`)).status).toBe(200);
});
