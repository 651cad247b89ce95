// What a bridge is doing, and how we know.

import { z } from 'zod';
import { bridgeIdSchema, instantSchema } from './common';

export const spanStateSchema = z.enum(['up', 'down']);
export type SpanState = z.infer<typeof spanStateSchema>;

export const bridgeStateSchema = z.enum(['up', 'down', 'unknown']);
export type BridgeState = z.infer<typeof bridgeStateSchema>;

export const sourceSchema = z.enum(['official', 'community']);
export type Source = z.infer<typeof sourceSchema>;

export const bridgeStatusSchema = z.object({
  bridgeId: bridgeIdSchema,
  state: bridgeStateSchema,
  since: instantSchema.nullable(),
  sinceExact: z
    .boolean()
    .describe('False when the change was not seen: the state is older.'),
  source: sourceSchema,
  fetchedAt: instantSchema.nullable(),
  confirmed: z.boolean(),
  version: z.int().describe('Rises with every update. Keep the highest.'),
  unusuallyLong: z.boolean(),
  disputedUntil: instantSchema
    .nullable()
    .describe('Two drivers disagree with the feed; show a caution until then.'),
  waitingReport: z
    .object({ state: spanStateSchema, expiresAt: instantSchema })
    .nullable()
    .describe("One driver's word, waiting for a second. Not the status."),
});
export type BridgeStatus = z.infer<typeof bridgeStatusSchema>;

export const statusBoardSchema = z.object({
  serverTime: instantSchema,
  statuses: z.array(bridgeStatusSchema),
});
export type StatusBoard = z.infer<typeof statusBoardSchema>;
