// The system's pickers edit a Date. Ours is in UTC, where no time of day is
// skipped or repeated.

import { MINUTE, toClockTime, toMinute } from '@spanlight/shared';

export const PICKER_ZONE = 'UTC';
const ANY_MIDNIGHT = Date.UTC(2024, 0, 1);

export function toPickerDate(clockTime: string): Date {
  return new Date(ANY_MIDNIGHT + toMinute(clockTime) * MINUTE);
}

export function fromPickerDate(date: Date): string {
  return toClockTime(date.getUTCHours() * 60 + date.getUTCMinutes());
}
