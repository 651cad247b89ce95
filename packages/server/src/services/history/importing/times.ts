// Reads dates and times as logs and spreadsheets spell them, and never guesses.

import {
  DAY,
  MINUTE,
  moment,
  SECOND,
  zoneOffset,
  type TimeZone,
} from '@spanlight/shared';

export const DATE_ORDERS = ['mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The message says what is wrong with a row. The reader adds its line. */
export class BadRow extends Error {}

const STAMP =
  /^(?<date>.{6,30}?)[T\s,]{1,3}(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d(?:\.\d+)?))?\s?(?<half>[AP]M)?\s?(?<offset>Z|UTC|GMT|[+-][01]\d(?::?[0-5]\d)?)?$/i;

const DAY_AND_MONTH = /^(\d\d?)[/.-](\d\d?)[/.-]/;

/** With every separator read as a space. */
const PLAIN_DATES = [
  'YYYY MM DD',
  'DD MMM YYYY',
  'DD MMM YY',
  'DD MMMM YYYY',
  'MMM DD YYYY',
  'MMMM DD YYYY',
];
const ORDERED_DATES: Record<DateOrder, string[]> = {
  mdy: ['MM DD YYYY', 'MM DD YY'],
  dmy: ['DD MM YYYY', 'DD MM YY'],
};

/** One 25/10/2017 settles what 01/11/2017 means in the same file. */
export function evidentDateOrder(stamps: string[]): DateOrder | undefined {
  for (const stamp of stamps) {
    const [, first, second] = DAY_AND_MONTH.exec(stamp) ?? [];
    if (Number(first) > 12) return 'dmy';
    if (Number(second) > 12) return 'mdy';
  }
  return undefined;
}

function readDate(text: string, order: DateOrder | undefined): number {
  if (!order && DAY_AND_MONTH.test(text)) {
    throw new BadRow(
      `"${text}" could have the month or the day first. Add --dates mdy or --dates dmy.`
    );
  }
  const words = text.replace(/[\s,/.-]+/g, ' ').replace(/\b\d\b/g, '0$&');
  const formats = [...PLAIN_DATES, ...(order ? ORDERED_DATES[order] : [])];
  const midnight = moment.utc(words, formats, 'en', true).valueOf();
  // Spreadsheets show an empty date as 1899 or 1900.
  if (!(midnight > 0)) throw new BadRow(`"${text}" is not a usable date.`);
  return midnight;
}

function hourOfDay(hour: number, half: string | undefined): number {
  if (!half || hour > 12) return hour;
  return (hour % 12) + (half.toUpperCase() === 'PM' ? 12 : 0);
}

function offsetMs(offset: string): number {
  const digits = offset.replace(/\D/g, '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return (offset.startsWith('-') ? -minutes : minutes) * MINUTE;
}

function instantsShowing(wall: number, tz: TimeZone): number[] {
  const offsets = [zoneOffset(wall - DAY, tz), zoneOffset(wall + DAY, tz)];
  return [...new Set(offsets)]
    .map(offset => wall - offset)
    .filter(at => at + zoneOffset(at, tz) === wall);
}

/**
 * The instants that a stamp can mean, earliest first: two in the hour that the
 * clocks repeat. `zone` is for a stamp that names none.
 */
export type ReadTime = (
  text: string,
  zone: TimeZone | 'utc' | undefined
) => number[];

export function timeReader(order: DateOrder | undefined): ReadTime {
  // A large file holds each date hundreds of times, and reading one is slow.
  const midnights = new Map<string, number>();

  return (text, zone) => {
    const { date, hour, minute, second, half, offset } =
      STAMP.exec(text)?.groups ?? {};
    if (!date) {
      throw new BadRow(
        `"${text.slice(0, 60)}" is not a date and time, such as 2017-10-25T16:52:45Z.`
      );
    }
    const midnight = midnights.get(date) ?? readDate(date, order);
    midnights.set(date, midnight);
    const wall =
      midnight +
      (hourOfDay(Number(hour), half) * 60 + Number(minute)) * MINUTE +
      Math.round(Number(second ?? 0) * SECOND);

    if (offset) return [wall - offsetMs(offset)];
    if (!zone) {
      throw new BadRow(
        `"${text}" names no time zone. Add --zone utc, or --zone local for the bridge's own clock.`
      );
    }
    const instants = zone === 'utc' ? [wall] : instantsShowing(wall, zone);
    if (instants.length === 0) {
      throw new BadRow(`"${text}" is in the hour that daylight saving skips.`);
    }
    return instants;
  };
}
