// Everything that runs on a timer or a signal.

import { HOUR, MINUTE, SECOND } from '@spanlight/shared';
import type { Signals } from '../db/signals';
import type { Services } from '../services';
import type { Core } from '../services/core';
import { pruneOldRows } from '../services/retention';
import { startAlertDelivery } from './alertDelivery';
import type { Queues } from './queues';
import { attempt, task, type Task } from './task';

interface Jobs {
  /** In the order in which one's results feed the next. */
  tasks: Task[];
  stop(): Promise<void>;
}

export async function startJobs(
  core: Core,
  services: Services,
  { queues, signals }: { queues: Queues; signals: Signals }
): Promise<Jobs> {
  const { board, directory, reports, errands, billing, vessels } = services;
  const delivery = startAlertDelivery(core, services.alerts, queues);

  const onOneProcess = [
    ...services.feeds.map(({ name, pollEvery, poll }) =>
      task(core, `${name}-feed`, pollEvery, [poll])
    ),
    task(core, 'sweep', 2 * SECOND, [
      reports.settleDue,
      delivery.matchNewEvents,
      delivery.requeueDue,
    ]),
    task(core, 'errands', 5 * SECOND, [errands.runDue]),
    task(core, 'regulations', HOUR, [services.refreshRegulations]),
    task(core, 'upkeep', 10 * MINUTE, [
      billing.upkeep,
      vessels.upkeep,
      () => pruneOldRows(core),
      queues.pruneLog,
    ]),
  ];
  await Promise.all(
    onOneProcess.map(({ name, every, run }) => queues.repeat(name, every, run))
  );

  // Signals bring news at once; the timers heal a signal that was missed.
  const statuses = task(core, 'statuses', 2 * SECOND, [board.reread]);
  const bridges = task(core, 'bridges', MINUTE, [directory.reread]);
  const match = (): Promise<void> =>
    attempt(core, 'alerts', delivery.matchNewEvents);

  const inHand = new Set<Promise<void>>();
  function begin(run: Task['run']): void {
    const running = run().finally(() => inHand.delete(running));
    inHand.add(running);
  }
  const timers = [statuses, bridges].map(({ run, every }) =>
    setInterval(begin, every, run)
  );
  signals.on('statuses', () => begin(statuses.run));
  signals.on('bridges', () => begin(bridges.run));
  signals.on('alerts', () => begin(match));
  vessels.start();

  return {
    tasks: [...onOneProcess, statuses, bridges],
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all([signals.close(), vessels.stop(), ...inHand]);
      await queues.close();
    },
  };
}
