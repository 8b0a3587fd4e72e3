import { type Insertable, sql, type Updateable } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables/index.js';

export async function hasRow(database: Database, table: 'walls' | 'works', id: string) {
  const row = await database.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst();
  return row !== undefined;
}

export function findWallRows(database: Database, exhibitionId: string) {
  return database
    .selectFrom('walls')
    .selectAll()
    .where('exhibitionId', '=', exhibitionId)
    .orderBy('order')
    .orderBy('id')
    .execute();
}

export function countWallsAndWorks(database: Database, exhibitionId: string) {
  return database
    .selectFrom('walls')
    .leftJoin('works', 'works.wallId', 'walls.id')
    .select(({ fn }) => [
      fn.count<number>('walls.id').distinct().as('wallCount'),
      fn.count<number>('works.id').as('workCount'),
    ])
    .where('exhibitionId', '=', exhibitionId)
    .executeTakeFirstOrThrow();
}

export async function insertWalls(database: Database, walls: Insertable<Tables['walls']>[]) {
  await database.insertInto('walls').values(walls).execute();
}

export async function updateWallSize(
  database: Database,
  { id, widthCm, heightCm }: { id: string; widthCm: number; heightCm: number },
): Promise<void> {
  await database.updateTable('walls').set({ widthCm, heightCm }).where('id', '=', id).execute();
}

/** Sets each wall's `order` to its index in `wallIds`. */
export async function saveWallOrder(database: Database, wallIds: string[]): Promise<void> {
  await database
    .updateTable('walls')
    .set({ order: sql`array_position(${wallIds}::uuid[], id) - 1` })
    .where('id', '=', sql<string>`any(${wallIds}::uuid[])`)
    .execute();
}

export async function deleteRow(database: Database, table: 'walls' | 'works', id: string) {
  await database.deleteFrom(table).where('id', '=', id).execute();
}

/** Returns a wall's works from left to right. */
export function findWorkRows(database: Database, wallId: string) {
  return database
    .selectFrom('works')
    .select(['id', 'displayType', 'widthCm', 'heightCm', 'xCm', 'yCm'])
    .where('wallId', '=', wallId)
    .orderBy('xCm')
    .orderBy('createdAt')
    .execute();
}

export async function insertWorks(database: Database, works: Insertable<Tables['works']>[]) {
  await database.insertInto('works').values(works).execute();
}

export async function updateWorkRow(
  database: Database,
  id: string,
  changes: Updateable<Tables['works']>,
): Promise<void> {
  await database.updateTable('works').set(changes).where('id', '=', id).execute();
}

export async function savePositions(
  database: Database,
  works: { id: string; xCm: number; yCm: number }[],
): Promise<void> {
  await sql`
    update works set x_cm = positions."xCm", y_cm = positions."yCm"
    from json_to_recordset(${JSON.stringify(works)}) as positions (id uuid, "xCm" float8, "yCm" float8)
    where works.id = positions.id`.execute(database);
}
