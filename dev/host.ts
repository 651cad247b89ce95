// One loopback address for everything: the server under /api, the simulator
// under /sim, and the preview at the root.

import { createServer, type Server } from 'node:http';
import express, { type Express } from 'express';
import type { Backend } from '../packages/server/src/backend';
import type { Simulator } from './simulator';
import { listenOnLoopback } from './simulator/part';

export interface Host {
  origin: string;
  app: Express;
  server: Server;
  /** Replaced when the world is started afresh. */
  simulator?: Simulator;
  backend?: Backend;
  close(): void;
}

export async function openHost(port = 0): Promise<Host> {
  const app = express().disable('x-powered-by');
  const server = createServer(app);
  const host: Host = {
    origin: `http://127.0.0.1:${await listenOnLoopback(server, port)}`,
    app,
    server,
    close: () => server.close().closeAllConnections(),
  };

  app.use('/api', (request, response) => {
    if (host.backend) host.backend.server.emit('request', request, response);
    else response.sendStatus(503);
  });
  app.use('/sim', (request, response, next) => {
    if (host.simulator) host.simulator.handler(request, response, next);
    else response.sendStatus(503);
  });
  server.on('upgrade', (request, socket, head) => {
    if (!request.url?.startsWith('/api/')) return;
    request.url = request.url.slice('/api'.length);
    if (host.backend)
      host.backend.server.emit('upgrade', request, socket, head);
    else socket.destroy();
  });
  return host;
}
