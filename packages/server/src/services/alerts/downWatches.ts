// "Tell me when it's down": one alert, with no star and no schedule.

import {
  aged,
  HOUR,
  Refusal,
  toIso,
  type DownWatch,
  type DownWatchChange,
} from '@spanlight/shared';
import type { Db } from '../../db/database';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import type { ChangeSubject } from '../outbox/alertEvents';
import { readStatuses, toBridgeStatus } from '../status/statusRows';

const WATCH_LASTS = 2 * HOUR;

export interface DownWatches {
  list(uid: string): Promise<DownWatch[]>;
  change(uid: string, change: DownWatchChange): Promise<DownWatch[]>;
}

/** Ends the watches that this alert answered, but none on a later raise. */
export async function endDownWatches(
  db: Db,
  uids: string[],
  { bridgeId, version }: ChangeSubject
): Promise<void> {
  await db
    .deleteFrom('down_watches')
    .where('bridge_id', '=', bridgeId)
    .where('uid', '=', row => row.fn.any(row.val(uids)))
    .where('status_version', '<', String(version))
    .execute();
}

export function createDownWatches({ db, clock }: Core): DownWatches {
  async function list(uid: string): Promise<DownWatch[]> {
    const rows = await db
      .selectFrom('down_watches')
      .selectAll()
      .where('uid', '=', uid)
      .where('expires_at', '>', new Date(clock.now()))
      .execute();
    return rows.map(row => ({
      bridgeId: row.bridge_id,
      expiresAt: toIso(row.expires_at),
    }));
  }

  async function open(tx: Db, uid: string, bridgeId: string): Promise<void> {
    // Locked, so the bridge cannot come down between the check and the insert.
    const [status] = await readStatuses(tx, [bridgeId], { lock: true });
    if (!status || aged(toBridgeStatus(status), clock.now()).state !== 'up') {
      throw new Refusal('not_up', 'That bridge is not up.');
    }
    const terms = {
      status_version: String(status.version),
      expires_at: new Date(clock.now() + WATCH_LASTS),
    };
    await tx
      .insertInto('down_watches')
      .values({ uid, bridge_id: bridgeId, ...terms })
      .onConflict(conflict =>
        conflict.columns(['uid', 'bridge_id']).doUpdateSet(terms)
      )
      .execute();
  }

  return {
    list,
    async change(uid, { bridgeId, watching }) {
      const { id } = findBridge(bridgeId);
      if (watching) await db.transaction().execute(tx => open(tx, uid, id));
      else {
        await db
          .deleteFrom('down_watches')
          .where('uid', '=', uid)
          .where('bridge_id', '=', id)
          .execute();
      }
      return list(uid);
    },
  };
}
