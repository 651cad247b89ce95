// The rules of a report's life, as one pure judgement of a bridge's recent
// reports against its status.

import { MINUTE, type ReportStatus, type SpanState } from '@spanlight/shared';
import { freshFeedState, type Reading } from '../status/statusRule';

export const REPORT_LASTS = 10 * MINUTE;

/** Feeds lag, and the driver at the bridge often knows first. */
const FEED_LAG = 2 * MINUTE;

export interface Claim {
  id: string;
  uid: string | null;
  state: SpanState;
  status: ReportStatus;
  createdAt: number;
}

export interface Pair {
  first: Claim;
  second: Claim;
}

interface Verdicts {
  rejected: Claim[];
  expired: Claim[];
  /** Oldest first. */
  confirmed: Pair[];
  /** Two drivers agree, but a fresh feed says otherwise. */
  disputed: Pair[];
  /** A report that a second driver could confirm, news before an echo. */
  waiting: Claim | null;
}

function feedContradicts(claim: Claim, status: Reading, now: number): boolean {
  const feedState = freshFeedState(status, now);
  return (
    feedState !== null &&
    feedState !== claim.state &&
    (status.steadySince ?? now) <= claim.createdAt - FEED_LAG &&
    (status.fetchedAt ?? 0) >= claim.createdAt + FEED_LAG
  );
}

/** The bridge is known to have moved since, so this report backs nothing. */
function isOutdated(claim: Claim, { state, since }: Reading): boolean {
  return state !== claim.state && since !== null && since > claim.createdAt;
}

function pairsAmong(claims: Claim[]): Pair[] {
  return claims.flatMap((second, index) => {
    if (second.status !== 'pending') return [];
    const backers = claims
      .slice(0, index)
      .filter(({ state, uid }) => state === second.state && uid !== second.uid);
    // Every one still pending is confirmed too; of the rest, one is enough.
    return backers
      .filter(first => first.status === 'pending' || first === backers.at(-1))
      .map(first => ({ first, second }));
  });
}

/** `claims` are the bridge's pending and recent reports, oldest first. */
export function judge(claims: Claim[], status: Reading, now: number): Verdicts {
  const isOver = (claim: Claim): boolean =>
    now - claim.createdAt > REPORT_LASTS;
  const pending = claims.filter(claim => claim.status === 'pending');
  const rejected = pending.filter(claim => feedContradicts(claim, status, now));

  // A deleted account's report backs nothing: its owner may be back as another.
  const current = claims.filter(
    claim => claim.uid !== null && !isOver(claim) && !isOutdated(claim, status)
  );
  const standing = current.filter(
    claim => claim.status !== 'rejected' && !rejected.includes(claim)
  );
  const feedState = freshFeedState(status, now);
  const defiesFeed = ({ second }: Pair): boolean =>
    feedState !== null && feedState !== second.state;

  const confirmed = pairsAmong(standing).filter(pair => !defiesFeed(pair));
  // A rejected report counts here: a stuck feed rejects every honest one.
  const disputed = pairsAmong(current).filter(defiesFeed);
  const paired = [...confirmed, ...disputed].flatMap(({ first, second }) => [
    first,
    second,
  ]);
  const lone = standing.filter(
    claim => claim.status === 'pending' && !paired.includes(claim)
  );

  return {
    rejected,
    expired: pending.filter(
      claim => isOver(claim) && !rejected.includes(claim)
    ),
    confirmed,
    disputed,
    waiting:
      lone.findLast(claim => claim.state !== status.state) ??
      lone.at(-1) ??
      null,
  };
}
