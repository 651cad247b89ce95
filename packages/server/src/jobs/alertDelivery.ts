// Spreads the sending of alerts over the processes, with a queue per platform
// so that one failing gateway delays nobody on the other.

import type { AlertEngine } from '../services/alerts/engine';
import type { Batch } from '../services/alerts/matching';
import type { Core } from '../services/core';
import type { Queues } from './queues';
import { attempt } from './task';

export const BATCHES_AT_ONCE = 3;

interface AlertDelivery {
  matchNewEvents(): Promise<void>;
  requeueDue(): Promise<void>;
}

export function startAlertDelivery(
  core: Core,
  alerts: AlertEngine,
  queues: Queues
): AlertDelivery {
  const lanes = alerts.platformsOn.map(platform => ({
    platform,
    enqueue: queues.spread(`${platform}-push`, BATCHES_AT_ONCE, id =>
      attempt(core, `${platform}-push`, () => alerts.send(id))
    ),
  }));

  async function queue(batches: Batch[]): Promise<void> {
    for (const { platform, enqueue } of lanes) {
      // Every event's first page goes ahead of a large event's later ones.
      const jobs = batches
        .filter(batch => batch.platform === platform)
        .map(({ id, page }) => ({ id, priority: page + 1 }));
      if (jobs.length > 0) await enqueue(jobs);
    }
  }

  return {
    async matchNewEvents() {
      for (let page; (page = await alerts.matchNextPage());) await queue(page);
    },
    requeueDue: async () => queue(await alerts.dueBatches()),
  };
}
