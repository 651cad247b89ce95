// The fine print of the federal rules, as a driver needs to hear it.

import type { Translated } from '@spanlight/shared';

export function opensForShipsOf(tons: string): Translated {
  return {
    en: `It can rise at any hour for a ship of ${tons} tons or more, or for its tug.`,
    es: `Puede subir a cualquier hora para un buque de ${tons} toneladas o más, o para su remolcador.`,
  };
}

export function nightNotice(notice: Translated): Translated {
  return {
    en: `Raises are rarer from 11 PM to 7 AM, when boats must call ${notice.en} ahead.`,
    es: `Sube menos entre las 11 p.m. y las 7 a.m., cuando los barcos deben avisar con ${notice.es} de antelación.`,
  };
}

export const EXCEPTIONS = {
  emergencies: {
    en: 'It can rise at any hour for a vessel in an emergency.',
    es: 'Puede subir a cualquier hora para una embarcación en una emergencia.',
  },
  clearsTraffic: {
    en: 'A boat may be kept waiting up to 10 minutes while cars clear, unless it is towing.',
    es: 'Un barco puede tener que esperar hasta 10 minutos mientras pasan los autos, salvo que vaya remolcando.',
  },
  anyTug: {
    en: 'It can rise at any hour for tugs, U.S. government vessels, and boats that would be in danger if they waited.',
    es: 'Puede subir a cualquier hora para remolcadores, buques del gobierno de EE. UU. y barcos que correrían peligro si esperaran.',
  },
  towingTugs: {
    en: 'It can rise at any hour for tugs that are towing and for U.S. government vessels.',
    es: 'Puede subir a cualquier hora para remolcadores con carga y buques del gobierno de EE. UU.',
  },
  montlakeOverlaps: {
    en: 'The rule puts April 30 and September 1 in both seasons; we show the shorter summer hours. It also lists half-hourly openings from 6 to 6:30 PM, inside the evening window; we show the window.',
    es: 'La norma incluye el 30 de abril y el 1 de septiembre en ambas temporadas; mostramos el horario de verano, que es más corto. También prevé aperturas cada media hora de 6 a 6:30 p.m., dentro del horario sin aperturas; mostramos ese horario.',
  },
  tugsInPractice: {
    en: 'The rule makes no exception for tugs, but the city says that they are let through.',
    es: 'La norma no hace excepción para los remolcadores, pero según la ciudad se les deja pasar.',
  },
  yachtShow: {
    en: "For a week before and four days after February's Miami Beach yacht show, from 10 AM to 4 PM, it opens for 10 minutes at the top of each hour. Those dates change, so the times shown here leave them out.",
    es: 'Desde una semana antes hasta cuatro días después de la feria de yates de Miami Beach, en febrero, abre 10 minutos a cada hora en punto, de 10 a.m. a 4 p.m. Las fechas cambian, así que estos horarios no las incluyen.',
  },
  railroad: {
    en: 'Boats heading upriver may be kept waiting while the railroad bridge nearby is down for a train.',
    es: 'Los barcos que van río arriba pueden tener que esperar mientras pasa un tren por el puente ferroviario cercano.',
  },
  mayWeekend: {
    en: 'We take the first weekend in May to be its first Saturday and the day after.',
    es: 'Tomamos como primer fin de semana de mayo su primer sábado y el día siguiente.',
  },
} satisfies Record<string, Translated>;
