// A bridge, its schedule and the federal rule behind it.

import { z } from 'zod';
import {
  bridgeIdSchema,
  clockTimeSchema,
  daySchema,
  positionSchema,
  timeZoneSchema,
  translatedSchema,
} from './common';
import { bridgeStatusSchema } from './status';

const monthDaySchema = z.string().regex(/^\d\d-\d\d$/);

const periodSchema = z.object({
  days: z.array(daySchema),
  start: clockTimeSchema,
  end: clockTimeSchema,
  tz: timeZoneSchema,
  holidays: z.enum(['none', 'exempt-federal', 'exempt-federal-but-columbus']),
  season: z
    .union([
      z.object({ from: monthDaySchema, to: monthDaySchema }),
      z.literal('first-weekend-in-may'),
    ])
    .nullable(),
});
/** Hours on certain days. It includes its start and excludes its end. */
export type Period = z.infer<typeof periodSchema>;

const scheduledOpeningSchema = periodSchema.extend({
  minutes: z.array(z.int().min(0).max(59)),
});
export type ScheduledOpening = z.infer<typeof scheduledOpeningSchema>;

export const bridgeSchema = positionSchema.extend({
  id: bridgeIdSchema,
  name: z.string(),
  alsoKnownAs: z.string().nullable(),
  region: z.enum(['SFL', 'SEA']),
  city: z.string(),
  waterway: z.string(),
  tz: timeZoneSchema,
  feedSource: z.enum(['official_fl', 'official_sea', 'community']),
  hasVesselCoverage: z.boolean(),
  hasEnoughHistory: z.boolean(),
  cameraUrl: z.string().nullable(),
  noRaiseWindows: z.array(periodSchema),
  scheduledOpenings: z.array(scheduledOpeningSchema),
  exceptions: z.array(translatedSchema),
  ruleCitation: z.string(),
  ruleText: z.string(),
  ruleTextSource: z.enum(['official', 'spanlight']),
  ruleTextDate: z.iso.date().nullable(),
  ruleUrl: z.string(),
});
export type Bridge = z.infer<typeof bridgeSchema>;
export type Region = Bridge['region'];

export type Schedule = Pick<
  Bridge,
  'tz' | 'noRaiseWindows' | 'scheduledOpenings'
>;

export const listedBridgeSchema = bridgeSchema.extend({
  status: bridgeStatusSchema,
});
export type ListedBridge = z.infer<typeof listedBridgeSchema>;
