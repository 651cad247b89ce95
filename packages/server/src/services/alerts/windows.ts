// The hours in which each commuter wants to hear of each starred bridge.

import {
  toClockTime,
  toMinute,
  type AlertWindow,
  type WindowsChange,
} from '@spanlight/shared';
import { readUser } from '../accounts/profile';
import { addStar } from '../accounts/stars';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';

export interface Windows {
  list(uid: string): Promise<AlertWindow[]>;
  replace(uid: string, change: WindowsChange): Promise<AlertWindow[]>;
}

export function createWindows({ db, clock }: Core): Windows {
  async function list(uid: string): Promise<AlertWindow[]> {
    const rows = await db
      .selectFrom('alert_windows')
      .selectAll()
      .where('uid', '=', uid)
      .orderBy('bridge_id')
      .orderBy('slot')
      .execute();
    return rows.map(row => ({
      id: row.id,
      uid,
      bridgeId: row.bridge_id,
      days: row.days,
      start: toClockTime(row.start_minute),
      end: toClockTime(row.end_minute),
      notifyUp: row.notify_up,
      notifyDown: row.notify_down,
      vesselHeadsUp: row.vessel_heads_up,
    }));
  }

  return {
    list,
    async replace(uid, { bridgeId, windows }) {
      const { id } = findBridge(bridgeId);
      const rows = windows.map((window, slot) => ({
        uid,
        bridge_id: id,
        slot,
        days: [...new Set(window.days)].sort(),
        start_minute: toMinute(window.start),
        end_minute: toMinute(window.end),
        notify_up: window.notifyUp,
        notify_down: window.notifyDown,
        vessel_heads_up: window.vesselHeadsUp,
      }));

      await db.transaction().execute(async tx => {
        await readUser(tx, uid, { lock: true });
        await tx
          .deleteFrom('alert_windows')
          .where('uid', '=', uid)
          .where('bridge_id', '=', id)
          .execute();
        if (rows.length === 0) return;
        await addStar(tx, uid, id, clock.now());
        await tx.insertInto('alert_windows').values(rows).execute();
      });
      return list(uid);
    },
  };
}
