import type { Database } from '../database/connection.js';
import { buildImageUrl, imageAspectRatio } from './image-columns.js';
import type { Wall } from './works.schemas.js';

/** Selects works in the shape of `workSchema`. */
export function selectWorks(database: Database) {
  return database
    .selectFrom('works')
    .leftJoin('images', 'images.name', 'works.imageName')
    .select([
      'works.id',
      'works.wallId',
      'works.artist',
      'works.title',
      'works.year',
      'works.medium',
      'works.displayType',
      'works.widthCm',
      'works.heightCm',
      'works.xCm',
      'works.yCm',
      buildImageUrl('images.name').as('imageUrl'),
      imageAspectRatio.as('imageAspectRatio'),
      'images.color as imageColor',
    ]);
}

export async function findWalls(database: Database, exhibitionId: string): Promise<Wall[]> {
  const [walls, works] = await Promise.all([
    database
      .selectFrom('walls')
      .selectAll()
      .where('exhibitionId', '=', exhibitionId)
      .orderBy('order')
      .orderBy('id')
      .execute(),
    selectWorks(database)
      .innerJoin('walls', 'walls.id', 'works.wallId')
      .where('walls.exhibitionId', '=', exhibitionId)
      .orderBy('works.xCm')
      .orderBy('works.createdAt')
      .orderBy('works.id')
      .execute(),
  ]);
  const worksByWallId = Map.groupBy(works, (work) => work.wallId);
  return walls.map((wall) => ({ ...wall, works: worksByWallId.get(wall.id) ?? [] }));
}
