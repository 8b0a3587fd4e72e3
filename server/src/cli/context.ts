import path from 'node:path';
import pg from 'pg';
import { type CommandConfig, loadCommandConfig } from '../config.js';
import { connectDatabase, type Database } from '../database/connection.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

interface CommandContext {
  config: CommandConfig;
  database: Database;
}

/** Runs a command's action with the configured database, and closes the connection afterwards. */
export async function runWithContext(
  action: (context: CommandContext) => Promise<void>,
): Promise<void> {
  const config = loadCommandConfig(process.env);
  const { database } = connectDatabase(config.databaseUrl);
  try {
    await action({ config, database });
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE))
      throw error;
    throw new Error(
      `The database is not migrated (${error.message}). Run the migrate command first.`,
      { cause: error },
    );
  } finally {
    await database.destroy();
  }
}

/** Resolves a FILE argument. npm runs scripts in the package and puts the caller's directory in INIT_CWD. */
export function resolveFileArgument(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', file);
}
