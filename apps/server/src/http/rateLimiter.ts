import { createHash } from 'node:crypto';
import { RateLimitError } from '@workforce/domain/errors';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

/** `points` uses are allowed within `duration` seconds. */
const rateLimits = {
  // Loose, because a whole plant shares one address.
  accountRequestsPerIp: { points: 1200, duration: 60 },
  failedSignInsPerAccount: { points: 10, duration: 15 * 60 },
  failedPasswordChecksPerUser: { points: 10, duration: 15 * 60 },
  // For each employee or account, because a rejected username is known to exist.
  usernameChoices: { points: 10, duration: 15 * 60 },
  codeMailsPerAddress: { points: 5, duration: 60 * 60 },
  invitationsPerUser: { points: 500, duration: 60 * 60 },
};
type RateLimitName = keyof typeof rateLimits;

export interface RateLimiter {
  /** Counts one use, and throws a `RateLimitError` past the limit. */
  consumePoint(limitName: RateLimitName, key: string): Promise<void>;
  resetPoints(limitName: RateLimitName, key: string): Promise<void>;
  deleteExpiredCounters(): Promise<void>;
}

/** Keys include phone numbers, and e-mail and IP addresses, so only their digests are stored. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

/** Counters are in PostgreSQL, so all server processes share them. */
export function createRateLimiter(pool: pg.Pool): RateLimiter {
  function createCounter(limitName: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...rateLimits[limitName],
      keyPrefix: limitName,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    async consumePoint(limitName, key) {
      try {
        await createCounter(limitName).consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new RateLimitError(limitName, Math.ceil(error.msBeforeNext / 1000));
      }
    },

    async resetPoints(limitName, key) {
      await createCounter(limitName).delete(hashKey(key));
    },

    // The library counts on the system time, not on Clock.
    async deleteExpiredCounters() {
      await pool.query('delete from rate_limits where expire < $1', [Date.now()]);
    },
  };
}
