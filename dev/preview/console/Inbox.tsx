// The mail that the local SMTP server has received, newest first.

import { useEffect, useState, type ReactElement } from 'react';
import type { Mail } from '../../../packages/server/src/gateways/mail';
import { MODERATOR_EMAIL } from '../../simulator/protocol';
import { askSimulator } from '../../standIns/askSimulator';
import { SIM_URL, world } from '../state/world';
import { Panel } from './controls';

export default function Inbox(): ReactElement {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(
    () =>
      world.watch(
        () =>
          void askSimulator<Mail[]>(`${SIM_URL}/mail`).then(setMails, () => {})
      ),
    []
  );

  return (
    <Panel title="Inbox">
      <p>
        The moderator is <strong>{MODERATOR_EMAIL}</strong>
      </p>
      {mails.length === 0 && <p>No mail yet.</p>}
      {mails
        .slice(-3)
        .reverse()
        .map(({ to, subject, text }, index) => (
          <article key={mails.length - index}>
            <strong>{subject}</strong>
            <p>To {to}</p>
            {text}
          </article>
        ))}
    </Panel>
  );
}
