// The real server, over HTTP and socket.io. Everything it sends is checked
// against the shared contract before the app believes it.

import {
  bridgeStatusSchema,
  callOverHttp,
  radarSourceSchema,
  SECOND,
  statusBoardSchema,
  vesselSchema,
  type ClientEvents,
  type ServerEvents,
} from '@spanlight/shared';
import { io, type Socket } from 'socket.io-client';
import { z } from 'zod';
import type {
  Backend,
  LiveConnection,
  LiveListeners,
} from '../platform/backend';

const vesselsSchema = z.tuple([z.array(vesselSchema), radarSourceSchema]);

/** A message that we cannot read changes nothing, and the status ages. */
function ifValid<T>(
  schema: z.ZodType<T>,
  message: unknown,
  take: (valid: T) => void
): void {
  const result = schema.safeParse(message);
  if (result.success) take(result.data);
}

function connect(serverUrl: string, listeners: LiveListeners): LiveConnection {
  const [, origin, prefix] = /^(\w+:\/\/[^/]+)(.*)$/.exec(serverUrl) ?? [];
  const socket: Socket<ServerEvents, ClientEvents> = io(origin, {
    path: `${prefix}/socket.io`,
    transports: ['websocket'],
    // Jitter, so that a server's restart does not bring every phone at once.
    randomizationFactor: 0.9,
    reconnectionDelay: 1.5 * SECOND,
    reconnectionDelayMax: 8 * SECOND,
  });

  socket.on('connect', listeners.connected);
  socket.on('disconnect', listeners.dropped);
  socket.on('watchEnded', listeners.watchEnded);
  socket.on('statuses', board =>
    ifValid(statusBoardSchema, board, listeners.statuses)
  );
  socket.on('status', status =>
    ifValid(bridgeStatusSchema, status, listeners.status)
  );
  socket.on('vessels', (...message) =>
    ifValid(vesselsSchema, message, valid => listeners.vessels(...valid))
  );

  return {
    watch: request => void socket.emit('watch', request),
    unwatch: () => void socket.emit('unwatch'),
    close: () => void socket.close(),
  };
}

export function createHttpBackend(serverUrl: string): Backend {
  const baseUrl = serverUrl.replace(/\/$/, '');
  let token: string | null = null;
  return {
    authorize(session) {
      token = session;
    },
    call: (endpoint, input) =>
      callOverHttp({ fetch, baseUrl, token }, endpoint, input),
    connect: listeners => connect(baseUrl, listeners),
  };
}
