import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { removeUnreferencedImages } from '../../src/media/media.service.js';
import { createTestApp } from '../support/test-app.js';

const MEGABYTE = 1024 * 1024;

async function createUploadFixture(options?: Parameters<typeof createTestApp>[0]) {
  const app = await createTestApp(options);
  const editor = await app.factories.createEditor((await app.factories.createVenue()).id);
  const upload = (file: Buffer, filename = 'work.jpg') =>
    app.request.post('/media').set(editor.headers).attach('file', file, filename);
  return { ...app, editor, upload };
}

function createCanvas(width = 400, height = 200, background = '#2858a8') {
  return sharp({ create: { width, height, channels: 4, background } });
}

const { request, editor, upload } = await createUploadFixture();
const jpeg = await createCanvas().jpeg().toBuffer();

async function fetchMetadata(url: string) {
  return sharp((await request.get(url).expect(200)).body).metadata();
}

describe('POST /media', () => {
  test('answers with the path, aspect ratio and dominant colour', async () => {
    const { body } = await upload(jpeg).expect(201);

    expect(body).toEqual({
      imageUrl: expect.stringMatching(/^\/media\/[0-9a-f-]{36}\.jpg$/),
      imageAspectRatio: 2,
      imageColor: '#2858a8',
    });
  });

  test('stores a JPEG with EXIF orientation 6 and GPS tags upright and without metadata', async () => {
    const photograph = await createCanvas()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 10/1 0/1' } })
      .jpeg()
      .toBuffer();

    const metadata = await fetchMetadata((await upload(photograph)).body.imageUrl);

    expect(metadata).toMatchObject({ width: 200, height: 400 });
    expect([metadata.exif, metadata.orientation, metadata.xmp].filter(Boolean)).toEqual([]);
  });

  test('keeps the transparency of a PNG at every width', async () => {
    const { body } = await upload(await createCanvas(400, 200, '#00000000').png().toBuffer());

    expect(await fetchMetadata(`${body.imageUrl}?width=160`)).toMatchObject({
      format: 'png',
      hasAlpha: true,
    });
  });

  test.each([
    ['a greyscale JPEG', createCanvas().toColourspace('b-w').jpeg()],
    ['a CMYK JPEG', createCanvas().toColourspace('cmyk').jpeg()],
    ['a 16-bit PNG', createCanvas().toColourspace('rgb16').png()],
  ])('converts %s to an sRGB JPEG', async (_name, image) => {
    const { body } = await upload(await image.toBuffer()).expect(201);

    expect(await fetchMetadata(body.imageUrl)).toMatchObject({ format: 'jpeg', space: 'srgb' });
  });

  test('stores an image with its longer side at most 4,096 pixels', async () => {
    const { body } = await upload(await createCanvas(8192, 100).jpeg().toBuffer());

    expect(await fetchMetadata(body.imageUrl)).toMatchObject({ width: 4096, height: 50 });
  });

  test('accepts a file of exactly 15 MB', async () => {
    const response = await upload(Buffer.concat([jpeg], 15 * MEGABYTE));

    expect(response.status).toBe(201);
  });

  test('rejects a file above 15 MB with 413', async () => {
    const { body } = await upload(Buffer.concat([jpeg], 15 * MEGABYTE + 1));

    expect(body).toMatchObject({ status: 413, code: 'file_too_large' });
  });

  test.for([
    ['above 100 megapixels for its size', 10_001, 'image_too_many_pixels'],
    ['of exactly 100 megapixels only for its missing data', 10_000, 'image_unreadable'],
  ] as const)('rejects a JPEG header %s', async ([, height, code]) => {
    const frameHeaderIndex = jpeg.indexOf(Buffer.from('ffc0', 'hex'));
    const truncated = Buffer.from(jpeg.subarray(0, -10));
    truncated.writeUInt16BE(height, frameHeaderIndex + 5);
    truncated.writeUInt16BE(10_000, frameHeaderIndex + 7);

    expect((await upload(truncated)).body.code).toBe(code);
  });

  test.each([
    [
      'a well-formed SVG named .jpg',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'),
    ],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2)],
  ])('rejects %s with 415', async (_name, file) => {
    expect((await upload(file)).status).toBe(415);
  });

  test('rejects a form without the field file', async () => {
    const { body } = await request
      .post('/media')
      .set(editor.headers)
      .attach('image', jpeg, 'a.jpg');

    expect(body).toMatchObject({ status: 400, errors: [{ parameter: 'file' }] });
  });

  test('counts the uploads of each editor separately', async () => {
    const limited = await createUploadFixture({
      rateLimits: { uploads: { points: 1, duration: 86_400 } },
    });
    const { headers } = await limited.factories.createEditor(
      (await limited.factories.createVenue()).id,
    );
    await limited.upload(jpeg).expect(201);

    const response = await limited.request
      .post('/media')
      .set(headers)
      .attach('file', jpeg, 'a.jpg');

    expect(response.status).toBe(201);
  });

  test('rejects uploads beyond the daily limit with 429', async () => {
    const limited = await createUploadFixture({
      rateLimits: { uploads: { points: 1, duration: 86_400 } },
    });
    await limited.upload(jpeg).expect(201);

    expect((await limited.upload(jpeg)).status).toBe(429);
  });
});

describe('GET /media/:name', () => {
  test('scales to the requested width for concurrent requests', async () => {
    const url = `${(await upload(jpeg)).body.imageUrl}?width=320`;

    const results = await Promise.all([fetchMetadata(url), fetchMetadata(url)]);

    expect(results).toMatchObject(Array(2).fill({ width: 320, height: 160 }));
  });

  test('never enlarges an image', async () => {
    const { body } = await upload(jpeg);

    expect(await fetchMetadata(`${body.imageUrl}?width=2560`)).toMatchObject({ width: 400 });
  });

  test('lets clients cache an image as immutable', async () => {
    const { headers } = await request.get((await upload(jpeg)).body.imageUrl);

    expect(headers['content-type']).toBe('image/jpeg');
    expect(headers['cache-control']).toContain('immutable');
  });

  test.each([
    ['/media/unknown.jpg', 404],
    ['/media/unknown.jpg?width=160', 404],
    ['/media/unknown.jpg?width=161', 400],
    ['/media/160%2Funknown.jpg', 400],
  ])('answers %s with %i', async (url, expectedStatus) => {
    expect((await request.get(url)).status).toBe(expectedStatus);
  });
});

describe('removeUnreferencedImages', () => {
  test('removes an unreferenced image and its copies after a day, from two processes', async () => {
    const app = await createUploadFixture();
    await app.request.get(`${(await app.upload(jpeg)).body.imageUrl}?width=160`).expect(200);
    app.setNow('2027-02-11T12:00:01Z');

    await Promise.all([removeUnreferencedImages(app), removeUnreferencedImages(app)]);

    expect(await readdir(app.config.mediaDirectory, { recursive: true })).toEqual(['160']);
    expect(await app.database.selectFrom('images').selectAll().execute()).toEqual([]);
  });

  test('keeps recent uploads and the images of works and covers', async () => {
    const app = await createUploadFixture();
    const createdAt = new Date('2027-01-01');
    await app.upload(jpeg);
    const { name: imageName } = await app.factories.createImage({ createdAt });
    const { name: coverImageName } = await app.factories.createImage({ createdAt });
    await app.factories.createWork({ imageName });
    await app.factories.createExhibition({ coverImageName });
    app.setNow('2027-02-11T11:59:00Z');

    await removeUnreferencedImages(app);

    expect(await app.database.selectFrom('images').selectAll().execute()).toHaveLength(3);
  });
});
