// The phones that alerts go to. A push token belongs to one account at a time.

import { Refusal, type Device, type DevicePlatform } from '@spanlight/shared';
import { LIMITS } from '../../config/limits';
import { readUser } from '../accounts/profile';
import type { Driver } from '../accounts/sessions';
import type { Core } from '../core';
import { recordTest } from '../outbox/alertEvents';

export interface Devices {
  register(driver: Driver, device: Device): Promise<void>;
  sendTest(uid: string): Promise<void>;
}

export function createDevices(
  { db, clock }: Core,
  platformsOn: DevicePlatform[]
): Devices {
  return {
    register: ({ uid, sessionHash }, { token, platform }) =>
      db.transaction().execute(async tx => {
        await readUser(tx, uid, { lock: true });
        // A new row for a new owner: alerts queued for the last one find none.
        await tx
          .deleteFrom('devices')
          .where('token', '=', token)
          .where('uid', '<>', uid)
          .execute();

        const latest = {
          uid,
          platform,
          session_hash: sessionHash,
          updated_at: new Date(clock.now()),
        };
        await tx
          .insertInto('devices')
          .values({ token, ...latest })
          .onConflict(conflict => conflict.column('token').doUpdateSet(latest))
          .execute();

        const longestUnused = tx
          .selectFrom('devices')
          .select('id')
          .where('uid', '=', uid)
          .orderBy('updated_at', 'desc')
          .offset(LIMITS.devicesPerAccount);
        await tx
          .deleteFrom('devices')
          .where('id', 'in', longestUnused)
          .execute();
      }),

    async sendTest(uid) {
      const devices = await db
        .selectFrom('devices')
        .select('platform')
        .where('uid', '=', uid)
        .execute();
      if (devices.length === 0) {
        throw new Refusal('no_device', 'No device of yours takes alerts yet.');
      }
      if (!devices.some(({ platform }) => platformsOn.includes(platform))) {
        throw new Refusal('unavailable', 'This server cannot send pushes.');
      }
      await recordTest(db, clock.now(), uid);
    },
  };
}
