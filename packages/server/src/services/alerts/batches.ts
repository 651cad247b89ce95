// The stored batches. Each lists the devices that are still owed an alert, and
// is deleted when none is left.

import type { DevicePlatform, Language } from '@spanlight/shared';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { isPro } from '../billing/isPro';
import type { AlertEvent, AlertSubject } from '../outbox/alertEvents';
import type { Batch } from './matching';

export interface DueBatch {
  id: string;
  event: AlertEvent;
  platform: DevicePlatform;
  deviceIds: number[];
  attempts: number;
}

export interface Recipient {
  id: number;
  token: string;
  uid: string;
  language: Language;
  pro: boolean;
}

export function listDueBatches(db: Db, now: number): Promise<Batch[]> {
  return db
    .selectFrom('alert_batches')
    .select(['id', 'platform', 'page'])
    .where('due_at', '<=', new Date(now))
    .execute();
}

export async function readDueBatch(
  db: Db,
  id: string,
  now: number
): Promise<DueBatch | undefined> {
  const row = await db
    .selectFrom('alert_batches as batch')
    .innerJoin('alert_events as event', 'event.id', 'batch.event_id')
    .select(['at', 'subject', 'platform', 'device_ids', 'attempts'])
    .where('batch.id', '=', id)
    .where('due_at', '<=', new Date(now))
    .executeTakeFirst();
  return (
    row && {
      id,
      event: { at: row.at.getTime(), subject: row.subject as AlertSubject },
      platform: row.platform,
      deviceIds: row.device_ids,
      attempts: row.attempts,
    }
  );
}

/** Read at sending, so a device that has signed out since is left alone. */
export function readRecipients(
  db: Db,
  deviceIds: number[],
  now: number
): Promise<Recipient[]> {
  // Without the extra select, PostgreSQL reads every subscription each time.
  const pro = sql<boolean>`(select ${isPro(sql.ref('users.uid'), now)})`;
  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.uid', 'devices.uid')
    .select(['id', 'token', 'users.uid', 'language', pro.as('pro')])
    .where('id', '=', row => row.fn.any(row.val(deviceIds)))
    .execute();
}

export async function saveProgress(
  db: Db,
  id: string,
  owed: number[],
  retry?: { attempts: number; due_at: Date }
): Promise<void> {
  if (owed.length === 0) {
    await db.deleteFrom('alert_batches').where('id', '=', id).execute();
    return;
  }
  await db
    .updateTable('alert_batches')
    .set({ device_ids: owed, ...retry })
    .where('id', '=', id)
    // A note of progress that arrives late must not bring devices back.
    .where(sql`cardinality(device_ids)`, '>=', owed.length)
    .execute();
}

export async function countOwedPushes(db: Db): Promise<number> {
  const { owed } = await db
    .selectFrom('alert_batches')
    .select(sql<string | null>`sum(cardinality(device_ids))`.as('owed'))
    .executeTakeFirstOrThrow();
  return Number(owed);
}
