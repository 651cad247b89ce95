// Starred bridges.

import { toIso, type Favorite, type StarChange } from '@spanlight/shared';
import type { Db } from '../../db/database';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import { readUser } from './profile';

export interface Stars {
  list(uid: string): Promise<Favorite[]>;
  /** Removing a star also removes that bridge's alert windows. */
  change(uid: string, change: StarChange): Promise<Favorite[]>;
}

export async function addStar(
  tx: Db,
  uid: string,
  bridgeId: string,
  now: number
): Promise<void> {
  await tx
    .insertInto('favorites')
    .values({ uid, bridge_id: bridgeId, created_at: new Date(now) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function createStars({ db, clock }: Core): Stars {
  async function list(uid: string): Promise<Favorite[]> {
    const rows = await db
      .selectFrom('favorites')
      .selectAll()
      .where('uid', '=', uid)
      .orderBy('created_at')
      .execute();
    return rows.map(row => ({
      uid,
      bridgeId: row.bridge_id,
      createdAt: toIso(row.created_at),
    }));
  }

  return {
    list,
    async change(uid, { bridgeId, starred }) {
      const { id } = findBridge(bridgeId);
      await db.transaction().execute(async tx => {
        await readUser(tx, uid, { lock: true });
        if (starred) return addStar(tx, uid, id, clock.now());
        await tx
          .deleteFrom('favorites')
          .where('uid', '=', uid)
          .where('bridge_id', '=', id)
          .execute();
      });
      return list(uid);
    },
  };
}
