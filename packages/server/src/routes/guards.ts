// Who may call what.

import type { Clock } from '@spanlight/shared';
import { LIMITS } from '../config/limits';
import type { Services } from '../services';
import type { Driver } from '../services/accounts/sessions';
import { perMinute } from './rateLimit';
import type { Guards } from './serve';

export function createGuards(
  { sessions, billing, shifts }: Services,
  clock: Clock
): Guards {
  const limitAccount = perMinute(LIMITS.requestsPerAccountPerMinute, clock);

  async function account(token: string): Promise<Driver> {
    const driver = await sessions.driverOf(token);
    await limitAccount(driver.uid);
    return driver;
  }

  return {
    anyone: () => Promise.resolve({}),
    account,
    async pro(token) {
      const driver = await account(token);
      await billing.requirePro(driver.uid);
      return driver;
    },
    moderator: shifts.shiftOf,
  };
}
