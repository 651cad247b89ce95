// A piece of background work. A failure is logged and counted, and the next
// run tries again.

import type { Core } from '../services/core';

export interface Task {
  name: string;
  every: number;
  run(): Promise<void>;
}

export async function attempt(
  { log, metrics }: Core,
  part: string,
  work: () => Promise<unknown>
): Promise<void> {
  try {
    await work();
  } catch (err) {
    metrics.failures.inc({ part });
    log.warn({ err, part }, 'A job failed, and will be tried again');
  }
}

/** One step's failure does not hold up the next. */
export function task(
  core: Core,
  name: string,
  every: number,
  steps: (() => Promise<unknown>)[]
): Task {
  return {
    name,
    every,
    async run() {
      for (const step of steps) await attempt(core, name, step);
    },
  };
}
