// An SMTP server that keeps what it receives, for the console's inbox.

import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import type { Mail } from '../../packages/server/src/gateways/mail';
import { listenOnLoopback, type SimContext, type SimPart } from './part';

export async function simulateMail({ router }: SimContext): Promise<SimPart> {
  const inbox: Mail[] = [];
  let working = true;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(working ? null : new Error(`Try ${address} again later`)),
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await PostalMime.parse(
        await buffer(stream)
      );
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      inbox.push({ to, subject, text: text.trim() });
      done();
    },
  });
  const port = await listenOnLoopback(smtp.server);

  router.get('/mail', (_request, response) => void response.json(inbox));
  router.post('/mail-server', (request, response) => {
    ({ working } = z.object({ working: z.boolean() }).parse(request.body));
    response.json({ working });
  });

  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Spanlight <spanlight@example.com>',
    },
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
