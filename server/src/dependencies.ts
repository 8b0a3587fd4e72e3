import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import { connectDatabase, type Database } from './database/connection.js';
import { defaultRateLimits, type RateLimits } from './http/rate-limits.js';
import type { ListingIndex } from './listings/listing-index.js';
import { createListingReader } from './listings/listing-reader.js';
import { createLogger } from './logger.js';

export interface Dependencies {
  config: Config;
  database: Database;
  /** The pool behind `database`, for libraries that take a pg client. */
  pool: Pool;
  /** Returns this process's listing index, with every committed change. */
  readListings: () => Promise<ListingIndex>;
  logger: Logger;
  getNow: () => Date;
  rateLimits: RateLimits;
}

export type DependencyOverrides = Partial<Pick<Dependencies, 'logger' | 'getNow' | 'rateLimits'>>;

/** Opens no connection until the first query. */
export function createDependencies(
  config: Config,
  overrides: DependencyOverrides = {},
): Dependencies {
  const {
    logger = createLogger(config.logLevel),
    getNow = () => new Date(),
    rateLimits = defaultRateLimits,
  } = overrides;
  const { databaseUrl, queryTimeoutMs } = config;
  const connection = connectDatabase(databaseUrl, { logger, queryTimeoutMs });
  const readListings = createListingReader(connection.database);
  return { config, logger, getNow, rateLimits, readListings, ...connection };
}
