// Tells every server process that something changed, through PostgreSQL's
// NOTIFY. A signal can be missed, so each listener also has a timer.

import { EventEmitter } from 'node:events';
import { SECOND } from '@spanlight/shared';
import { sql } from 'kysely';
import pg from 'pg';
import { connectionOptions, type Db } from './database';

const SIGNALS = [
  'statuses',
  'bridges',
  'alerts',
  'vessels',
  /** An account lost a session or its entitlement changed. Holds the uid. */
  'access',
] as const;
export type Signal = (typeof SIGNALS)[number];

export interface Signals {
  on(signal: Signal, listener: (payload: string) => void): void;
  close(): Promise<void>;
}

/** In a transaction, the signal goes out when and if it commits. */
export async function announce(
  db: Db,
  signal: Signal,
  payload = ''
): Promise<void> {
  await sql`select pg_notify(${signal}, ${payload})`.execute(db);
}

export async function listenForSignals(url: string): Promise<Signals> {
  const heard = new EventEmitter();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const attempt = new pg.Client(connectionOptions(url));
    client = attempt;
    attempt.on('notification', ({ channel, payload }) =>
      heard.emit(channel, payload)
    );
    attempt.on('error', () => void attempt.end());
    attempt.once('end', () => {
      if (!closed) retry = setTimeout(() => void connect(), SECOND);
    });
    try {
      await attempt.connect();
      await attempt.query(SIGNALS.map(name => `listen "${name}"`).join(';'));
    } catch {
      await attempt.end();
    }
  }

  await connect();
  return {
    on: (signal, listener) => void heard.on(signal, listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      heard.removeAllListeners();
      await client.end();
    },
  };
}
