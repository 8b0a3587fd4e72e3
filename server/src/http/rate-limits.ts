import type { Request } from 'express';
import type { Pool } from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { HttpError } from './problem.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

interface RateLimit {
  /** Uses allowed in one window. */
  points: number;
  /** Length of the window in seconds. */
  duration: number;
}

export const defaultRateLimits = {
  // All visitors on a fair's Wi-Fi share one IP address.
  requests: { points: 6000, duration: MINUTE },
  routes: { points: 600, duration: MINUTE },
  itineraries: { points: 20, duration: MINUTE },
  uploads: { points: 500, duration: DAY },
  linksPerEmail: { points: 5, duration: HOUR },
  linksPerIp: { points: 300, duration: HOUR },
  smsPerUser: { points: 5, duration: HOUR },
  smsPerNumber: { points: 5, duration: HOUR },
  smsPerIp: { points: 30, duration: HOUR },
  codeFailures: { points: 20, duration: DAY },
} satisfies Record<string, RateLimit>;

export type RateLimits = typeof defaultRateLimits;

/** Counts in this process. */
export function createMemoryRateLimiter(name: string, limit: RateLimit): RateLimiterAbstract {
  return new RateLimiterMemory({ ...limit, keyPrefix: name });
}

/** Counts in PostgreSQL, across processes. Keys are stored as given, so hash personal data. */
export function createSharedRateLimiter(
  pool: Pool,
  name: string,
  limit: RateLimit,
): RateLimiterAbstract {
  return new RateLimiterPostgres({
    ...limit,
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
}

/** Counts one use by `key`, and throws a 429 that names the limit once it is exceeded. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new HttpError(
      429,
      'rate_limited',
      `${limiter.keyPrefix} count ${rejection.consumedPoints} exceeds the limit of ${limiter.points} in ${limiter.duration} seconds`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
}

export function getClientAddress(request: Request): string {
  // Express has no address for a client that has already disconnected.
  return request.ip ?? 'disconnected';
}
