// What an alert says: the bridge and its state in the title, the local time
// first in the body.

import {
  sentence,
  timeInWords,
  toIso,
  withSpanishArticle as theHour,
  zoneInWords,
  type Language,
  type PushMessage,
} from '@spanlight/shared';
import { findBridge } from '../bridges/findBridge';
import type { AlertEvent } from '../outbox/alertEvents';

/** What is worth adding at the moment of sending. */
export interface Advice {
  flowingNearby?: string;
  backDownInMin?: number | null;
  risesInMin?: number;
  heldBy?: { kind: 'noRaise' | 'scheduled'; until: number };
}

const EN = {
  up: (bridge: string) => `${bridge} is up`,
  down: (bridge: string) => `${bridge} is down`,
  traffic: { up: 'Traffic stopped', down: 'Traffic flowing' },
  seen: (time: string) => `at ${time}`,
  found: (time: string) => `as of ${time}`,
  byDrivers: 'Reported by drivers',
  backDown: (minutes: number) =>
    `Back down in about ${minutes} min (a prediction)`,
  flowing: (bridge: string) => `${bridge} is flowing`,
  headsUp: (bridge: string, minutes: number) =>
    `${bridge} may rise ${minutes > 0 ? `in ${minutes} min` : 'any minute'}`,
  vessel: (name: string) => `${name || 'A vessel'} is heading there`,
  noRaise: (time: string) => `A no-raise window may hold it until ${time}`,
  scheduled: (time: string) => `It may wait for the ${time} scheduled opening`,
  prediction: 'A prediction, not a guarantee',
  test: 'Test alert from Spanlight',
  testBody: 'Alerts reach this phone.',
};

const ES: typeof EN = {
  up: bridge => `${bridge} está levantado`,
  down: bridge => `${bridge} ya bajó`,
  traffic: { up: 'Tráfico detenido', down: 'Tráfico fluyendo' },
  seen: time => `desde ${theHour(time)}`,
  found: time => `a ${theHour(time)}`,
  byDrivers: 'Reportado por conductores',
  backDown: minutes => `Bajará en aprox. ${minutes} min (predicción)`,
  flowing: bridge => `El tráfico fluye en ${bridge}`,
  headsUp: (bridge, minutes) =>
    `${bridge} podría subir en ${minutes > 0 ? `${minutes} min` : 'cualquier momento'}`,
  vessel: name => `${name || 'Una embarcación'} se acerca`,
  noRaise: time =>
    `Un horario sin aperturas podría retenerla hasta ${theHour(time)}`,
  scheduled: time =>
    `Podría esperar la apertura programada de ${theHour(time)}`,
  prediction: 'Es una predicción, no una garantía',
  test: 'Alerta de prueba de Spanlight',
  testBody: 'Las alertas llegan a este teléfono.',
};

export function wordAlert(
  { at, subject }: AlertEvent,
  { flowingNearby, backDownInMin, risesInMin = 0, heldBy }: Advice,
  language: Language
): PushMessage {
  const words = { en: EN, es: ES }[language];
  if (subject.kind === 'test') {
    return {
      title: words.test,
      body: words.testBody,
      tag: 'test',
      at: toIso(at),
    };
  }

  const { id, name, tz } = findBridge(subject.bridgeId);
  // We don't know the phone's zone, so the time always names its own.
  const moment = subject.kind === 'headsUp' ? at : subject.since;
  const time = `${timeInWords(moment, tz, language)} ${zoneInWords(moment, tz)}`;
  const message = (
    title: string,
    tag: string,
    lines: unknown[]
  ): PushMessage => ({
    title,
    body: lines
      .filter(line => typeof line === 'string')
      .map(sentence)
      .join(' '),
    tag,
    at: toIso(at),
    bridgeId: id,
  });

  if (subject.kind === 'headsUp') {
    // A tag of its own: "may rise" must never replace "is up".
    return message(words.headsUp(name, risesInMin), `${id}.vessel`, [
      `${words.vessel(subject.vesselName)} ${words.found(time)}`,
      heldBy && words[heldBy.kind](timeInWords(heldBy.until, tz, language)),
      words.prediction,
    ]);
  }

  const when = subject.sinceExact ? words.seen(time) : words.found(time);
  return message(words[subject.kind](name), id, [
    `${words.traffic[subject.kind]} ${when}`,
    subject.source === 'community' && words.byDrivers,
    backDownInMin && words.backDown(backDownInMin),
    flowingNearby && words.flowing(flowingNearby),
  ]);
}
