// Eight simulated weeks for a new dev database, so that History and the
// estimates have something to show from the first start.

import {
  addDays,
  HOUR,
  instantAt,
  localTime,
  MINUTE,
  nextRoutineOpening,
  SECOND,
} from '@spanlight/shared';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { Db } from '../../packages/server/src/db/database';
import { CATALOG } from '../../packages/server/src/services/bridges/catalog';
import type { CatalogBridge } from '../../packages/server/src/services/bridges/catalogEntry';
import { startOfEvidence } from '../../packages/server/src/services/forecast/slots';
import type {
  BridgeLog,
  Raise,
} from '../../packages/server/src/services/history/importing/raises';
import {
  addRaises,
  storeLogs,
} from '../../packages/server/src/services/history/importing/storeLogs';
import type { Span } from '../../packages/server/src/services/history/spans';
import { raisesPerHour, usualRaiseMs } from './boatTraffic';

type Random = () => number;

const SEED = 117;
const UNWATCHED_DAYS_AGO = [19, 4];

/** The traffic is taken to hold steady for this long. */
const STEADY_FOR = HOUR;

/** A tender lets the cars clear before opening again. */
const PAUSE = 3 * MINUTE;

/** Of a community bridge's raises, and of those that drivers reported. */
const SHARE_REPORTED = 0.08;
const SHARE_REPORTED_DOWN = 0.4;

function simulateRaises(
  bridge: CatalogBridge,
  { from, to }: Span,
  shareSeen: number,
  random: Random
): Raise[] {
  const raises: Raise[] = [];
  let at = from;
  while (at < to) {
    const rate = shareSeen * raisesPerHour(bridge, at + STEADY_FOR / 2);
    const wait = Math.round((-Math.log(1 - random()) / rate) * HOUR);
    at += Math.min(wait, STEADY_FOR);
    if (wait >= STEADY_FOR) continue;

    const upAt = nextRoutineOpening(bridge, at);
    // Mostly near the usual length, with a tail of slow barges.
    const stretch = 0.8 - 0.3 * Math.log(1 - random());
    const seconds = Math.round((usualRaiseMs(bridge) * stretch) / SECOND);
    const downAt = upAt + seconds * SECOND;
    at = downAt + PAUSE;
    if (at < to) raises.push({ bridgeId: bridge.id, upAt, downAt });
  }
  return raises;
}

function watchedSpans({ tz }: CatalogBridge, weeks: Span): Span[] {
  const midnight = (daysAgo: number): number =>
    instantAt(addDays(localTime(weeks.to, tz).date, -daysAgo), 0, tz);
  const spans: Span[] = [];
  let { from } = weeks;
  for (const daysAgo of UNWATCHED_DAYS_AGO) {
    spans.push({ from, to: midnight(daysAgo) });
    from = midnight(daysAgo - 1);
  }
  return [...spans, { from, to: weeks.to }];
}

function feedLog(
  bridge: CatalogBridge,
  weeks: Span,
  random: Random
): BridgeLog {
  const watched = watchedSpans(bridge, weeks);
  const raises = watched.flatMap(span =>
    simulateRaises(bridge, span, 1, random)
  );
  return { bridgeId: bridge.id, raises, watched };
}

function reportedRaises(
  bridge: CatalogBridge,
  weeks: Span,
  random: Random
): Raise[] {
  return simulateRaises(bridge, weeks, SHARE_REPORTED, random).map(raise =>
    random() < SHARE_REPORTED_DOWN ? raise : { ...raise, downAt: null }
  );
}

export async function seedHistory(db: Db, now: number): Promise<void> {
  const generator = mersenne(SEED);
  const random: Random = () => uniformFloat64(generator);
  const weeks = { from: startOfEvidence(now), to: now };
  const logs: BridgeLog[] = [];
  const reported: Raise[] = [];
  for (const bridge of CATALOG) {
    if (bridge.feedId) logs.push(feedLog(bridge, weeks, random));
    else reported.push(...reportedRaises(bridge, weeks, random));
  }
  await addRaises(db, reported, 'community');
  await storeLogs(db, logs);
}
