// Looks a bridge up by the id that a caller gave.

import { Refusal } from '@spanlight/shared';
import { CATALOG } from './catalog';
import type { CatalogBridge } from './catalogEntry';

const BY_ID = new Map(CATALOG.map(bridge => [bridge.id, bridge]));

export function unknownBridge(): Refusal {
  return new Refusal('not_found', 'There is no bridge with that id.');
}

export function findBridge(id: string): CatalogBridge {
  const bridge = BY_ID.get(id);
  if (!bridge) throw unknownBridge();
  return bridge;
}
