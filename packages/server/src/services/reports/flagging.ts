// Puts reports in front of the moderators.

import { WEEK } from '@spanlight/shared';
import type { FlagReason } from '@spanlight/shared/moderation';
import type { Db } from '../../db/database';
import type { Pair } from './verdicts';

/** This many confirmations between two people in a week deserve a look. */
const SAME_PAIR_TIMES = 3;

export async function flag(
  tx: Db,
  reportId: string,
  reason: FlagReason,
  now: number
): Promise<void> {
  await tx
    .insertInto('flags')
    .values({ report_id: reportId, reason, created_at: new Date(now) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function flagIfSamePair(
  tx: Db,
  { first, second }: Pair,
  now: number
): Promise<void> {
  const { times } = await tx
    .selectFrom('reports')
    .select(row => row.fn.countAll().as('times'))
    .where('uid', '=', second.uid)
    .where('confirmed_by', '=', first.uid)
    .where('created_at', '>', new Date(now - WEEK))
    .executeTakeFirstOrThrow();
  if (Number(times) > 0 && Number(times) % SAME_PAIR_TIMES === 0) {
    await flag(tx, second.id, 'same_pair', now);
  }
}
