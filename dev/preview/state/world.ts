// The simulated world as the page last saw it.

import { SECOND, type Clock } from '@spanlight/shared';
import type { WorldView } from '../../simulator/protocol';
import { askSimulator } from '../../standIns/askSimulator';
import { cell } from './cell';

export const SIM_URL = '/sim';
const KEY = 'simulation.world';

const read = (): Promise<WorldView> => askSimulator(`${SIM_URL}/world`);

export const world = cell(await read());

/** The phone's clock jumps when the world's does. */
export const worldClock: Clock = {
  now: () => Date.now() + world.get().clockOffset,
};

export async function lookAgain(): Promise<void> {
  const view = await read();
  if (view.id === world.get().id) world.set(view);
  else location.assign('/');
}

export async function followWorld(): Promise<void> {
  // What this phone saved belongs to a world that no longer exists.
  const { id } = world.get();
  if ((localStorage.getItem(KEY) ?? id) !== id) localStorage.clear();
  localStorage.setItem(KEY, id);

  setInterval(() => lookAgain().catch(() => {}), SECOND);
  await askSimulator(`${SIM_URL}/visit`, {});
}
