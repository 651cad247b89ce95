// Tells every server process that something changed, through PostgreSQL's
// NOTIFY. A signal can be missed, so each listener also has a timer.

import { EventEmitter } from 'node:events';
import { SECOND } from '@spanlight/shared';
import { sql } from 'kysely';
import { openPool, type Db } from './database';

const LISTEN_EVERY = 2 * SECOND;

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
  const pool = openPool(url, { max: 1 }).on('connect', client =>
    client.on('notification', ({ channel, payload }) =>
      heard.emit(channel, payload)
    )
  );
  const listen = (): Promise<unknown> =>
    pool.query(SIGNALS.map(name => `listen "${name}"`).join(';'));

  await listen();
  // Asking again is harmless. It exposes a connection that has died in silence,
  // and subscribes the one that the pool opens in its place.
  const timer = setInterval(() => listen().catch(() => {}), LISTEN_EVERY);

  return {
    on: (signal, listener) => void heard.on(signal, listener),
    close() {
      clearInterval(timer);
      heard.removeAllListeners();
      return pool.end();
    },
  };
}
