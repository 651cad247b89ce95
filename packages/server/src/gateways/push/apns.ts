// Alerts to iPhones, through the Apple Push Notification service.

import { createPrivateKey } from 'node:crypto';
import {
  MINUTE,
  SECOND,
  type Clock,
  type PushMessage,
} from '@spanlight/shared';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Settings } from '../../config/settings';
import {
  GONE,
  judgeReply,
  reasonSchema,
  RETRY,
  type ErrorRules,
  type PushGateway,
} from './gateway';
import { connectionPool } from './pool';

/** APNs refuses a token after 60 minutes, and a new one within 20. */
const RENEW_AFTER = 30 * MINUTE;
const PASSING_REASONS = ['ExpiredProviderToken', 'IdleTimeout'];

const ERROR_RULES: ErrorRules = {
  reasonInBody: z
    .object({ reason: reasonSchema })
    .transform(({ reason }) => reason),
  outcomeOf(status, reason) {
    // Not on BadDeviceToken, which a good token gets in the wrong environment.
    if (status === 410) return GONE;
    return PASSING_REASONS.includes(reason) ? RETRY : null;
  },
};

function payloadOf({ title, body, tag, at, bridgeId }: PushMessage): Buffer {
  const aps = {
    alert: { title, body },
    sound: 'default',
    'thread-id': tag,
    'interruption-level': 'time-sensitive',
  };
  return Buffer.from(JSON.stringify({ aps, tag, at, bridgeId }));
}

export function apnsGateway(
  settings: Settings,
  clock: Clock
): PushGateway | null {
  const { APPLE_TEAM_ID: teamId, APNS_KEY_ID: keyId, APNS_KEY: pem } = settings;
  if (!teamId || !keyId || !pem) return null;
  const key = createPrivateKey(pem);
  const pool = connectionPool(settings.APNS_URL);

  // Every send reads the newest token. If an older message kept its own, the
  // two would alternate on a connection, which APNs counts as renewals.
  let authorization = '';
  let renewal: { at: number; done: Promise<void> } | null = null;

  async function renew(now: number): Promise<void> {
    const token = await new SignJWT({ iss: teamId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(new Date(now))
      .sign(key);
    authorization = `bearer ${token}`;
  }

  return {
    async prepare(message, expiresAt) {
      const now = clock.now();
      if (!renewal || now >= renewal.at + RENEW_AFTER) {
        renewal = { at: now, done: renew(now) };
      }
      await renewal.done;
      const payload = payloadOf(message);
      const expiration = String(Math.floor(expiresAt / SECOND));
      return async token => {
        const headers = {
          ':method': 'POST',
          ':path': `/3/device/${token}`,
          authorization,
          'apns-topic': settings.APP_ID,
          'apns-push-type': 'alert',
          'apns-priority': '10',
          'apns-collapse-id': message.tag,
          'apns-expiration': expiration,
        };
        const reply = await pool.post(headers, payload);
        return judgeReply(reply, ERROR_RULES, clock.now());
      };
    },
    close: pool.close,
  };
}
