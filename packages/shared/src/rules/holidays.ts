// Federal holidays, on the day that they are observed.

import { allForYear } from '@18f/us-federal-holidays';

const holidaysByYear = new Map<number, Map<string, string>>();

function holidaysAround(year: number): Map<string, string> {
  // A New Year's Day that falls on a Saturday is observed in the year before.
  const holidays = [...allForYear(year), ...allForYear(year + 1)];
  return new Map(holidays.map(({ dateString, name }) => [dateString, name]));
}

/** The holiday's English name, or null on any other date (YYYY-MM-DD). */
export function holidayOn(date: string): string | null {
  const year = Number(date.slice(0, 4));
  const holidays = holidaysByYear.get(year) ?? holidaysAround(year);
  holidaysByYear.set(year, holidays);
  return holidays.get(date) ?? null;
}
