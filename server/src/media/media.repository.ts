import type { Insertable } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables/index.js';

export async function insertImage(database: Database, image: Insertable<Tables['images']>) {
  await database.insertInto('images').values(image).execute();
}

/** Returns whether the image exists, and keeps it from being deleted until the transaction ends. */
export async function lockImage(database: Database, name: string): Promise<boolean> {
  const image = await database
    .selectFrom('images')
    .select('name')
    .where('name', '=', name)
    .forKeyShare()
    .executeTakeFirst();
  return image !== undefined;
}

/** Skips locked rows, which another process is deleting or an editor is about to refer to. */
export async function deleteUnreferencedImages(
  database: Database,
  createdBefore: Date,
): Promise<string[]> {
  const unreferencedNames = database
    .selectFrom('images')
    .select('name')
    .where('createdAt', '<', createdBefore)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('works').whereRef('imageName', '=', 'images.name'))),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('exhibitions').whereRef('coverImageName', '=', 'images.name'))),
    )
    .forUpdate()
    .skipLocked();
  const rows = await database
    .deleteFrom('images')
    .where('name', 'in', unreferencedNames)
    .returning('name')
    .execute();
  return rows.map(({ name }) => name);
}
