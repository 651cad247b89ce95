// One poll of one feed. Polls move between processes, so the feed's back-off
// and last change live in a table.

import type { Selectable, Updateable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Feed, FeedRow } from '../../gateways/feeds/feed';
import { HttpFailure, retryAfterMs } from '../../gateways/fetchText';
import { CATALOG } from '../bridges/catalog';
import type { Core } from '../core';
import { backOff, showsLife } from './feedRules';
import { lockBridges } from './lockedBridge';
import { extendWatch, unwatchSince } from '../history/watchLog';

type FeedRecord = Selectable<Tables['feeds']>;

/** Undoes what a frozen feed caused on these bridges since its last change. */
type OnFrozen = (tx: Db, bridgeIds: string[], since: Date) => Promise<void>;

export function createFeedPoller(
  { db, clock, log, metrics }: Core,
  feed: Feed,
  onFrozen: OnFrozen
): () => Promise<void> {
  const { name } = feed;
  const bridgeIds = new Map(
    CATALOG.filter(bridge => bridge.feedSource === feed.source).map(bridge => [
      bridge.feedId,
      bridge.id,
    ])
  );

  function readRecord(): Promise<FeedRecord> {
    return db
      .insertInto('feeds')
      .values({ name })
      .onConflict(conflict => conflict.column('name').doUpdateSet({ name }))
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async function note(
    tx: Db,
    change: Updateable<Tables['feeds']>
  ): Promise<void> {
    await tx
      .updateTable('feeds')
      .set(change)
      .where('name', '=', name)
      .execute();
  }

  async function noteFailure(record: FeedRecord, err: unknown): Promise<void> {
    const now = clock.now();
    const failures = record.failures + 1;
    const asked = err instanceof HttpFailure ? err.retryAfter : null;
    const wait = backOff(failures, feed.pollEvery, retryAfterMs(asked, now));
    metrics.failures.inc({ part: `${name}-feed` });
    log.warn({ err, feed: name, failures }, 'A poll failed');
    await note(db, { failures, retry_at: new Date(now + wait) });
  }

  function logStrangers({ marks }: FeedRecord, rows: FeedRow[]): void {
    for (const { feedId, label } of rows) {
      if (feedId in marks || bridgeIds.has(feedId)) continue;
      log.info(
        { feed: name, feedId, label },
        'A row matches no bridge of ours'
      );
    }
  }

  async function observe(tx: Db, rows: FeedRow[], at: number): Promise<void> {
    const states = new Map(
      rows.map(row => [bridgeIds.get(row.feedId), row.state])
    );
    const heard = [...bridgeIds.values()].filter(id => states.has(id));
    if (heard.length === 0) return;
    for (const bridge of await lockBridges(tx, heard, clock.now())) {
      const state = states.get(bridge.status.bridgeId);
      if (state) await bridge.observe({ state, source: 'official', at });
    }
    await extendWatch(tx, heard, at);
  }

  async function disown(tx: Db, since: Date): Promise<void> {
    log.warn({ feed: name, since }, 'A feed is frozen, and counts as silent');
    const ids = [...bridgeIds.values()];
    for (const bridge of await lockBridges(tx, ids, clock.now())) {
      await bridge.backdateFeed(since.getTime());
    }
    await unwatchSince(tx, ids, since);
    await onFrozen(tx, ids, since);
  }

  return async function poll() {
    const record = await readRecord();
    // Dated from the request, a slow reply can never undo a later one.
    const at = clock.now();
    if (record.retry_at && record.retry_at.getTime() > at) return;

    let rows: FeedRow[];
    try {
      rows = await feed.read();
      if (rows.length === 0) throw new Error('No row had a readable state');
    } catch (error) {
      return noteFailure(record, error);
    }
    logStrangers(record, rows);

    const changedAt =
      !record.changed_at || showsLife(record.marks, rows)
        ? new Date(at)
        : record.changed_at;
    const frozen = at - changedAt.getTime() > feed.frozenAfter;
    const marks = Object.fromEntries(rows.map(row => [row.feedId, row.mark]));

    await db.transaction().execute(async tx => {
      if (!frozen) await observe(tx, rows, at);
      else if (!record.frozen) await disown(tx, changedAt);
      await note(tx, {
        marks: { ...record.marks, ...marks },
        changed_at: changedAt,
        heard_at: frozen ? changedAt : new Date(at),
        frozen,
        failures: 0,
        retry_at: null,
      });
    });
  };
}
