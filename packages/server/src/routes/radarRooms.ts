// Sends vessels to the sockets of Pro users who are watching a bridge, and
// stops the moment that their session or their Pro ends.

import {
  isAhead,
  radarWatchSchema,
  type ClientEvents,
  type ErrorCode,
  type RadarWatch,
  type ServerEvents,
} from '@spanlight/shared';
import type { Server, Socket } from 'socket.io';
import type { Services } from '../services';
import type { Core } from '../services/core';
import { toRefusal } from './failures';

export type LiveServer = Server<ClientEvents, ServerEvents>;
type LiveSocket = Socket<ClientEvents, ServerEvents>;

interface Watch extends RadarWatch {
  /** Set once the watcher has been let in. */
  pass?: { uid: string; expiresAt: string | null };
}

interface RadarRooms {
  welcome(socket: LiveSocket): void;
  /** Checks one account's watches again, or everyone's. */
  recheck(uid?: string): void;
}

export function createRadarRooms(
  io: LiveServer,
  core: Core,
  { sessions, billing, vessels }: Services
): RadarRooms {
  const watches = new Map<LiveSocket, Watch>();

  function send(room: string, bridgeId: string): void {
    const radar = vessels.radarOf(bridgeId);
    io.to(room).emit('vessels', radar.vessels, {
      bridgeId,
      receiver: radar.receiver,
    });
  }

  function end(socket: LiveSocket, reason?: ErrorCode): void {
    const watch = watches.get(socket);
    if (watch) void socket.leave(watch.bridgeId);
    watches.delete(socket);
    if (reason) socket.emit('watchEnded', reason);
  }

  async function check(socket: LiveSocket, watch: Watch): Promise<void> {
    // The socket may have moved on while the database was answering.
    const isCurrent = (): boolean => watches.get(socket) === watch;
    try {
      const { uid } = await sessions.driverOf(watch.token);
      const { pro, expiresAt } = await billing.entitlementOf(uid);
      if (!isCurrent()) return;
      if (!pro) return end(socket, 'pro_required');
      if (!watch.pass) send(socket.id, watch.bridgeId);
      watch.pass = { uid, expiresAt };
      await socket.join(watch.bridgeId);
    } catch (error) {
      if (isCurrent()) end(socket, toRefusal(error, core).code);
    }
  }

  vessels.events.on('update', () => {
    const watched = new Set<string>();
    for (const [socket, watch] of watches) {
      if (!watch.pass) continue;
      if (isAhead(watch.pass.expiresAt, core.clock.now())) {
        watched.add(watch.bridgeId);
        continue;
      }
      // Out at once, and back in if the subscription has been renewed.
      watch.pass = undefined;
      void socket.leave(watch.bridgeId);
      void check(socket, watch);
    }
    for (const bridgeId of watched) send(bridgeId, bridgeId);
  });

  return {
    welcome(socket) {
      socket.on('watch', request => {
        const { data: watch } = radarWatchSchema.safeParse(request);
        if (!watch) return end(socket, 'invalid_request');
        end(socket);
        watches.set(socket, watch);
        void check(socket, watch);
      });
      socket.on('unwatch', () => end(socket));
      socket.on('disconnect', () => end(socket));
    },
    recheck(uid) {
      for (const [socket, watch] of watches) {
        if (!uid || watch.pass?.uid === uid) void check(socket, watch);
      }
    },
  };
}
