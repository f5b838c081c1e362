import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashText } from '../hash';
import { HttpError } from './errors';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
  message: string;
}

export interface RateLimiter {
  /** Counts one request for `key`, outside any transaction, and throws 429 past the limit. */
  consumeRequest(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimiter(pool: Pool): RateLimiter {
  return {
    async consumeRequest(limit, key) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxRequestCount,
        duration: limit.windowSeconds,
      });
      try {
        await limiter.consume(hashText(key).toString('hex'));
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? new HttpError(429, 'RATE_LIMITED', limit.message)
          : error;
      }
    },
  };
}
