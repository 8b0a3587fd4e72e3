import { Image } from 'expo-image';

import { prefetchExhibitionImages } from '@/hooks/exhibition/use-prefetch-exhibition-images';
import type { Schemas } from '@/libs/api/types';

import { buildExhibition } from '../../support/fixtures';

const works = ['/media/a', '/media/b', null, '/media/c', '/media/d'].map((imageUrl) => ({
  imageUrl,
}));
const exhibition = buildExhibition({
  coverImageUrl: '/media/a',
  walls: [{ works } as Schemas['Wall']],
});

afterEach(() => jest.restoreAllMocks());

it('stores each image once, in the width that screens fall back to offline', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

  await prefetchExhibitionImages('http://localhost', exhibition);

  expect(prefetch.mock.calls.flatMap(([uris]) => uris)).toEqual(
    ['a', 'b', 'c', 'd'].map((name) => `http://localhost/media/${name}?width=640`),
  );
});

it('starts no further batch after an abort', async () => {
  const controller = new AbortController();
  const prefetch = jest.spyOn(Image, 'prefetch').mockImplementation(async () => {
    controller.abort();
    return true;
  });

  await prefetchExhibitionImages('http://localhost', exhibition, controller.signal);

  expect(prefetch).toHaveBeenCalledTimes(1);
});
