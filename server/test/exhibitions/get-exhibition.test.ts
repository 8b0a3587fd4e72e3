import { afterEach, expect, test, vi } from 'vitest';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, database } = await createTestApp();

afterEach(() => vi.unstubAllEnvs());

async function getExhibition(id: string, headers = {}) {
  const response = await request.get(`/exhibitions/${id}`).set(headers).expect(200);
  return response.body;
}

test('returns walls in order and their works from left to right', async () => {
  const { id: exhibitionId } = await factories.createExhibition();
  await factories.createWall({ exhibitionId, order: 1 });
  const { id: wallId } = await factories.createWall({ exhibitionId, order: 0 });
  await factories.createWork({ wallId, title: 'Right', xCm: 400 });
  await factories.createWork({ wallId, title: 'Left', xCm: 50 });

  const { walls } = await getExhibition(exhibitionId);

  expect(walls).toMatchObject([
    { id: wallId, works: [{ title: 'Left' }, { title: 'Right' }] },
    { works: [] },
  ]);
});

test('takes artistNames and the cover from the works by default', async () => {
  const image = await factories.createImage();
  const { id: wallId, exhibitionId } = await factories.createWall();
  await factories.createWork({ wallId, artist: 'Ada', xCm: 0 });
  await factories.createWork({ wallId, artist: 'Ben', xCm: 200, imageName: image.name });
  await factories.createWork({ wallId, artist: 'Ada', xCm: 400 });

  expect(await getExhibition(exhibitionId)).toMatchObject({
    artistNames: 'Ada, Ben',
    coverImageUrl: `/media/${image.name}`,
    coverImageAspectRatio: 2,
    customArtistNames: null,
    customCoverImageUrl: null,
  });
});

test("prefers the editor's artistNames and cover", async () => {
  const [cover, image] = [await factories.createImage(), await factories.createImage()];
  const { id } = await factories.createExhibition({
    artistNames: 'Group',
    coverImageName: cover.name,
  });
  const wall = await factories.createWall({ exhibitionId: id });
  await factories.createWork({ wallId: wall.id, imageName: image.name });

  expect(await getExhibition(id)).toMatchObject({
    artistNames: 'Group',
    coverImageUrl: `/media/${cover.name}`,
  });
});

test("startsAt and endsAt follow the venue's offset on each date", async () => {
  const { id } = await factories.createExhibition({
    startDate: '2027-02-01',
    endDate: '2027-03-28',
  });

  expect(await getExhibition(id)).toMatchObject({
    startsAt: '2027-01-31T22:00:00.000Z',
    endsAt: '2027-03-28T21:00:00.000Z',
  });
});

test('returns endDate unchanged when the process runs in Asia/Tokyo', async () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  const { id } = await factories.createExhibition({ endDate: '2027-03-01' });

  expect((await getExhibition(id)).endDate).toBe('2027-03-01');
});

test('reports an ended exhibition as archived before the archiving job runs', async () => {
  const { id } = await factories.createExhibition({ endDate: '2027-02-09' });

  expect((await getExhibition(id)).status).toBe('archived');
});

test('reports an exhibition as published on its last day', async () => {
  const { id } = await factories.createExhibition({ endDate: '2027-02-10' });

  expect((await getExhibition(id)).status).toBe('published');
});

test("includes the fair's entrance", async () => {
  const hall = await factories.createVenue({ kind: 'fair', lat: 60.2, lng: 24.93 });
  const fair = await factories.createFair({ venueId: hall.id });
  const { id } = await factories.createExhibition({ fairId: fair.id });

  expect((await getExhibition(id)).fair).toMatchObject({ id: fair.id, lat: 60.2, lng: 24.93 });
});

test("returns a draft to its venue's editor", async () => {
  const { id, venueId } = await factories.createExhibition({ status: 'draft' });
  const editor = await factories.createEditor(venueId);

  expect((await getExhibition(id, editor.headers)).status).toBe('draft');
});

test("a draft is a 404 for a guest and for another venue's editor", async () => {
  const { id } = await factories.createExhibition({ status: 'draft' });
  const otherEditor = await factories.createEditor((await factories.createVenue()).id);

  expect((await request.get(`/exhibitions/${id}`)).status).toBe(404);
  expect((await request.get(`/exhibitions/${id}`).set(otherEditor.headers)).status).toBe(404);
});

test('a deleted exhibition is a 404', async () => {
  const { id } = await factories.createExhibition({ deletedAt: TEST_NOW });

  expect((await request.get(`/exhibitions/${id}`)).status).toBe(404);
});

test("includes the caller's visit and review and no one else's", async () => {
  const [reviewer, otherMember] = [await factories.createUser(), await factories.createUser()];
  const { exhibitionId, visitId } = await factories.createReview({
    userId: reviewer.id,
    thumb: 'down',
  });

  expect(await getExhibition(exhibitionId, reviewer.headers)).toMatchObject({
    visit: { id: visitId },
    review: { thumb: 'down' },
  });
  expect(await getExhibition(exhibitionId, otherMember.headers)).toMatchObject({
    visit: null,
    review: null,
  });
});

test("omits the caller's review of another exhibition", async () => {
  const user = await factories.createUser();
  await factories.createReview({ userId: user.id });
  const { id } = await factories.createExhibition();

  expect(await getExhibition(id, user.headers)).toMatchObject({ visit: null, review: null });
});

test('the default artistNames and cover follow changes to works and walls', async () => {
  const [firstImage, secondImage] = [await factories.createImage(), await factories.createImage()];
  const { id: firstWallId, exhibitionId } = await factories.createWall();
  const { id: secondWallId } = await factories.createWall({ exhibitionId, order: 1 });
  const work = await factories.createWork({
    wallId: firstWallId,
    artist: 'Ada',
    imageName: firstImage.name,
  });
  await factories.createWork({ wallId: secondWallId, artist: 'Ben', imageName: secondImage.name });
  async function getDefaults() {
    const { artistNames, coverImageUrl } = await getExhibition(exhibitionId);
    return [artistNames, coverImageUrl];
  }

  await database.updateTable('works').set({ artist: 'Cy' }).where('id', '=', work.id).execute();
  expect(await getDefaults()).toEqual(['Ben, Cy', `/media/${firstImage.name}`]);
  await database.updateTable('walls').set({ order: 2 }).where('id', '=', firstWallId).execute();
  expect(await getDefaults()).toEqual(['Ben, Cy', `/media/${secondImage.name}`]);
  await database.deleteFrom('walls').where('id', '=', secondWallId).execute();
  expect(await getDefaults()).toEqual(['Cy', `/media/${firstImage.name}`]);
  await database.deleteFrom('works').where('id', '=', work.id).execute();
  expect(await getDefaults()).toEqual(['', null]);
});
