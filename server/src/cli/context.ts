import path from 'node:path';
import { type CommandConfig, loadCommandConfig } from '../config.js';
import { connectDatabase, type Database } from '../database/connection.js';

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
  } finally {
    await database.destroy();
  }
}

/** Resolves a FILE argument. npm runs scripts in the package and puts the caller's directory in INIT_CWD. */
export function resolveFileArgument(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', file);
}
