// Decides who is told. One statement takes the next page of people whose
// window covers an event and stores their devices as batches, so sending
// starts long before a large event is fully matched.

import { localTime, type DevicePlatform } from '@spanlight/shared';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Tables } from '../../db/tables';
import { isPro } from '../billing/isPro';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import type { AlertSubject } from '../outbox/alertEvents';

export const PEOPLE_PER_PAGE = 1000;
const BEFORE_ANY_UID = '00000000-0000-0000-0000-000000000000';

const SWITCH_FOR = {
  up: 'notify_up',
  down: 'notify_down',
  headsUp: 'vessel_heads_up',
} as const;

export interface Batch {
  id: string;
  platform: DevicePlatform;
  page: number;
}

/** The next people to tell, in uid order. */
function audience(
  event: Selectable<Tables['alert_events']>
): RawBuilder<unknown> {
  const subject = event.subject as AlertSubject;
  if (subject.kind === 'test')
    return sql`select ${event.only_uid}::uuid as uid`;

  const { at } = event;
  const { id, tz } = findBridge(subject.bridgeId);
  const { day, minute } = localTime(at.getTime(), tz);
  const after = event.matched_to ?? BEFORE_ANY_UID;
  const mayHear =
    subject.kind === 'headsUp' ? isPro(sql.ref('w.uid'), at.getTime()) : true;

  return sql`
    (select distinct w.uid from alert_windows w
     where w.bridge_id = ${id} and w.uid > ${after}
       and ${sql.ref(SWITCH_FOR[subject.kind])} and ${day} = any(w.days)
       and w.start_minute <= ${minute} and w.end_minute > ${minute}
       and ${mayHear}
       and not exists (
         select from users
         where uid = w.uid and uid > ${after} and alerts_paused_until > ${at})
     order by w.uid limit ${PEOPLE_PER_PAGE})
    union
    (select uid from down_watches
     where ${subject.kind === 'down'} and bridge_id = ${id} and uid > ${after}
       and expires_at > ${at}
     order by uid limit ${PEOPLE_PER_PAGE})
    order by uid limit ${PEOPLE_PER_PAGE}`;
}

/** Null when no event is left to match. */
export function matchNextPage(
  { db, clock }: Core,
  platformsOn: DevicePlatform[]
): Promise<Batch[] | null> {
  return db.transaction().execute(async tx => {
    const event = await tx
      .selectFrom('alert_events')
      .selectAll()
      .where(row => row.not('matched'))
      // The least served goes first, so a large event holds up no small one.
      .orderBy('pages')
      .orderBy('id')
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!event) return null;

    const { rows } = await sql<Batch>`
      with people as (${audience(event)}),
      progress as (
        update alert_events set
          pages = pages + 1,
          -- Null after the last page, so that the event keeps nobody's uid.
          matched_to = (
            select uid from people order by uid offset ${PEOPLE_PER_PAGE - 1}),
          matched = (select count(*) < ${PEOPLE_PER_PAGE} from people)
        where id = ${event.id}
      )
      insert into alert_batches (event_id, page, platform, device_ids, due_at)
      select ${event.id}, ${event.pages}, platform, array_agg(id),
        ${new Date(clock.now())}
      from devices
      where uid = any(array(select uid from people))
        and platform = any(${platformsOn})
      group by platform
      returning id, platform, page
    `.execute(tx);
    return rows;
  });
}
