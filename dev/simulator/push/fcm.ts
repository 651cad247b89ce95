// FCM's v1 API, with its own error bodies. It accepts only what wakes a dozing
// phone and lets the app show the alert: a data message at high priority.

import {
  DAY,
  deviceSchema,
  pushMessageSchema,
  SECOND,
} from '@spanlight/shared';
import { z } from 'zod';
import { GOOGLE_PROJECT_ID, simulateGoogleAccount } from '../googleAccount';
import type { SimContext } from '../part';
import type { Answer, Protocol } from './gatewayServer';

const SEND_PATH = `/v1/projects/${GOOGLE_PROJECT_ID}/messages:send`;
const ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
const MAX_DATA_BYTES = 4096;
const LONGEST_TTL = 28 * DAY;

/** FCM counts the keys as well as the values. */
function fits(data: object): boolean {
  const text = Object.entries(data).flat().join('');
  return Buffer.byteLength(text) <= MAX_DATA_BYTES;
}

const requestSchema = z.strictObject({
  message: z.strictObject({
    token: deviceSchema.shape.token,
    data: z.strictObject(pushMessageSchema.shape).refine(fits),
    android: z.strictObject({
      priority: z.literal(['HIGH', 'high']),
      ttl: z
        .string()
        .regex(/^\d+(\.\d{1,9})?s$/)
        .transform(ttl => parseFloat(ttl) * SECOND)
        .pipe(z.number().max(LONGEST_TTL)),
    }),
  }),
});

/** Only FCM's own errors have an `errorCode`: Google's front door gives none. */
function refusal(code: number, status: string, errorCode?: string): Answer {
  const details = errorCode && [{ '@type': ERROR_TYPE, errorCode }];
  return { status: code, json: { error: { code, status, details } } };
}

export async function fcmProtocol(context: SimContext): Promise<Protocol> {
  const account = await simulateGoogleAccount(
    context,
    'fcm',
    'https://www.googleapis.com/auth/firebase.messaging'
  );
  return {
    settings: { FCM_SERVICE_ACCOUNT: account.keyFile },
    streamsAtFirst: 100,
    read({ headers, json }) {
      if (headers[':method'] !== 'POST' || headers[':path'] !== SEND_PATH) {
        return refusal(404, 'NOT_FOUND');
      }
      if (!account.accepts(headers.authorization)) {
        return refusal(401, 'UNAUTHENTICATED');
      }
      const { data: request } = requestSchema.safeParse(json);
      if (
        !request ||
        !headers['content-type']?.startsWith('application/json')
      ) {
        return refusal(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
      }
      const { token, data, android } = request.message;
      return { token, ...data, expiresAt: context.clock.now() + android.ttl };
    },
    answers: {
      sent: {
        status: 200,
        json: { name: `projects/${GOOGLE_PROJECT_ID}/messages/0` },
      },
      gone: refusal(404, 'NOT_FOUND', 'UNREGISTERED'),
      429: refusal(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'),
      500: refusal(500, 'INTERNAL', 'INTERNAL'),
    },
  };
}
