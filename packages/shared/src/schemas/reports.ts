// Drivers' reports.

import { z } from 'zod';
import { bridgeIdSchema, instantSchema } from './common';
import { spanStateSchema } from './status';

/** Strict, so that a client which sends a coordinate is refused. */
export const newReportSchema = z.strictObject({
  bridgeId: bridgeIdSchema,
  state: spanStateSchema,
  nearBridge: z.boolean(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportStatusSchema = z.enum([
  'pending',
  'confirmed',
  'expired',
  'rejected',
]);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const reportSchema = z.object({
  id: z.uuid(),
  bridgeId: bridgeIdSchema,
  uid: z.uuid().nullable(),
  state: spanStateSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
  status: reportStatusSchema,
  confirmedBy: z.uuid().nullable(),
  voided: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;
