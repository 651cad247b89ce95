// Times, lengths and distances in the app's language.

import {
  addDays,
  capitalised,
  dateInWords,
  dayInWords,
  dayOf,
  localTime,
  MINUTE,
  minuteInWords,
  moment,
  timeInWords,
  zoneInWords,
  zoneOffset,
  type Language,
  type TimeZone,
} from '@spanlight/shared';
import type { TFunction } from 'i18next';

const METRES_PER_MILE = 1609.344;

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export interface Wording {
  t: TFunction;
  language: Language;
  /** "1 h 5 min" */
  length(minutes: number): string;
  /** A raise never reads as "0 min". */
  raiseLength(seconds: number): string;
  distance(metres: number): string;
  /** In the bridge's zone, which is named when the phone's differs. */
  time(at: number | string, tz: TimeZone): string;
  /** As `time`, with the date too unless it is that of `now`. */
  timeAndDate(at: string, tz: TimeZone, now?: number): string;
  phoneTime(at: number | string): string;
  /** "Monday, Jan 11" */
  date(date: string): string;
  /** "Today", "Yesterday" or the date. */
  pastDate(date: string, today: string): string;
  shortDay(day: number): string;
  hour(hour: number): string;
  raises(count: number): string;
}

export function phoneDate(at: number | string): string {
  return moment(at).format('YYYY-MM-DD');
}

/** Null when the phone keeps the same time as the bridge. */
export function foreignZone(at: number, tz: TimeZone): string | null {
  const isSame = moment(at).utcOffset() * MINUTE === zoneOffset(at, tz);
  return isSame ? null : zoneInWords(at, tz);
}

function lengthInWords(minutes: number): string {
  const length = moment.duration(Math.round(minutes), 'minutes');
  const [d, h, m] = [
    Math.floor(length.asDays()),
    length.hours(),
    length.minutes(),
  ];
  if (d > 0) return `${d} d ${h} h`;
  return h > 0 ? `${h} h ${m} min` : `${m} min`;
}

export function wordingFor(t: TFunction, language: Language): Wording {
  function time(instant: number | string, tz: TimeZone): string {
    const at = new Date(instant).getTime();
    return [timeInWords(at, tz, language), foreignZone(at, tz)]
      .join(' ')
      .trim();
  }

  function date(day: string): string {
    return `${dayInWords(dayOf(day), language)}, ${dateInWords(day, language)}`;
  }

  return {
    t,
    language,
    time,
    date,
    length: lengthInWords,
    raiseLength: seconds => lengthInWords(Math.max(1, seconds / 60)),
    distance(metres) {
      const miles = metres / METRES_PER_MILE;
      return `${Math.max(miles, 0.1).toFixed(miles < 10 ? 1 : 0)} mi`;
    },
    timeAndDate(at, tz, now) {
      const day = localTime(Date.parse(at), tz).date;
      const isToday = now !== undefined && day === localTime(now, tz).date;
      return isToday
        ? time(at, tz)
        : `${dateInWords(day, language)}, ${time(at, tz)}`;
    },
    phoneTime: at =>
      minuteInWords(moment(at).hours() * 60 + moment(at).minutes(), language),
    pastDate(day, today) {
      if (day === today) return t('common.today');
      return day === addDays(today, -1)
        ? t('common.yesterday')
        : capitalised(date(day));
    },
    shortDay: day => capitalised(dayInWords(day, language)).slice(0, 3),
    hour: hour => minuteInWords(hour * 60, language).replace(':00', ''),
    raises: n => t(n === 1 ? 'common.oneRaise' : 'common.raises', { n }),
  };
}
