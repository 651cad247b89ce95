// The socket's events, in both directions.

import { z } from 'zod';
import { bridgeIdSchema, opaqueSchema } from '../schemas/common';
import type { ErrorCode } from '../schemas/errors';
import type { BridgeStatus, StatusBoard } from '../schemas/status';
import { receiverStateSchema, type Vessel } from '../schemas/vessels';

/** The session rides on the request, so signing in needs no reconnection. */
export const radarWatchSchema = z.object({
  bridgeId: bridgeIdSchema,
  token: opaqueSchema(128),
});
export type RadarWatch = z.infer<typeof radarWatchSchema>;

export const radarSourceSchema = z.object({
  bridgeId: bridgeIdSchema,
  receiver: receiverStateSchema,
});
export type RadarSource = z.infer<typeof radarSourceSchema>;

export interface ServerEvents {
  statuses(board: StatusBoard): void;
  status(status: BridgeStatus): void;
  vessels(vessels: Vessel[], source: RadarSource): void;
  watchEnded(reason: ErrorCode): void;
}

export interface ClientEvents {
  /** Replaces any earlier watch: a socket follows one bridge's vessels. */
  watch(request: RadarWatch): void;
  unwatch(): void;
}
