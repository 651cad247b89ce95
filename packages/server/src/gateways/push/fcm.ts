// Alerts to Android phones, through Firebase Cloud Messaging's v1 API. They go
// as data, so that the app shows each in place of the last with the same tag.

import { SECOND, type Clock } from '@spanlight/shared';
import { z } from 'zod';
import type { Settings } from '../../config/settings';
import { googleAccess } from '../googleAccess';
import {
  GONE,
  judgeReply,
  reasonSchema,
  RETRY,
  type ErrorRules,
  type PushGateway,
} from './gateway';
import { connectionPool } from './pool';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const errorSchema = z.object({
  status: reasonSchema.optional(),
  details: z
    .array(z.object({ errorCode: reasonSchema.optional() }))
    .default([]),
});

const ERROR_RULES: ErrorRules = {
  reasonInBody: z
    .object({ error: errorSchema })
    .transform(
      ({ error: { details, status } }) =>
        details.find(({ errorCode }) => errorCode)?.errorCode ?? status
    ),
  outcomeOf(status, reason) {
    // A wrong address is a 404 too, and must not cost every driver their token.
    if (status === 404 && reason === 'UNREGISTERED') return GONE;
    return status === 401 ? RETRY : null;
  },
};

export function fcmGateway(
  settings: Settings,
  clock: Clock
): PushGateway | null {
  const account = settings.FCM_SERVICE_ACCOUNT;
  if (!account) return null;
  const access = googleAccess(account, SCOPE, clock);
  const pool = connectionPool(settings.FCM_URL);

  return {
    async prepare({ title, body, tag, at, bridgeId }, expiresAt) {
      const headers = {
        ':method': 'POST',
        ':path': `/v1/projects/${account.project_id}/messages:send`,
        authorization: `Bearer ${await access.token()}`,
        'content-type': 'application/json',
      };
      const data = JSON.stringify({ title, body, tag, at, bridgeId });
      return async token => {
        // The time to live runs from the send, so it can't be worked out once.
        const ttl = Math.max(0, Math.floor((expiresAt - clock.now()) / SECOND));
        const android = `{"priority":"HIGH","ttl":"${ttl}s"}`;
        const json = `{"message":{"token":${JSON.stringify(token)},"android":${android},"data":${data}}}`;
        const reply = await pool.post(headers, Buffer.from(json));
        if (reply?.status === 401) access.forget();
        return judgeReply(reply, ERROR_RULES, clock.now());
      };
    },
    close: pool.close,
  };
}
