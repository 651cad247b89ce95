// Live updates. Each process tells its own sockets; only WebSocket is offered,
// so a load balancer needs no sticky routing.

import type { Server as HttpServer, IncomingMessage } from 'node:http';
import { SECOND } from '@spanlight/shared';
import { Server } from 'socket.io';
import { LIMITS } from '../config/limits';
import type { Services } from '../services';
import type { Core } from '../services/core';
import { createRadarRooms, type LiveServer } from './radarRooms';
import { perMinute } from './rateLimit';

const HEARTBEAT_EVERY = 25 * SECOND;

export interface Sockets {
  recheckAccess(uid: string): void;
  /** Closes the HTTP server too, once its requests are answered. */
  close(): Promise<void>;
}

export function serveSockets(
  server: HttpServer,
  core: Core,
  services: Services,
  admit: (request: IncomingMessage) => Promise<unknown>
): Sockets {
  const { board } = services;
  const limitMessages = perMinute(LIMITS.socketMessagesPerMinute, core.clock);
  const io: LiveServer = new Server(server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    allowRequest: (request, answer) =>
      void admit(request).then(
        () => answer(null, true),
        () => answer('rate_limited', false)
      ),
  });
  const rooms = createRadarRooms(io, core, services);

  io.on('connection', socket => {
    socket.use((_message, next) => {
      limitMessages(socket.id).then(
        () => next(),
        () => socket.conn.close()
      );
    });
    rooms.welcome(socket);
    socket.emit('statuses', board.all());
  });
  board.events.on('change', status => io.emit('status', status));

  const heartbeat = setInterval(() => {
    io.emit('statuses', board.all());
    rooms.recheck();
  }, HEARTBEAT_EVERY);

  return {
    recheckAccess: rooms.recheck,
    close() {
      clearInterval(heartbeat);
      // A phone without signal would never answer a goodbye, so we hang up.
      for (const { request } of io.sockets.sockets.values()) {
        request.socket.destroy();
      }
      // Or a load balancer could keep one busy connection open for ever.
      server.maxRequestsPerSocket = 1;
      return io.close();
    },
  };
}
