// Plain-text mail, through the SMTP server named in settings.

import { SECOND } from '@spanlight/shared';
import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

export function smtpMailer(url: string, from: string): SendMail {
  const transport = createTransport({
    url,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  return async ({ to, subject, text }) => {
    // As an object, the address can never be read as a list of addresses.
    const recipient = { name: '', address: to };
    await transport
      .sendMail({ from, to: recipient, subject, text })
      .catch(({ code }: NodeJS.ErrnoException) => {
        // The server's own words repeat the address, and errors are logged.
        throw new Error(`The mail was not accepted (${code})`);
      });
  };
}
