// Which of the store's words stands, and whom the subscription serves. Words
// are ranked, so their order of arrival and their number make no difference.

import type { Standing } from '../../gateways/stores/store';

export interface Subscription {
  uid: string | null;
  standing: Standing;
}

/** The first of these that tells two standings apart decides between them. */
const RANKING: ((standing: Standing) => number | boolean)[] = [
  ({ replaced }) => replaced,
  // Before the date of signing: refunding last month leaves this month paid.
  ({ periodStart }) => periodStart,
  ({ conclusive }) => conclusive,
  ({ statedAt }) => statedAt,
  ({ expiresAt }) => -expiresAt,
];

function prevailing(held: Standing, heard: Standing): Standing {
  const rank = RANKING.find(rank => rank(held) !== rank(heard));
  return rank && rank(heard) > rank(held) ? heard : held;
}

/**
 * `claimant` is the account that handed in a proof, and null for a notice.
 * Only a proof of the period now running moves a subscription.
 */
export function afterHearing(
  held: Subscription,
  heard: Standing,
  claimant: string | null,
  now: number
): Subscription {
  const standing = prevailing(held.standing, heard);
  const moves =
    claimant !== null &&
    heard.periodStart === standing.periodStart &&
    standing.expiresAt > now;
  return { uid: moves ? claimant : held.uid, standing };
}
