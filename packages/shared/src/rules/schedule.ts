// Where a bridge's federal schedule stands at an instant. A no-raise window
// means "need not open": it is never a promise that the bridge stays down.

import type { Period, Schedule } from '../schemas/bridge';
import { localTime, toMinute, type LocalTime } from '../time/localTime';
import { MINUTE } from '../time/units';
import { holidayOn } from './holidays';

export type ScheduleStanding = {
  /** Today's holiday, if it lifts a part of this bridge's schedule. */
  holiday: string | null;
} & (
  | { kind: 'noRaise'; until: number }
  | { kind: 'scheduled'; until: number }
  | { kind: 'onRequest' }
);

type LocalDay = Pick<LocalTime, 'date' | 'day'>;

export function isInSeason({ season }: Period, local: LocalDay): boolean {
  if (season === null) return true;
  const monthDay = local.date.slice(5);
  if (season === 'first-weekend-in-may') {
    // The first Saturday in May, and the Sunday after it.
    return local.day === 6
      ? monthDay >= '05-01' && monthDay <= '05-07'
      : monthDay >= '05-02' && monthDay <= '05-08';
  }
  return season.from <= season.to
    ? monthDay >= season.from && monthDay <= season.to
    : monthDay >= season.from || monthDay <= season.to;
}

function isLifted({ holidays }: Period, date: string): boolean {
  const holiday = holidayOn(date);
  if (holiday === null || holidays === 'none') return false;
  return holidays === 'exempt-federal' || holiday !== 'Columbus Day';
}

function fallsOn(period: Period, local: LocalDay): boolean {
  return period.days.includes(local.day) && isInSeason(period, local);
}

export function appliesOn(period: Period, local: LocalDay): boolean {
  return fallsOn(period, local) && !isLifted(period, local.date);
}

function covers(period: Period, local: LocalTime): boolean {
  return (
    local.minute >= toMinute(period.start) &&
    local.minute < toMinute(period.end) &&
    appliesOn(period, local)
  );
}

export function inNoRaiseWindow(schedule: Schedule, at: number): boolean {
  const local = localTime(at, schedule.tz);
  return schedule.noRaiseWindows.some(window => covers(window, local));
}

/** Whether a boat that asks in this minute gets a routine opening. */
function opensAt(schedule: Schedule, at: number): boolean {
  const local = localTime(at, schedule.tz);
  const timetable = schedule.scheduledOpenings.find(t => covers(t, local));
  return (
    !inNoRaiseWindow(schedule, at) &&
    (timetable?.minutes.includes(local.minute % 60) ?? true)
  );
}

function firstMinute(from: number, holds: (at: number) => boolean): number {
  let at = from - (from % MINUTE);
  while (!holds(at)) at += MINUTE;
  return at;
}

/** The first moment from `at` on when a boat gets a routine opening. */
export function nextRoutineOpening(schedule: Schedule, at: number): number {
  return Math.max(
    at,
    firstMinute(at, minute => opensAt(schedule, minute))
  );
}

export function scheduleStanding(
  schedule: Schedule,
  at: number
): ScheduleStanding {
  const local = localTime(at, schedule.tz);
  const lifted = [
    ...schedule.noRaiseWindows,
    ...schedule.scheduledOpenings,
  ].some(period => fallsOn(period, local) && isLifted(period, local.date));
  const holiday = lifted ? holidayOn(local.date) : null;
  const until = nextRoutineOpening(schedule, at);

  if (inNoRaiseWindow(schedule, at)) return { kind: 'noRaise', until, holiday };
  return schedule.scheduledOpenings.some(period => covers(period, local))
    ? { kind: 'scheduled', until, holiday }
    : { kind: 'onRequest', holiday };
}
