// Counts uses per key and minute in this process, and refuses past the limit.

import { Refusal, toIso, type Clock } from '@spanlight/shared';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

type RateLimit = (key: string) => Promise<unknown>;

export function perMinute(points: number, clock: Clock): RateLimit {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return key =>
    limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new Refusal(
        'rate_limited',
        `The limit is ${points} a minute.`,
        toIso(clock.now() + msBeforeNext)
      );
    });
}
