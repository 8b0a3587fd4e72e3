import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { SessionUser } from '../sessions/sessions.repository.js';

/** One editor's request. `database` is an open transaction. */
export interface EditingContext {
  database: Database;
  user: SessionUser;
  now: Date;
}

/** Runs `edit` in a transaction, so that it is saved completely or not at all. */
export function runEdit<Result>(
  { database, getNow }: Dependencies,
  user: SessionUser,
  edit: (context: EditingContext) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .execute((transaction) => edit({ database: transaction, user, now: getNow() }));
}
