// The three e-mails that Spanlight sends.

import type { Language, SuspensionReason } from '@spanlight/shared';
import type { Mail } from '../../gateways/mail';

export type Letter = Omit<Mail, 'to'>;

export function codeLetter(
  language: Language,
  code: string,
  minutes: number
): Letter {
  return {
    en: {
      subject: 'Your Spanlight moderator code',
      text: `Your sign-in code is ${code}.\n\nIt works once, within ${minutes} minutes. If you did not ask for it, ignore this message.`,
    },
    es: {
      subject: 'Tu código de moderación de Spanlight',
      text: `Tu código de acceso es ${code}.\n\nSirve una sola vez, durante ${minutes} minutos. Si no lo pediste, ignora este mensaje.`,
    },
  }[language];
}

export function suspensionLetter(
  language: Language,
  reason: SuspensionReason,
  until: Date
): Letter {
  // We don't know where the reader lives, so the time names its zone.
  const end = new Intl.DateTimeFormat(`${language}-US`, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'America/New_York',
  }).format(until);
  const byStrikes = reason === 'strikes';
  return {
    en: {
      subject: 'Your Spanlight reporting is suspended',
      text: `You can't report bridges until ${end} (Eastern time), because ${
        byStrikes
          ? 'three of your reports contradicted the official feed'
          : 'a moderator found that your reports broke the community rules'
      }.\n\nLive status, your stars and your alerts keep working.`,
    },
    es: {
      subject: 'Tus reportes en Spanlight están suspendidos',
      text: `No podrás reportar puentes hasta el ${end} (hora del este), porque ${
        byStrikes
          ? 'tres de tus reportes contradijeron la fuente oficial'
          : 'un moderador determinó que tus reportes incumplen las normas de la comunidad'
      }.\n\nEl estado en vivo, tus favoritos y tus alertas siguen funcionando.`,
    },
  }[language];
}

export function deletionLetter(language: Language): Letter {
  return {
    en: {
      subject: 'Your Spanlight account is deleted',
      text: 'We have deleted your account, with its stars, alert windows and devices. Your past reports no longer point to you, and we forget this address once this message is sent.\n\nIf you subscribe to Pro, cancel it in your app store: we cannot do that for you.',
    },
    es: {
      subject: 'Tu cuenta de Spanlight se eliminó',
      text: 'Eliminamos tu cuenta, con sus favoritos, horarios de alerta y dispositivos. Tus reportes anteriores ya no están vinculados a ti, y olvidaremos esta dirección en cuanto salga este mensaje.\n\nSi tienes Pro, cancela la suscripción en tu tienda de aplicaciones: no podemos hacerlo por ti.',
    },
  }[language];
}
