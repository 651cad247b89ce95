// Times, days and dates in words, the same in the app, in alerts and in mail.

import type { Language, TimeZone } from '../schemas/common';
import { localTime } from '../time/localTime';
import { moment } from '../time/moment';

const WORDS = {
  en: {
    days: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    halves: ['AM', 'PM'],
    and: 'and',
    sets: { '0123456': 'every day', '12345': 'weekdays', '06': 'weekends' },
  },
  es: {
    days: 'domingo lunes martes miércoles jueves viernes sábado'.split(' '),
    months: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
    halves: ['a.m.', 'p.m.'],
    and: 'y',
    sets: {
      '0123456': 'todos los días',
      '12345': 'de lunes a viernes',
      '06': 'fines de semana',
    },
  },
};

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Ends a sentence with one full stop, also after "p.m.". */
export function sentence(text: string): string {
  return capitalised(text).replace(/\.?$/, '.');
}

export function listInWords(items: string[], language: Language): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${WORDS[language].and} ${items.at(-1)}`;
}

/** "7:35 AM" for a minute of the day. */
export function minuteInWords(minute: number, language: Language): string {
  const hour = Math.floor(minute / 60) % 24;
  const half = WORDS[language].halves[hour < 12 ? 0 : 1];
  return `${hour % 12 || 12}:${String(minute % 60).padStart(2, '0')} ${half}`;
}

export function timeInWords(
  at: number,
  tz: TimeZone,
  language: Language
): string {
  return minuteInWords(localTime(at, tz).minute, language);
}

/** Spanish puts an article before a time: "la 1:05", but "las 2:05". */
export function withSpanishArticle(time: string): string {
  return `${time.startsWith('1:') ? 'la' : 'las'} ${time}`;
}

/** "EST" or "PDT". */
export function zoneInWords(at: number, tz: TimeZone): string {
  return moment.tz(at, tz).zoneAbbr();
}

export function dayInWords(day: number, language: Language): string {
  return WORDS[language].days[day] ?? '';
}

/** "weekdays", or "Monday, Wednesday and Sunday". */
export function daysInWords(days: number[], language: Language): string {
  const sets: Record<string, string> = WORDS[language].sets;
  const mondayFirst = [...days].sort((a, b) => (a || 7) - (b || 7));
  return (
    sets[[...days].sort().join('')] ??
    listInWords(
      mondayFirst.map(day => dayInWords(day, language)),
      language
    )
  );
}

/** "Apr 30" for a date that ends in MM-DD. */
export function dateInWords(date: string, language: Language): string {
  const month = WORDS[language].months[Number(date.slice(-5, -3)) - 1];
  const day = Number(date.slice(-2));
  return language === 'es' ? `${day} de ${month}` : `${month} ${day}`;
}
