// The rules for a log of raises: which entries are one raise, and which
// stretches of time the log can vouch for.

import { DAY, MINUTE, SECOND } from '@spanlight/shared';
import { findBridge } from '../../bridges/findBridge';
import { JOIN_RAISES_WITHIN } from '../raiseLog';
import { median } from '../quantile';
import { mergeSpans, type Span } from '../spans';

export interface Raise {
  bridgeId: string;
  upAt: number;
  /** Null if the end was not seen. */
  downAt: number | null;
}

/** What a log says of one bridge. */
export interface BridgeLog {
  bridgeId: string;
  /** Oldest first, and each only once. */
  raises: Raise[];
  watched: Span[];
}

/** The city's log is cut to the minute, and a feed can lag by another. */
const SOURCES_DIFFER_BY = 2 * MINUTE;

/** A silence is an outage when it passes both a day and this many usual gaps. */
const OUTAGE_GAPS = 3;

export function durationSec({ upAt, downAt }: Raise): number | null {
  return downAt === null ? null : Math.round((downAt - upAt) / SECOND);
}

function lastSeenUp({ upAt, downAt }: Raise): number {
  return downAt ?? upAt;
}

/** Takes one bridge's raises, oldest first, and joins repeats and flaps. */
function joinRaises(raises: Raise[]): Raise[] {
  const joined: Raise[] = [];
  let upUntil = -Infinity;
  for (const raise of raises) {
    const last = joined.at(-1);
    if (!last || raise.upAt - upUntil >= JOIN_RAISES_WITHIN) {
      joined.push({ ...raise });
    } else if (lastSeenUp(raise) > upUntil || raise.downAt === upUntil) {
      last.downAt = raise.downAt;
    }
    upUntil = Math.max(upUntil, lastSeenUp(raise));
  }
  return joined;
}

/** From a source's first entry to its last, without its outages. */
function coverage(raises: Raise[]): Span[] {
  const busy = mergeSpans(
    raises.map(raise => ({ from: raise.upAt, to: lastSeenUp(raise) })),
    JOIN_RAISES_WITHIN
  );
  const gaps = busy.flatMap(({ to }, index) => {
    const next = busy[index + 1];
    return next ? next.from - to : [];
  });
  return mergeSpans(busy, Math.max(DAY, OUTAGE_GAPS * (median(gaps) ?? 0)));
}

/**
 * A raise of any bridge shows that its region's source was at work. A bridge is
 * watched from its own first raise, since the source may have added it late.
 */
export function toBridgeLogs(entries: Raise[]): BridgeLog[] {
  const sorted = entries.toSorted((a, b) => a.upAt - b.upAt);
  const bridges = [...new Set(sorted.map(r => r.bridgeId))].map(findBridge);
  return [...new Set(bridges.map(bridge => bridge.region))].flatMap(region => {
    const ids = bridges.filter(b => b.region === region).map(({ id }) => id);
    const covered = coverage(sorted.filter(r => ids.includes(r.bridgeId)));
    return ids.map(bridgeId => {
      const raises = joinRaises(sorted.filter(r => r.bridgeId === bridgeId));
      const first = raises[0]?.upAt ?? Infinity;
      const watched = covered
        .filter(({ to }) => to >= first)
        .map(({ from, to }) => ({ from: Math.max(from, first), to }));
      return { bridgeId, raises, watched };
    });
  });
}

/** A raise that another source has beginning before this is the same one. */
function reach(raise: Raise): number {
  return Math.max(
    lastSeenUp(raise) + JOIN_RAISES_WITHIN,
    raise.upAt + SOURCES_DIFFER_BY
  );
}

export interface StoredRaise extends Raise {
  id: number;
  isTimed: boolean;
}

interface Comparison {
  unknown: Raise[];
  /** Stored raises without a duration, by id, each with the log's full record. */
  completions: Map<number, Raise>;
}

/** Both lists are of one bridge, oldest first. */
export function compareRaises(
  logged: Raise[],
  stored: StoredRaise[]
): Comparison {
  const comparison: Comparison = { unknown: [], completions: new Map() };
  const candidates = stored.values();
  let twin = candidates.next().value;
  for (const raise of logged) {
    while (twin && reach(twin) <= raise.upAt) twin = candidates.next().value;
    if (!twin || twin.upAt >= reach(raise)) comparison.unknown.push(raise);
    else if (!twin.isTimed && raise.downAt !== null) {
      comparison.completions.set(twin.id, raise);
    }
  }
  return comparison;
}
