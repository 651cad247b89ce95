// Tells a closed sign-in sheet from a failed one. The libraries reject in both
// cases, and some say which only in their message.

import { z } from 'zod';

const CANCELLED_CODES = [
  '1001', // Apple on iOS
  'access_denied', // Google or Facebook, when consent is refused
];

// Each Android sheet says "cancelled". AppAuth on iOS names its error -3, in a
// sentence that follows the phone's language.
const CANCELLED_MESSAGE = /cancel|appauth\.general\D*-3\b/i;

const rejectionSchema = z
  .object({ code: z.string().catch(''), message: z.string().catch('') })
  .catch({ code: '', message: '' });

export function isCancellation(error: unknown): boolean {
  const { code, message } = rejectionSchema.parse(error);
  return CANCELLED_CODES.includes(code) || CANCELLED_MESSAGE.test(message);
}
