// Flags, and what moderators do about them.

import { z } from 'zod';
import { instantSchema, timeZoneSchema } from '../schemas/common';
import { reportSchema } from '../schemas/reports';
import { spanStateSchema } from '../schemas/status';

export const CODE_DIGITS = 8;

export const codeRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
});

export const codeAnswerSchema = codeRequestSchema.extend({
  // Codes get pasted with spaces and typed with dashes.
  code: z
    .string()
    .max(40)
    .transform(code => code.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d+$/).length(CODE_DIGITS)),
});

const flagReasonSchema = z.enum(['rejected', 'against_feed', 'same_pair']);
export type FlagReason = z.infer<typeof flagReasonSchema>;

/** A strike is `served` once it has counted towards a suspension. */
const strikeStateSchema = z.enum(['active', 'served', 'void']);
export type StrikeState = z.infer<typeof strikeStateSchema>;

export const moderationActionSchema = z.enum([
  'dismiss',
  'void_report',
  'void_strike',
  'suspend',
  'reinstate',
]);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const flagViewSchema = z.enum(['open', 'suspended', 'closed']);
export type FlagView = z.infer<typeof flagViewSchema>;

export const flagSchema = z.object({
  id: z.int(),
  reason: flagReasonSchema,
  bridgeName: z.string(),
  tz: timeZoneSchema,
  report: reportSchema
    .pick({ state: true, status: true, createdAt: true, voided: true })
    .extend({
      feedState: spanStateSchema.nullable(),
      strike: strikeStateSchema.nullable(),
    }),
  reporter: z
    .object({
      alias: z.string().describe('Tells reporters apart, and nothing more.'),
      reports: z.int(),
      confirmed: z.int(),
      rejected: z.int(),
      strikes: z.int(),
      suspendedUntil: instantSchema.nullable(),
    })
    .nullable()
    .describe('Null once the account is deleted.'),
  actions: z.array(moderationActionSchema).describe('Those that apply now.'),
});
export type Flag = z.infer<typeof flagSchema>;

const nextPage = z.int().nullable().describe('Pass it as `before`.');

export const flagPageSchema = z.object({
  counts: z.record(flagViewSchema, z.int()),
  items: z.array(flagSchema),
  next: nextPage,
});
export type FlagPage = z.infer<typeof flagPageSchema>;

const logEntrySchema = z.object({
  id: z.int(),
  at: instantSchema,
  moderator: z.string(),
  action: moderationActionSchema,
  flagId: z.int(),
  bridgeName: z.string(),
  tz: timeZoneSchema,
});

export const logPageSchema = z.object({
  items: z.array(logEntrySchema),
  next: nextPage,
});
export type LogPage = z.infer<typeof logPageSchema>;
