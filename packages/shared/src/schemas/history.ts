// Past raises, and the estimates made from them.

import { z } from 'zod';
import { bridgeIdSchema, instantSchema } from './common';
import { sourceSchema } from './status';

export const raiseEventSchema = z.object({
  id: z.string(),
  bridgeId: bridgeIdSchema,
  upAt: instantSchema,
  downAt: instantSchema.nullable(),
  durationSec: z.int().nullable(),
  source: sourceSchema,
});
export type RaiseEvent = z.infer<typeof raiseEventSchema>;

/** Calendar days at the bridge, today included. */
export const historyDepthSchema = z.object({
  days: z.enum(['1', '7', '30']).default('1'),
});
export type HistoryDepth = z.infer<typeof historyDepthSchema>['days'];

export const raiseDaySchema = z.object({
  date: z.iso.date(),
  raises: z.int(),
  watchedShare: z.number().describe('How much of the day a feed covered.'),
});
export type RaiseDay = z.infer<typeof raiseDaySchema>;

export const weekPatternSchema = z.object({
  weeks: z.int(),
  raisesPerHour: z
    .array(z.array(z.number().nullable()))
    .describe('By day (0 is Sunday), then hour. Null if too little watched.'),
});
export type WeekPattern = z.infer<typeof weekPatternSchema>;

export const predictionSchema = z.object({
  bridgeId: bridgeIdSchema,
  last30Raises: z.int(),
  next30Probability: z
    .number()
    .min(0)
    .max(1)
    .nullable()
    .describe('Null with too little history.'),
  inNoRaiseWindow: z.boolean(),
  expectedInMin: z
    .int()
    .nullable()
    .describe('When a raise becomes more likely than not, within 30 minutes.'),
  typicalDurationSec: z.int().nullable(),
  backDownInMin: z
    .int()
    .nullable()
    .describe('Only while the bridge is up and enough raises lasted as long.'),
});
export type Prediction = z.infer<typeof predictionSchema>;
