// Sends one batch. It notes its progress as it goes, so that after a crash
// only what was in flight is repeated, and retries only the devices that failed.

import { SECOND } from '@spanlight/shared';
import type { PushGateways, PushOutcome, SendPush } from '../../gateways/push';
import type { Core } from '../core';
import { adviceFor, type Advisers } from './advice';
import {
  readDueBatch,
  readRecipients,
  saveProgress,
  type DueBatch,
  type Recipient,
} from './batches';
import { ALERT_LASTS, nextAttemptAt, reasonToDrop } from './deliveryRules';
import { endDownWatches } from './downWatches';
import { wordAlert } from './wording';

const NOTE_PROGRESS_EVERY = SECOND / 4;

/** It has no outcome until the gateway has answered. */
type Push = Recipient & { outcome?: PushOutcome };

function endedAs(kind: PushOutcome['kind'], pushes: Push[]): Push[] {
  return pushes.filter(({ outcome }) => outcome?.kind === kind);
}

function stillOwed(pushes: Push[]): number[] {
  return pushes
    .filter(({ outcome }) => !outcome || outcome.kind === 'retry')
    .map(({ id }) => id);
}

function waitAskedOf({ outcome }: Push): number {
  return outcome?.kind === 'retry' ? outcome.afterMs : 0;
}

export function createBatchSender(
  { db, clock, log, metrics }: Core,
  gateways: PushGateways,
  advisers: Advisers
): (batchId: string) => Promise<void> {
  async function send(
    { event, platform }: DueBatch,
    pushes: Push[]
  ): Promise<void> {
    const gateway = gateways[platform];
    if (!gateway) throw new Error(`Push to ${platform} is off in this process`);
    const advice = await adviceFor(event, advisers, clock.now());

    // Everyone with the same language and plan shares one prepared message.
    const senders: Record<string, Promise<SendPush>> = {};
    const senderFor = ({ language, pro }: Push): Promise<SendPush> =>
      (senders[language + pro] ??= gateway.prepare(
        wordAlert(
          event,
          pro ? advice : { ...advice, backDownInMin: null },
          language
        ),
        event.at + ALERT_LASTS
      ));
    // All or none, so that no push is left under way when this throws.
    await Promise.all(new Set(pushes.map(senderFor)));

    await Promise.all(
      pushes.map(async push => {
        const sendTo = await senderFor(push);
        push.outcome = await sendTo(push.token);
        if (push.outcome.kind === 'sent') {
          metrics.pushDelay.observe((clock.now() - event.at) / SECOND);
        }
      })
    );
  }

  async function followUp(
    { event, platform }: DueBatch,
    pushes: Push[]
  ): Promise<void> {
    for (const outcome of new Set(pushes.map(push => push.outcome?.kind))) {
      if (!outcome) continue;
      metrics.pushes.inc(
        { platform, outcome },
        endedAs(outcome, pushes).length
      );
    }
    const [refused] = endedAs('refused', pushes);
    if (refused) {
      log.warn({ platform, ...refused.outcome }, 'A push was refused');
    }

    const gone = endedAs('gone', pushes).map(({ id }) => id);
    if (gone.length > 0) {
      await db.deleteFrom('devices').where('id', 'in', gone).execute();
    }
    if (event.subject.kind === 'down') {
      const told = endedAs('sent', pushes).map(({ uid }) => uid);
      await endDownWatches(db, told, event.subject);
    }
  }

  async function deliver(batch: DueBatch): Promise<void> {
    const { id, event, attempts } = batch;
    const recipients = await readRecipients(db, batch.deviceIds, clock.now());
    // Pro may have ended since a heads-up was matched.
    const pushes: Push[] = recipients.filter(
      ({ pro }) => pro || event.subject.kind !== 'headsUp'
    );

    // The last note, below, reports a database that is out of reach.
    const noting = setInterval(
      () => saveProgress(db, id, stillOwed(pushes)).catch(() => {}),
      NOTE_PROGRESS_EVERY
    );
    try {
      await send(batch, pushes);
    } finally {
      clearInterval(noting);
      await followUp(batch, pushes);
      const askedWait = Math.max(0, ...pushes.map(waitAskedOf));
      const dueAt = nextAttemptAt(event, { attempts, askedWait }, clock.now());
      const retry = { attempts: attempts + 1, due_at: new Date(dueAt) };
      await saveProgress(db, id, stillOwed(pushes), retry);
    }
  }

  return async batchId => {
    const batch = await readDueBatch(db, batchId, clock.now());
    if (!batch) return;
    const { event, platform, deviceIds } = batch;

    await advisers.board.reread();
    const outcome = reasonToDrop(event, advisers.board.statusOf, clock.now());
    if (!outcome) return deliver(batch);

    metrics.pushes.inc({ platform, outcome }, deviceIds.length);
    await saveProgress(db, batchId, []);
  };
}
