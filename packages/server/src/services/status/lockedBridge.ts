// The one door to a status. With the bridge's row locked, the status, the
// raise and the alert are written in the caller's transaction.

import { freshnessOf, type SpanState } from '@spanlight/shared';
import type { Db } from '../../db/database';
import { announce } from '../../db/signals';
import { typicalDurationSec } from '../history/durations';
import { recordChange } from '../outbox/alertEvents';
import {
  beginRaise,
  endRaise,
  readRaiseEnd,
  restoreRaiseEnd,
  type RaiseEnd,
} from '../history/raiseLog';
import {
  readStatuses,
  toBridgeStatus,
  writeStatus,
  type Remarks,
  type StoredStatus,
} from './statusRows';
import {
  nextStatus,
  unusuallyLongAfter,
  type Observation,
  type Step,
} from './statusRule';

/** How things stood before an observation, so that it can be taken back. */
export interface Undo {
  status: StoredStatus;
  raiseEnd: RaiseEnd;
}

export class LockedBridge {
  constructor(
    private readonly tx: Db,
    public status: StoredStatus,
    private readonly now: number
  ) {}

  /** False if the rule ignored the observation. */
  async observe(observation: Observation): Promise<boolean> {
    const step = nextStatus(this.status, observation, this.now);
    if (!step) return false;

    const stateChanged = observation.state !== this.status.state;
    await this.save({
      ...step.reading,
      ...(await this.logRaise(step, observation)),
      // The feed has come round to what the drivers said.
      ...(stateChanged && { disputedUntil: null }),
    });
    if (step.isNews) await this.alert(observation.state, observation.at);
    return true;
  }

  /** What a frozen feed has repeated since its last change was no news. */
  async backdateFeed(lastChangeAt: number): Promise<void> {
    const { source, fetchedAt } = this.status;
    if (source === 'official' && (fetchedAt ?? 0) > lastChangeAt) {
      await this.save({ fetchedAt: lastChangeAt });
    }
  }

  async remark(remarks: Partial<Remarks>): Promise<void> {
    await this.save(remarks);
  }

  async prepareUndo(): Promise<Undo> {
    const raiseEnd = await readRaiseEnd(this.tx, this.status.raiseId);
    return { status: this.status, raiseEnd };
  }

  /** Takes back drivers' observation, unless a later one has replaced it. */
  async retract(observedAt: number, undo: Undo): Promise<void> {
    const { state, source, fetchedAt, waitingReport } = this.status;
    if (source !== 'community' || fetchedAt !== observedAt) return;
    await restoreRaiseEnd(this.tx, undo.status.raiseId, undo.raiseEnd);
    await this.save({ ...undo.status, disputedUntil: null, waitingReport });

    // A false "is down" must not be the last word on people's lock screens.
    const isFreshlyUp =
      this.status.state === 'up' &&
      freshnessOf(toBridgeStatus(this.status), this.now) === 'fresh';
    if (state === 'down' && isFreshlyUp) await this.alert('up', this.now);
  }

  private async alert(kind: SpanState, seenAt: number): Promise<void> {
    const { bridgeId, source, since, sinceExact, version } = this.status;
    const subject = {
      kind,
      bridgeId,
      source,
      since: since ?? seenAt,
      sinceExact,
      version,
    };
    await recordChange(this.tx, { at: this.now, subject }, seenAt);
  }

  private async logRaise(
    { raise, reading }: Step,
    observation: Observation
  ): Promise<Partial<StoredStatus>> {
    const { bridgeId, raiseId } = this.status;
    const { at } = observation;
    if (raise === 'ended' || raise === 'endedUntimed') {
      await endRaise(this.tx, raiseId, { at, timed: raise === 'ended' });
    }
    if (reading.state !== 'up' || reading.since !== at) return {};

    // Also after a gap in a raise: only time that we saw can be unusually long.
    const typical = await typicalDurationSec(this.tx, bridgeId);
    const longAfter = unusuallyLongAfter(at, typical);
    if (raise !== 'began') return { longAfter };
    return {
      longAfter,
      raiseId: await beginRaise(this.tx, {
        ...observation,
        bridgeId,
        previousId: raiseId,
        upSeen: reading.sinceExact || observation.source === 'community',
      }),
    };
  }

  private async save(change: Partial<StoredStatus>): Promise<void> {
    // Tied to the clock, it keeps rising even after a restore from backup.
    const version = Math.max(this.status.version + 1, this.now);
    this.status = { ...this.status, ...change, version };
    await writeStatus(this.tx, this.status);
  }
}

/** Every process re-reads the statuses once the transaction commits. */
export async function lockBridges(
  tx: Db,
  bridgeIds: string[],
  now: number
): Promise<LockedBridge[]> {
  const statuses = await readStatuses(tx, bridgeIds, { lock: true });
  await announce(tx, 'statuses');
  return statuses.map(status => new LockedBridge(tx, status, now));
}

export async function lockBridge(
  tx: Db,
  bridgeId: string,
  now: number
): Promise<LockedBridge> {
  const [bridge] = await lockBridges(tx, [bridgeId], now);
  if (!bridge) throw new Error(`Bridge ${bridgeId} has no status row`);
  return bridge;
}
