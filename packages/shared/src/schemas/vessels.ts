// Vessels near a bridge.

import { z } from 'zod';
import { bridgeIdSchema, instantSchema, positionSchema } from './common';

export const vesselSchema = positionSchema.extend({
  mmsi: z.string(),
  name: z.string().describe('Empty until the vessel has sent its name.'),
  speedKn: z.number().nullable(),
  headingDeg: z.number().nullable(),
  etaMin: z.int().nullable().describe('Until it needs the bridge up.'),
  motion: z.enum(['approaching', 'waiting', 'departing', 'still', 'unsure']),
  distanceM: z.int().describe('To the bridge, along the channel.'),
  bridgeId: bridgeIdSchema,
  updatedAt: instantSchema,
});
export type Vessel = z.infer<typeof vesselSchema>;

export const receiverStateSchema = z.enum(['none', 'silent', 'live']);

export const radarSchema = z.object({
  receiver: receiverStateSchema,
  centreLine: z.array(positionSchema),
  vessels: z.array(vesselSchema),
});
export type Radar = z.infer<typeof radarSchema>;
