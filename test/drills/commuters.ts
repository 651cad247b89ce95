// Numbered commuters, written straight into the database by the thousand. Each
// has a session and one phone: the even ones an iPhone, the odd ones an Android.

import { sql } from 'kysely';
import type { Db } from '../../packages/server/src/db/database';

/** The uid of commuter `n`, as SQL. Like a real one, it is a version 4 UUID. */
export const UID = sql`overlay(md5(n::text) placing '40008' from 13)::uuid`;

export function sessionOf(commuter: number): string {
  return `commuter-${commuter}`;
}

export async function addCommuters(db: Db, count: number): Promise<void> {
  await sql`
    with commuter as (
      select n, ${UID} as uid, encode(digest, 'hex') as push_token,
        translate(encode(digest, 'base64'), '+/=', '-_') as session_hash
      from generate_series(0, ${count - 1}) as n,
        sha256(convert_to('commuter-' || n, 'utf8')) as digest
    ), accounts as (
      insert into users (uid, provider, subject, language, view_mode,
        age_confirmed, rules_accepted_at, created_at)
      select uid, 'google', n, case when n % 3 = 0 then 'es' else 'en' end,
        'simple', true, now(), now() - interval '30 days'
      from commuter
    ), signed_in as (
      insert into sessions (token_hash, uid, used_at)
      select session_hash, uid, now() from commuter
    )
    insert into devices (token, platform, uid, session_hash, updated_at)
    select push_token, case when n % 2 = 0 then 'ios' else 'android' end,
      uid, session_hash, now()
    from commuter
  `.execute(db);
}

interface Following {
  bridgeId: string;
  first?: number;
  count: number;
  days?: number[];
}

/** Gives a run of commuters a star and an all-day window for raises. */
export async function follow(
  db: Db,
  { bridgeId, first = 0, count, days = [0, 1, 2, 3, 4, 5, 6] }: Following
): Promise<void> {
  await sql`
    with starred as (
      insert into favorites (uid, bridge_id, created_at)
      select ${UID}, ${bridgeId}, now()
      from generate_series(${first}::int, ${first + count - 1}) as n
      returning uid, bridge_id
    )
    insert into alert_windows (uid, bridge_id, slot, days, start_minute,
      end_minute, notify_up, notify_down, vessel_heads_up)
    select uid, bridge_id, 0, ${days}, 0, 24 * 60, true, false, false
    from starred
  `.execute(db);
}
