// Every way in which the server refuses a call. The app acts on the code.

import { z } from 'zod';
import { instantSchema } from './common';

export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_proof: 400,
  unauthorized: 401,
  invalid_token: 401,
  invalid_code: 401,
  pro_required: 403,
  age_required: 403,
  under_age: 403,
  rules_required: 403,
  too_far: 403,
  suspended: 403,
  not_found: 404,
  not_up: 409,
  already_done: 409,
  no_device: 409,
  too_large: 413,
  rate_limited: 429,
  report_limit: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    retryAt: instantSchema.optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** Thrown by a service to refuse a call, and by the app's client on hearing it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAt?: string
  ) {
    super(message);
  }
}
