// Checks a real-time developer notification, as Pub/Sub pushes it.

import type { Clock } from '@spanlight/shared';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { invalidProof, parseOrRefuse } from './store';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** How jose says that it could not read Google's keys. */
const OUTAGE_CODES: string[] = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const envelopeSchema = z.object({ message: z.object({ data: z.base64() }) });
const subjectSchema = z.object({ purchaseToken: z.string() }).optional();
const noticeSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: subjectSchema,
  voidedPurchaseNotification: subjectSchema,
});

interface Expected {
  keysUrl: string;
  audience: string;
  email: string;
  packageName: string;
}

/** Returns the purchase token that the notice is about, if any. */
type ReadPlayNotice = (
  body: unknown,
  bearerToken: string
) => Promise<string | undefined>;

function decode(data: string): unknown {
  try {
    return JSON.parse(Buffer.from(data, 'base64').toString());
  } catch {
    throw invalidProof("The notice's data is not JSON.");
  }
}

export function playNotices(
  { keysUrl, audience, email, packageName }: Expected,
  clock: Clock
): ReadPlayNotice {
  const keys = createRemoteJWKSet(new URL(keysUrl));

  async function isOurSender(bearerToken: string): Promise<boolean> {
    try {
      const { payload } = await jwtVerify(bearerToken, keys, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience,
        requiredClaims: ['exp'],
        currentDate: new Date(clock.now()),
      });
      // Google signs a token with any audience for any of its customers.
      return payload.email === email && payload.email_verified === true;
    } catch (error) {
      const isTokensFault =
        error instanceof errors.JOSEError && !OUTAGE_CODES.includes(error.code);
      if (isTokensFault) return false;
      throw error;
    }
  }

  return async (body, bearerToken) => {
    if (!(await isOurSender(bearerToken))) {
      throw invalidProof('Google Play did not send this.');
    }
    const { message } = parseOrRefuse(envelopeSchema, body);
    const notice = parseOrRefuse(noticeSchema, decode(message.data));
    if (notice.packageName !== packageName) {
      throw invalidProof('This notice is about another app.');
    }
    const subject =
      notice.subscriptionNotification ?? notice.voidedPurchaseNotification;
    return subject?.purchaseToken;
  };
}
