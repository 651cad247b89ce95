// A TCP proxy on loopback that can fail as a network does.

import { EventEmitter } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { listenOnLoopback } from '../../dev/simulator/part';

/** `target()` is asked for each new connection's `{ host, port }`. */
export async function openProxy(target) {
  /** Emits `sent` with what a client sends, before passing it on. */
  const traffic = new EventEmitter();
  const links = new Set();
  let fault = null;

  function relay(link, from, to) {
    from
      .on('data', chunk => link.isLost || to.write(chunk))
      .on('close', () => link.isLost || to.end());
  }

  const server = createServer({ noDelay: true }, near => {
    near.on('error', () => {});
    if (fault === 'cut') return near.resetAndDestroy();
    const link = { near, isLost: fault === 'silence' };
    links.add(link);
    if (link.isLost) return;

    link.far = connect({ ...target(), noDelay: true }).on('error', () => {});
    near.on('data', chunk => traffic.emit('sent', chunk));
    relay(link, near, link.far);
    relay(link, link.far, near);
  });

  function cut() {
    fault = 'cut';
    for (const { near, far } of links) {
      near.destroy();
      far?.destroy();
    }
    links.clear();
  }

  return {
    port: await listenOnLoopback(server),
    traffic,
    cut,
    /** Swallows every byte, and tells neither side. */
    silence() {
      fault = 'silence';
      for (const link of links) link.isLost = true;
    },
    /** New connections work. Clients are never told that the old ones died. */
    mend() {
      fault = null;
      for (const { far, isLost } of links) if (isLost) far?.destroy();
    },
    close() {
      cut();
      server.close();
    },
  };
}

/** Its `url` reaches the same database through the proxy. */
export async function openDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await openProxy(() => ({ host, port }));
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}
