// Sends one batch. It notes its progress as it goes, so that after a crash
// only what was in flight is repeated, and retries only the devices that failed.

import type { PushGateways, PushOutcome } from '../../gateways/push';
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

const NOTE_PROGRESS_EVERY = 250;

interface Result {
  recipient: Recipient;
  outcome: PushOutcome;
}

function whoseOutcomeWas(
  kind: PushOutcome['kind'],
  results: Result[]
): Recipient[] {
  return results
    .filter(({ outcome }) => outcome.kind === kind)
    .map(({ recipient }) => recipient);
}

export function createBatchSender(
  { db, clock, log, metrics }: Core,
  gateways: PushGateways,
  advisers: Advisers
): (batchId: string) => Promise<void> {
  /** Everyone with the same language and plan shares one prepared message. */
  async function push(
    { event, platform }: DueBatch,
    recipients: Recipient[],
    onResult: (result: Result) => void
  ): Promise<void> {
    const gateway = gateways[platform];
    if (!gateway) throw new Error(`Push to ${platform} is off in this process`);
    const advice = await adviceFor(event, advisers, clock.now());
    const senders = new Map<
      string,
      Awaited<ReturnType<typeof gateway.prepare>>
    >();

    for (const { language, pro } of recipients) {
      if (senders.has(language + pro)) continue;
      const theirs = pro ? advice : { ...advice, backDownInMin: null };
      const message = wordAlert(event, theirs, language);
      senders.set(
        language + pro,
        await gateway.prepare(message, event.at + ALERT_LASTS)
      );
    }
    await Promise.all(
      recipients.map(recipient =>
        senders
          .get(recipient.language + recipient.pro)?.(recipient.token)
          .then(outcome => onResult({ recipient, outcome }))
      )
    );
  }

  async function followUp(
    { event, platform }: DueBatch,
    results: Result[]
  ): Promise<void> {
    for (const outcome of new Set(results.map(result => result.outcome.kind))) {
      metrics.pushes.inc(
        { platform, outcome },
        whoseOutcomeWas(outcome, results).length
      );
    }
    const refusal = results.find(({ outcome }) => outcome.kind === 'refused');
    if (refusal)
      log.warn({ platform, ...refusal.outcome }, 'A push was refused');

    const gone = whoseOutcomeWas('gone', results).map(({ id }) => id);
    if (gone.length > 0) {
      await db.deleteFrom('devices').where('id', 'in', gone).execute();
    }
    if (event.subject.kind === 'down') {
      const told = whoseOutcomeWas('sent', results).map(({ uid }) => uid);
      await endDownWatches(db, told, event.subject);
    }
  }

  async function deliver(batch: DueBatch): Promise<void> {
    const { id, event, attempts } = batch;
    const recipients = await readRecipients(db, batch.deviceIds, clock.now());
    const owed = new Set(recipients.map(recipient => recipient.id));
    const results: Result[] = [];
    let askedWait = 0;

    // The last note, below, reports a database that is out of reach.
    const noting = setInterval(
      () => void saveProgress(db, id, [...owed]).catch(() => {}),
      NOTE_PROGRESS_EVERY
    );
    try {
      await push(batch, recipients, result => {
        const { recipient, outcome } = result;
        results.push(result);
        if (outcome.kind === 'retry')
          askedWait = Math.max(askedWait, outcome.afterMs);
        else owed.delete(recipient.id);
        if (outcome.kind === 'sent') {
          metrics.pushDelay.observe((clock.now() - event.at) / 1000);
        }
      });
    } finally {
      clearInterval(noting);
      const dueAt = nextAttemptAt(event, { attempts, askedWait }, clock.now());
      const retry = { attempts: attempts + 1, due_at: new Date(dueAt) };
      await followUp(batch, results);
      await saveProgress(db, id, [...owed], retry);
    }
  }

  return async batchId => {
    const batch = await readDueBatch(db, batchId, clock.now());
    if (!batch) return;

    await advisers.board.reread();
    const outcome = reasonToDrop(
      batch.event,
      advisers.board.statusOf,
      clock.now()
    );
    if (!outcome) return deliver(batch);

    metrics.pushes.inc(
      { platform: batch.platform, outcome },
      batch.deviceIds.length
    );
    await saveProgress(db, batchId, []);
  };
}
