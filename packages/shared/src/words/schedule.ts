// A schedule in words. These sentences are made from the data that the rules
// run on, so the two cannot drift apart.

import type { Bridge, Period, Schedule } from '../schemas/bridge';
import type { Language } from '../schemas/common';
import { toMinute } from '../time/localTime';
import {
  dateInWords,
  daysInWords,
  listInWords,
  minuteInWords,
  sentence,
} from './calendar';

const WORDS = {
  en: {
    allDay: 'all day',
    hours: (start: string, end: string) => `${start} to ${end}`,
    dates: (from: string, to: string) => `from ${from} to ${to}`,
    mayWeekend: 'on the first weekend in May',
    none: '',
    'exempt-federal': 'except federal holidays',
    'exempt-federal-but-columbus':
      'except federal holidays other than Columbus Day',
    noRaise: 'the bridge need not open',
    onlyAt: (minutes: string) => `the bridge need open only at ${minutes}`,
    onSignal: 'The bridge opens when a boat asks, within any limits below.',
  },
  es: {
    allDay: 'todo el día',
    hours: (start: string, end: string) => `de ${start} a ${end}`,
    dates: (from: string, to: string) => `del ${from} al ${to}`,
    mayWeekend: 'el primer fin de semana de mayo',
    none: '',
    'exempt-federal': 'salvo feriados federales',
    'exempt-federal-but-columbus':
      'salvo feriados federales que no sean el Día de Colón',
    noRaise: 'el puente no está obligado a abrir',
    onlyAt: (minutes: string) =>
      `el puente solo debe abrir en los minutos ${minutes}`,
    onSignal:
      'El puente abre cuando una embarcación lo pide, con los límites que siguen.',
  },
};

/** "7:00 AM to 9:00 AM" */
export function rangeInWords(
  { start, end }: Pick<Period, 'start' | 'end'>,
  language: Language
): string {
  return start === '00:00' && end === '24:00'
    ? WORDS[language].allDay
    : WORDS[language].hours(
        minuteInWords(toMinute(start), language),
        minuteInWords(toMinute(end), language)
      );
}

/** "weekdays, 7:00 AM to 9:00 AM" */
export function hoursInWords(
  period: Pick<Period, 'days' | 'start' | 'end'>,
  language: Language
): string {
  return `${daysInWords(period.days, language)}, ${rangeInWords(period, language)}`;
}

function seasonInWords({ season }: Period, language: Language): string {
  if (season === null) return '';
  if (season === 'first-weekend-in-may') return WORDS[language].mayWeekend;
  return WORDS[language].dates(
    dateInWords(season.from, language),
    dateInWords(season.to, language)
  );
}

/** The season and the holidays that qualify a period, or nothing. */
export function conditionsInWords(period: Period, language: Language): string {
  return [seasonInWords(period, language), WORDS[language][period.holidays]]
    .filter(Boolean)
    .join(', ');
}

/** ":00 and :30" */
export function openingMinutesInWords(
  minutes: number[],
  language: Language
): string {
  return listInWords(
    minutes.map(minute => `:${String(minute).padStart(2, '0')}`),
    language
  );
}

/** Our own full restatement of a bridge's rule, a paragraph per line. */
export function restateRule(
  bridge: Schedule & Pick<Bridge, 'exceptions'>,
  language: Language
): string {
  const words = WORDS[language];
  const paragraph = (period: Period, effect: string): string => {
    const when = [
      hoursInWords(period, language),
      conditionsInWords(period, language),
    ];
    return sentence(`${when.filter(Boolean).join(', ')}: ${effect}`);
  };
  return [
    words.onSignal,
    ...bridge.noRaiseWindows.map(window => paragraph(window, words.noRaise)),
    ...bridge.scheduledOpenings.map(period =>
      paragraph(
        period,
        words.onlyAt(openingMinutesInWords(period.minutes, language))
      )
    ),
    ...bridge.exceptions.map(exception => exception[language]),
  ].join('\n');
}
