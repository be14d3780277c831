import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function createLimiter(pool: Pool, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / 1000,
  });
}

/** Counts one request for `key` across all API instances, or throws `rate_limited`. Call it outside a transaction. */
export async function consumeRateLimit(pool: Pool, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(pool, limit).consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retrySeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(
      'rate_limited',
      `${limit.name} allows ${limit.maxCount} requests in ${limit.windowMs / 1000} s: retry in ${retrySeconds} s`,
    );
  }
}

export async function refundRateLimit(pool: Pool, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(pool, limit).reward(key);
}
