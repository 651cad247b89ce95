// Posts to one origin over HTTP/2 connections that are kept and reused. Posts
// wait their turn here, and a connection is added only while all are full.

import { Connection, type Post, type Reply } from './connection';

/** Each carries about 100 alerts at once. */
const MAX_CONNECTIONS = 20;

interface ConnectionPool {
  /** Never rejects: null means that no reply came. */
  post(headers: Post['headers'], body: Buffer): Promise<Reply | null>;
  close(): void;
}

export function connectionPool(origin: string): ConnectionPool {
  const waiting: Post[] = [];
  let connections: Connection[] = [];
  /** Lowered when a new connection fails, until nothing is waiting. */
  let ceiling = MAX_CONNECTIONS;
  let isClosed = false;
  let nextDispatch: NodeJS.Immediate | null = null;

  /** Replies come in bursts, and posts cost less when started together. */
  function dispatchSoon(): void {
    nextDispatch ??= setImmediate(dispatch);
  }

  function dispatch(): void {
    nextDispatch = null;
    for (const connection of connections) {
      while (connection.hasRoom) {
        const post = waiting.shift();
        if (!post) return;
        connection.start(post);
      }
    }
    // Each must prove itself before the next: APNs bans a storm of connections.
    if (
      waiting.length > 0 &&
      connections.length < ceiling &&
      connections.every(({ hasAnswered }) => hasAnswered)
    ) {
      connections.push(
        new Connection(origin, { onRoom: dispatchSoon, onRetired })
      );
    }
  }

  function giveUpWaiting(): void {
    for (const post of waiting.splice(0)) post.settle(null);
  }

  function onRetired(retired: Connection): void {
    if (!connections.includes(retired)) return;
    // What broke this one may have broken the idle ones unseen, and finding
    // that out would cost a time limit for each.
    const others = connections.filter(other => other !== retired);
    connections = others.filter(({ isIdle }) => !isIdle);
    for (const other of others) if (other.isIdle) other.close();

    if (!retired.hasAnswered) ceiling = Math.max(connections.length, 1);
    const isUnreachable = !retired.hasAnswered && others.length === 0;
    if (isUnreachable) giveUpWaiting();
    else dispatch();
  }

  return {
    post: (headers, body) =>
      new Promise(settle => {
        if (isClosed) return settle(null);
        if (waiting.length === 0) ceiling = MAX_CONNECTIONS;
        waiting.push({ headers, body, settle });
        dispatch();
      }),
    close() {
      isClosed = true;
      giveUpWaiting();
      for (const connection of connections) connection.close();
    },
  };
}
