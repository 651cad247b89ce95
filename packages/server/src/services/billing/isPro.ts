// The one definition of who is Pro.

import { sql, type Expression, type RawBuilder } from 'kysely';

/** A column passed as `uid` must name its table, such as `users.uid`. */
export function isPro(
  uid: Expression<string>,
  now: number
): RawBuilder<boolean> {
  return sql`exists (
    select from subscriptions as held
    where held.uid = ${uid} and held.expires_at > ${new Date(now)}
  )`;
}
