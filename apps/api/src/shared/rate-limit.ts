import { type ErrorCode, Refusal, sha256Hex } from '@keystand/shared';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from './context';

type Store = Pick<Context, 'db'>;

interface Rule {
  name: string;
  tries: number;
  minutes: number;
  refusal?: ErrorCode;
}

/** So many tries for each key in so many minutes, counted in PostgreSQL so that all servers agree. */
export function rateLimit({ name, tries, minutes, refusal = 'too_many_requests' }: Rule) {
  const duration = minutes * 60;
  const counter = ({ db }: Store) =>
    new RateLimiterPostgres({
      storeClient: db,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: tries,
      duration,
    });
  return {
    /** Takes one try and says how many are left, or refuses with the seconds to wait. */
    async spend(store: Store, key: string) {
      try {
        return (await counter(store).consume(sha256Hex(key))).remainingPoints;
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new Refusal(refusal, { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
      }
    },
    /** Takes tries, and says whether there were that many left. */
    async allows(store: Store, key: string, count = 1) {
      return (await counter(store).penalty(sha256Hex(key), count)).consumedPoints <= tries;
    },
    /** Gives tries back. */
    refund: (store: Store, key: string, count = 1) => counter(store).reward(sha256Hex(key), count),
    /** Gives every try back. */
    reset: (store: Store, key: string) => counter(store).delete(sha256Hex(key)),
    /** Refuses the key for the rule's whole period, counted from now. */
    lock: (store: Store, key: string) => counter(store).block(sha256Hex(key), duration),
  };
}

export async function forgetLapsedLimits({ db, clock }: Context) {
  await db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.parse(clock.now())]);
}
