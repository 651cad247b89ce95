// Moves the simulated world along: by itself, and by jumps on request.

import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, Refusal, SECOND, toIso } from '@spanlight/shared';
import type { Backend } from '../packages/server/src/backend';
import type { Simulator } from './simulator';
import { stopsBetween, type SimClock } from './simulator/clock';

const TICK_EVERY = 2 * SECOND;
const LONGEST_WAIT_FOR_PUSHES = 3 * SECOND;

export interface Timekeeper {
  /** Reads the feeds and runs all work that is due, without waiting for timers. */
  settle(): Promise<void>;
  jumpTo(at: number): Promise<void>;
  stop(): Promise<void>;
}

export function startTimekeeper(
  clock: SimClock,
  simulator: Simulator,
  { tasks, services, core }: Backend
): Timekeeper {
  let turn: Promise<unknown> = Promise.resolve();

  /** Ticks and jumps never overlap. */
  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = turn.then(work);
    turn = done.catch(() => {});
    return done;
  }

  async function step(longestPeriod: number): Promise<void> {
    await simulator.tick();
    await services.vessels.settle();
    for (const { every, run } of tasks) if (every <= longestPeriod) await run();

    const giveUpAt = Date.now() + LONGEST_WAIT_FOR_PUSHES;
    while (
      (await services.alerts.dueBatches()).length > 0 &&
      Date.now() < giveUpAt
    ) {
      await sleep(10);
    }
  }

  const ticker = setInterval(() => {
    inTurn(simulator.tick).catch((err: unknown) =>
      core.log.error({ err }, 'The simulation missed a tick')
    );
  }, TICK_EVERY);

  return {
    settle: () => inTurn(() => step(Infinity)),
    jumpTo: at =>
      inTurn(async () => {
        if (at < clock.now() - MINUTE) {
          const message = `The clock only moves forward. It is ${toIso(clock.now())}.`;
          throw new Refusal('invalid_request', message);
        }
        for (const stop of stopsBetween(clock.now(), at)) {
          await step(MINUTE - 1);
          clock.forwardTo(stop);
        }
        await step(Infinity);
      }),
    async stop() {
      clearInterval(ticker);
      await turn;
    },
  };
}
