// Who may report, and how often.

import { MINUTE, Refusal, toIso, type User } from '@spanlight/shared';

const REPORT_EVERY = 5 * MINUTE;

interface Attempt {
  user: User;
  nearBridge: boolean;
  /** When this user last reported on this bridge. */
  lastReportAt: number | undefined;
}

export function checkMayReport(
  { user, nearBridge, lastReportAt = -Infinity }: Attempt,
  now: number
): void {
  if (user.suspendedUntil) {
    throw new Refusal(
      'suspended',
      'Your reporting is suspended.',
      user.suspendedUntil
    );
  }
  if (user.underAge) {
    throw new Refusal('under_age', 'You must be 13 or older to report.');
  }
  if (!user.ageConfirmed) {
    throw new Refusal('age_required', 'Confirm that you are 13 or older.');
  }
  if (!user.rulesAcceptedAt) {
    throw new Refusal('rules_required', 'Accept the community rules first.');
  }
  if (!nearBridge) {
    throw new Refusal('too_far', 'You must be within 500 m of the bridge.');
  }
  if (now - lastReportAt < REPORT_EVERY) {
    throw new Refusal(
      'report_limit',
      'You can report a bridge once every 5 minutes.',
      toIso(lastReportAt + REPORT_EVERY)
    );
  }
}
