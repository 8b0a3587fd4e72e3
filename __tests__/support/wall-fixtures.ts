import type { Schemas } from '@/libs/api/types';

import { EXHIBITION_ID } from './fixtures';

/** A 100 × 100 cm work with an image. Its id is its title. */
export function buildWallWork(overrides: Partial<Schemas['Work']> = {}): Schemas['Work'] {
  const title = overrides.title ?? 'Square';
  return {
    id: title,
    wallId: 'wall',
    artist: 'Aino Virta',
    title,
    year: 2025,
    medium: 'Oil on canvas',
    displayType: 'wall',
    widthCm: 100,
    heightCm: 100,
    imageUrl: '/media/work.jpg',
    imageAspectRatio: 1,
    imageColor: '#aa5533',
    xCm: 80,
    yCm: 100,
    ...overrides,
  };
}

export function buildWallWithWorks(
  works: Schemas['Work'][],
  overrides: Partial<Schemas['Wall']> = {},
): Schemas['Wall'] {
  return {
    id: 'wall',
    exhibitionId: EXHIBITION_ID,
    order: 0,
    widthCm: 1000,
    heightCm: 300,
    works,
    ...overrides,
  };
}
