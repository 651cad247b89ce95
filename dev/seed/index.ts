// What a new dev database starts with: eight weeks of history, a moderator,
// and a few flags that simulated drivers earn through the real API.

import { MINUTE } from '@spanlight/shared';
import { addModerator } from '../../packages/server/src/services/moderation/roster';
import type { Product } from '../product';
import { MODERATOR_EMAIL } from '../simulator/protocol';
import { seedHistory } from './history';

/** The clock starts this far back, since a rejection takes minutes to earn. */
export const TIME_TO_EARN_FLAGS = 15 * MINUTE;

/** Drivers outside the usual crowd, who call a bridge up while it is down. */
const FALSE_REPORTS = [
  { driver: 901, bridgeId: 'south-park' },
  { driver: 901, bridgeId: 'nw-27th-ave' },
  { driver: 902, bridgeId: 'nw-27th-ave' },
];

async function earnFlags({ simulator, clock, jumpTo }: Product): Promise<void> {
  const { spans, drivers } = simulator;
  for (const { bridgeId } of FALSE_REPORTS) spans.hold(bridgeId, 'down');
  await jumpTo(clock.now() + 3 * MINUTE);
  for (const { bridgeId, driver } of FALSE_REPORTS) {
    await drivers.report(bridgeId, 'up', driver);
  }
  await jumpTo(Date.now());
  for (const { bridgeId } of FALSE_REPORTS) spans.hold(bridgeId, null);
}

export async function seed(
  product: Product,
  { traffic }: { traffic: boolean }
): Promise<void> {
  const { db } = product.backend.core;
  await addModerator(db, MODERATOR_EMAIL, 'en');
  if (!traffic) return;
  await seedHistory(db, product.clock.now());
  await earnFlags(product);
}
