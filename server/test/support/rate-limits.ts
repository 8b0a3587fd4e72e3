import { defaultRateLimits, type RateLimits } from '../../src/http/rate-limits.js';

export const unlimitedRateLimits = Object.fromEntries(
  Object.keys(defaultRateLimits).map((name) => [name, { points: 1e9, duration: 60 }]),
) as RateLimits;
