// Wall-clock time at a bridge. "Today", days and windows all mean this time.

import type { TimeZone } from '../schemas/common';
import { moment } from './moment';
import { DAY, MINUTE, toIso } from './units';

export interface LocalTime {
  /** YYYY-MM-DD */
  date: string;
  /** 0 is Sunday. */
  day: number;
  /** Whole minutes after midnight on the wall clock. */
  minute: number;
}

export const MINUTES_PER_DAY = DAY / MINUTE;

/** How far the zone's wall clock is ahead of UTC at an instant. */
export function zoneOffset(at: number, tz: TimeZone): number {
  const zone = moment.tz.zone(tz);
  if (!zone) throw new Error(`Time zone ${tz} is missing from zones.ts`);
  return -zone.utcOffset(at) * MINUTE;
}

export function localTime(at: number, tz: TimeZone): LocalTime {
  const wall = new Date(at + zoneOffset(at, tz));
  return {
    date: toIso(wall).slice(0, 10),
    day: wall.getUTCDay(),
    minute: wall.getUTCHours() * 60 + wall.getUTCMinutes(),
  };
}

/** The instant at which a wall clock shows that minute of that date. */
export function instantAt(date: string, minute: number, tz: TimeZone): number {
  const wall = toIso(Date.parse(date) + minute * MINUTE).slice(0, -1);
  return moment.tz(wall, tz).valueOf();
}

export function addDays(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

export function dayOf(date: string): number {
  return new Date(date).getUTCDay();
}

/** "07:35" is minute 455. */
export function toMinute(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

export function toClockTime(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
