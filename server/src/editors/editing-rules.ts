import type { Database } from '../database/connection.js';
import { findFair } from '../fairs/fairs.repository.js';
import { createValidationError } from '../http/problem.js';
import { lockImage } from '../media/media.repository.js';

export function assertDateOrder({ startDate, endDate }: { startDate: string; endDate: string }) {
  if (startDate <= endDate) return;
  const message = `endDate ${endDate} is before startDate ${startDate}`;
  throw createValidationError({ parameter: 'endDate', message });
}

export async function getReferencedFair(database: Database, parameter: string, id: string) {
  // The lock makes a concurrent deletion of the fair wait and then find the new reference.
  await database.selectFrom('fairs').where('id', '=', id).forKeyShare().execute();
  const fair = await findFair(database, id);
  if (fair) return fair;
  throw createValidationError({ parameter, message: `${parameter} ${id} is not a fair` });
}

/** Returns the name in the URL of an uploaded image. Null and undefined pass through. */
export async function resolveImageName(
  database: Database,
  parameter: string,
  imageUrl: string | null | undefined,
): Promise<string | null | undefined> {
  if (imageUrl === null || imageUrl === undefined) return imageUrl;
  const name = /^\/media\/(.+)$/.exec(imageUrl)?.[1];
  if (name && (await lockImage(database, name))) return name;
  const message = `${parameter} ${JSON.stringify(imageUrl)} is not an image from POST /media`;
  throw createValidationError({ parameter, message });
}
