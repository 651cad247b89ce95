// Rules count time in milliseconds since 1970. ISO strings are for the wire.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** Server and app are handed their clock, so every rule reads the same time. */
export interface Clock {
  now(): number;
}

export function toIso(at: number | Date): string {
  return new Date(at).toISOString();
}

export function toIsoOrNull(at: number | Date | null): string | null {
  return at === null ? null : toIso(at);
}
