// Pro's estimates: expected activity, typical duration and time left up.

import {
  freshnessOf,
  inNoRaiseWindow,
  SECOND,
  type Prediction,
} from '@spanlight/shared';
import { CATALOG } from '../bridges/catalog';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import { readDurations, typicalDurationSec } from '../history/durations';
import { readPast, readPasts } from '../history/pastRows';
import type { Board } from '../status/board';
import { chanceOfRaise, expectedInMin } from './chance';
import { neighbourIds } from './halfHours';
import { REMAINING_SAMPLE, remainingMin } from './remaining';
import { sharedRuns } from './sharedRuns';
import {
  HALF_HOUR,
  MIN_WEEKS,
  sameHalfHours,
  startOfEvidence,
  wasObserved,
} from './slots';

export interface Forecast {
  predict(bridgeId: string): Promise<Prediction>;
  /** Only while the bridge is freshly up, and enough raises lasted as long. */
  backDownInMin(bridgeId: string): Promise<number | null>;
  /** Those for which `predict` gives a probability outside no-raise windows. */
  bridgesWithHistory(): Promise<Set<string>>;
}

export function createForecast({ db, clock }: Core, board: Board): Forecast {
  const durationsOf = sharedRuns(bridgeId =>
    readDurations(db, bridgeId, REMAINING_SAMPLE)
  );

  async function backDownInMin(bridgeId: string): Promise<number | null> {
    const status = board.statusOf(bridgeId);
    const now = clock.now();
    const isFresh = freshnessOf(status, now) === 'fresh';
    if (status.state !== 'up' || !status.since || !isFresh) return null;
    const elapsedSec = (now - Date.parse(status.since)) / SECOND;
    return remainingMin(await durationsOf(bridgeId), elapsedSec);
  }

  const predict = sharedRuns<Prediction>(async bridgeId => {
    const bridge = findBridge(bridgeId);
    const now = clock.now();
    const from = startOfEvidence(now);
    const [typical, backDown, own, ...neighbours] = await Promise.all([
      typicalDurationSec(db, bridgeId),
      backDownInMin(bridgeId),
      readPast(db, bridgeId, from, now),
      ...neighbourIds(bridge).map(id => readPast(db, id, from, now)),
    ]);
    const chance = chanceOfRaise(bridge, { own, neighbours }, now);
    return {
      bridgeId,
      last30Raises: own.upTimes.filter(at => at >= now - HALF_HOUR).length,
      next30Probability: chance,
      inNoRaiseWindow: inNoRaiseWindow(bridge, now),
      expectedInMin: expectedInMin(bridge, own, chance, now),
      typicalDurationSec: typical,
      backDownInMin: backDown,
    };
  });

  async function bridgesWithHistory(): Promise<Set<string>> {
    const now = clock.now();
    const halfHours = CATALOG.flatMap(({ id, tz }) =>
      sameHalfHours(now, tz).map(span => ({ ...span, bridgeId: id }))
    );
    const observed = (await readPasts(db, halfHours))
      .filter(halfHour => wasObserved(halfHour, halfHour))
      .map(halfHour => halfHour.bridgeId);
    const weeksOf = (id: string): number =>
      observed.filter(other => other === id).length;
    return new Set(observed.filter(id => weeksOf(id) >= MIN_WEEKS));
  }

  return {
    // Checked first, so that made-up ids leave nothing behind in memory.
    predict: async bridgeId => predict(findBridge(bridgeId).id),
    backDownInMin,
    bridgesWithHistory,
  };
}
