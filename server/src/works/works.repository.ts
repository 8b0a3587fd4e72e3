import type { Database } from '../database/connection.js';
import { type Bind, prepareQuery } from '../database/prepared-query.js';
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

const findWallRows = prepareQuery((database, bind: Bind<{ exhibitionId: string }>) =>
  database
    .selectFrom('walls')
    .select(['id', 'exhibitionId', 'order', 'widthCm', 'heightCm'])
    .where('exhibitionId', '=', bind('exhibitionId'))
    .orderBy('order')
    .orderBy('id'),
);

const findWorkRows = prepareQuery((database, bind: Bind<{ exhibitionId: string }>) =>
  selectWorks(database)
    .innerJoin('walls', 'walls.id', 'works.wallId')
    .where('walls.exhibitionId', '=', bind('exhibitionId'))
    .orderBy('works.xCm')
    .orderBy('works.createdAt')
    .orderBy('works.id'),
);

export async function findWalls(database: Database, exhibitionId: string): Promise<Wall[]> {
  const [walls, works] = await Promise.all([
    findWallRows(database, { exhibitionId }),
    findWorkRows(database, { exhibitionId }),
  ]);
  const worksByWallId = Map.groupBy(works, (work) => work.wallId);
  return walls.map((wall) => ({ ...wall, works: worksByWallId.get(wall.id) ?? [] }));
}
