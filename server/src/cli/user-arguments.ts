import type { Database } from '../database/connection.js';
import { findUserId } from '../users/users.repository.js';
import { emailSchema } from '../users/users.schemas.js';

/** Returns the stored form of an EMAIL argument. */
export function parseEmailArgument(argument: string): string {
  const email = emailSchema.safeParse(argument).data;
  if (!email) throw new Error(`EMAIL ${JSON.stringify(argument)} is not an e-mail address`);
  return email;
}

export async function getUserByEmailArgument(database: Database, argument: string) {
  const email = parseEmailArgument(argument);
  const id = await findUserId(database, email);
  if (!id) throw new Error(`EMAIL ${JSON.stringify(argument)} is not the address of a user`);
  return { id, email };
}
