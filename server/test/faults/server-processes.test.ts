import { sql } from 'kysely';
import sharp from 'sharp';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { addCleanup } from '../support/cleanup.js';
import { createJpeg } from '../support/images.js';
import { spawnServer } from '../support/server-process.js';
import { createEmptyTestDatabase, createTestApp, type TestApp } from '../support/test-app.js';

const TIMEOUT_MS = 180_000;

async function startProcess(environment: Record<string, string>) {
  const server = await spawnServer(environment);
  addCleanup(() => server.stop('SIGKILL'));
  return { ...server, request: supertest(server.url) };
}

/** Returns a test app and a server process that shares its database and media directory. */
async function createAppWithProcess() {
  const app = await createTestApp();
  app.setNow(new Date());
  // With one city present the process skips loading the city table.
  await app.database
    .insertInto('cities')
    .values({
      geoId: 1,
      name: 'Helsinki',
      regionCode: '',
      countryCode: 'FI',
      lat: 60,
      lng: 25,
      population: 1,
    })
    .execute();
  const server = await startProcess({
    DATABASE_URL: app.config.databaseUrl,
    MEDIA_DIRECTORY: app.config.mediaDirectory,
  });
  return { app, server };
}

/** Writes from six clients until the server is killed in mid-traffic, and returns what it acknowledged. */
async function writeUntilKilled(
  { factories }: TestApp,
  server: Awaited<ReturnType<typeof startProcess>>,
) {
  const { lat, lng, id: venueId } = await factories.createVenue();
  const exhibition = await factories.createExhibition({
    venueId,
    startDate: '2000-01-01',
    endDate: '2999-01-01',
  });
  const jpeg = await createJpeg();
  const acknowledged = {
    visitUserIds: [] as string[],
    reviewUserIds: [] as string[],
    imageUrls: [] as string[],
  };
  let killing: Promise<unknown> | undefined;

  async function writeAsNewUser(): Promise<void> {
    const { id, headers } = await factories.createEditor(venueId);
    await server.request
      .post('/visits')
      .set(headers)
      .send({ exhibitionId: exhibition.id, lat, lng, accuracyM: 5 })
      .expect(201);
    acknowledged.visitUserIds.push(id);
    await server.request
      .put(`/exhibitions/${exhibition.id}/review`)
      .set(headers)
      .send({ thumb: 'up', text: '' })
      .expect(200);
    acknowledged.reviewUserIds.push(id);
    const upload = await server.request
      .post('/media')
      .set(headers)
      .attach('file', jpeg, 'work.jpg')
      .expect(201);
    acknowledged.imageUrls.push(upload.body.imageUrl);
    if (acknowledged.imageUrls.length >= 15) killing ??= server.stop('SIGKILL');
  }

  async function runClient(): Promise<void> {
    while (!killing) {
      await writeAsNewUser().catch((error: unknown) => {
        if (!killing) throw error;
      });
    }
  }
  await Promise.all(Array.from({ length: 6 }, runClient));
  await killing;
  return acknowledged;
}

test(
  'a killed server loses no acknowledged write and leaves nothing half-written',
  { timeout: TIMEOUT_MS },
  async () => {
    const { app, server } = await createAppWithProcess();
    const { database, request } = app;

    const { visitUserIds, reviewUserIds, imageUrls } = await writeUntilKilled(app, server);

    // One statement reads one snapshot, even if a last commit of the killed process is still landing.
    const {
      rows: [stored],
    } = await sql<{ visitUserIds: string[]; reviewUserIds: string[]; thumbsUp: number }>`
    select array(select user_id from visits) as visit_user_ids,
      array(select user_id from reviews) as review_user_ids, thumbs_up from exhibitions`.execute(
      database,
    );
    expect(stored).toEqual({
      visitUserIds: expect.arrayContaining(visitUserIds),
      reviewUserIds: expect.arrayContaining(reviewUserIds),
      thumbsUp: stored?.reviewUserIds.length,
    });
    for (const imageUrl of imageUrls) await request.get(imageUrl).expect(200);
    for (const { name } of await database.selectFrom('images').select('name').execute()) {
      const response = await request.get(`/media/${name}`);
      if (response.status !== 404)
        expect(await sharp(response.body).raw().toBuffer()).toHaveLength(800 * 600 * 3);
    }
  },
);

test(
  'SIGTERM lets a request in progress finish, then exits with code 0',
  { timeout: TIMEOUT_MS },
  async () => {
    const { app, server } = await createAppWithProcess();
    const polling = { timeout: 60_000 };
    const waitingQueries = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%from "fairs"%'`;

    const { response, exitCode } = await app.database.transaction().execute(async (transaction) => {
      await sql`lock table fairs`.execute(transaction);
      const response = Promise.resolve(server.request.get('/fairs'));
      await expect
        .poll(async () => (await waitingQueries.execute(app.database)).rows, polling)
        .toHaveLength(1);
      const exitCode = server.stop('SIGTERM');
      await expect
        .poll(
          () =>
            server.request.get('/health').then(
              () => true,
              () => false,
            ),
          polling,
        )
        .toBe(false);
      return { response, exitCode };
    });

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  },
);

test(
  'two processes that start together on an empty database both serve it',
  { timeout: TIMEOUT_MS },
  async () => {
    const environment = {
      DATABASE_URL: await createEmptyTestDatabase(),
    };

    const servers = await Promise.all([startProcess(environment), startProcess(environment)]);

    for (const { request } of servers) {
      const { body } = await request.get('/cities?q=Helsinki');
      expect(body.cities.filter(({ name }: { name: string }) => name === 'Helsinki')).toHaveLength(
        1,
      );
    }
  },
);
