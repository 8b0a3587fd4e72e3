import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { createNotFoundError } from '../http/problem.js';
import type { User } from './users.schemas.js';

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .select([
      'id',
      'email',
      'unitsPref',
      'createdAt',
      sql<boolean>`exists(select from mfa_phones where user_id = users.id)`.as('mfaEnabled'),
      sql<string[]>`array(
        select venue_id from venue_editors join venues on venues.id = venue_id
        where user_id = users.id and venues.deleted_at is null order by venue_id
      )`.as('editorVenueIds'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}

/** `email` must be in the form that `emailSchema` yields. */
export async function findUserId(database: Database, email: string): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.id;
}

/** Returns the id of the user with `email`, whom it creates if there is none. */
export async function upsertUser(database: Database, email: string): Promise<string> {
  const user = await database
    .insertInto('users')
    .values({ email })
    // DO NOTHING would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function updateUser(
  database: Database,
  userId: string,
  values: Pick<User, 'unitsPref'>,
): Promise<void> {
  await database.updateTable('users').set(values).where('id', '=', userId).execute();
}

/**
 * Foreign keys remove the user's sessions, phone number, editor rights, visits and reviews, and
 * the reviews' trigger corrects the thumb counts.
 */
export async function deleteUser(
  database: Database,
  user: Pick<User, 'id' | 'email'>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('signInLinks').where('email', '=', user.email).execute();
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
  });
}
