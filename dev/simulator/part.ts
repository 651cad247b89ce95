// What each part of the simulated outside world is handed, and hands back.

import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import type { Clock } from '@spanlight/shared';
import type { Router } from 'express';

export interface SimContext {
  clock: Clock;
  /** Where `router` is served, such as http://127.0.0.1:8080/sim */
  url: string;
  /** For controls and for HTTP services. JSON and form bodies are parsed. */
  router: Router;
}

export interface SimPart {
  /** The server's settings that point it at this part. */
  settings: Record<string, string>;
  stop?(): Promise<void>;
}

/** Listens on a free loopback port, or on the one given, and returns it. */
export async function listenOnLoopback(
  server: Server,
  port = 0
): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}
