// A status in words, the same on a row, in the hero and to a screen reader.

import {
  sentence,
  type Bridge,
  type ScheduleStanding,
} from '@spanlight/shared';
import type { StatusLook } from './statusLook';
import type { Wording } from './wording';

interface StatusWords {
  label: string;
  /** The time in this state or, when it is unknown, why. */
  detail: string;
  source: string;
  age: string;
  cautions: string[];
  spoken: string;
}

export function statusWords(
  bridge: Bridge,
  look: StatusLook,
  { t, length }: Wording
): StatusWords {
  const { minutesInState, ageMin } = look;
  const wantsReport =
    look.state === 'unknown' && bridge.feedSource === 'community';

  function detail(): string {
    if (minutesInState === null) {
      return t(wantsReport ? 'status.sendOne' : 'status.noData');
    }
    const time = length(minutesInState);
    return look.sinceExact ? time : t('status.atLeast', { time });
  }

  function age(): string {
    if (ageMin === null) return t('status.never');
    return ageMin === 0
      ? t('status.justNow')
      : t('status.ago', { time: length(ageMin) });
  }

  const words = {
    label: t(wantsReport ? 'status.noReport' : `status.${look.state}`),
    detail: detail(),
    source: t(`status.${look.source}`),
    age: age(),
    cautions: [
      look.stale && t('status.stale'),
      look.disputed &&
        t(
          look.state === 'up' ? 'status.driversSayDown' : 'status.driversSayUp'
        ),
      look.unusuallyLong && t('status.unusuallyLong'),
    ].filter(caution => caution !== false),
  };
  const clauses = [
    words.label,
    words.detail,
    ...words.cautions,
    words.source,
    words.age,
  ];
  return {
    ...words,
    spoken: sentence(`${bridge.name}: ${clauses.join(', ')}`),
  };
}

export function standingWords(
  standing: ScheduleStanding,
  { tz }: Bridge,
  { t, time }: Wording
): string {
  const text =
    standing.kind === 'onRequest'
      ? t('schedule.onRequest')
      : t(`schedule.${standing.kind}`, { time: time(standing.until, tz) });
  if (!standing.holiday) return text;

  const names: Record<string, string> = t('holidays', { returnObjects: true });
  return `${text} (${names[standing.holiday] ?? standing.holiday})`;
}
