import type { Database } from '../database/connection.js';
import { HttpError } from '../http/problem.js';

/** Runs `write` in a transaction during which the user's account cannot be deleted. */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forKeyShare()
      .executeTakeFirst();
    if (!user) throw new HttpError(401, 'unauthenticated', `user ${userId} has been deleted`);
    return write(transaction);
  });
}
