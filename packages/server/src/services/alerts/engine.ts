// The way from a stored event to the gateways: match, batch, send.

import { deviceSchema, type DevicePlatform } from '@spanlight/shared';
import type { PushGateways } from '../../gateways/push';
import type { Core } from '../core';
import type { Advisers } from './advice';
import { countOwedPushes, listDueBatches } from './batches';
import { matchNextPage, type Batch } from './matching';
import { createBatchSender } from './sending';

export interface AlertEngine {
  platformsOn: DevicePlatform[];
  matchNextPage(): Promise<Batch[] | null>;
  /** Those that were never queued, were cut short, or are up for a retry. */
  dueBatches(): Promise<Batch[]>;
  send(batchId: string): Promise<void>;
  backlog(): Promise<number>;
}

export function createAlertEngine(
  core: Core,
  gateways: PushGateways,
  advisers: Advisers
): AlertEngine {
  const platformsOn = deviceSchema.shape.platform.options.filter(
    platform => gateways[platform]
  );
  return {
    platformsOn,
    matchNextPage: () => matchNextPage(core, platformsOn),
    dueBatches: () => listDueBatches(core.db, core.clock.now()),
    send: createBatchSender(core, gateways, advisers),
    backlog: () => countOwedPushes(core.db),
  };
}
