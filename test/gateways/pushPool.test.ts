// The HTTP/2 pool under the push clients, against servers that misbehave.

import { createServer } from 'node:http2';
import { createServer as createTcpServer } from 'node:net';
import { SECOND } from '@spanlight/shared';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { listenOnLoopback } from '../../dev/simulator/part';
import { connectionPool } from '../../packages/server/src/gateways/push/pool';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  return () => vi.useRealTimers();
});

async function start(server) {
  const sockets = [];
  const streams = [];
  server
    .on('connection', socket => sockets.push(socket.on('error', () => {})))
    .on('stream', stream =>
      streams.push(stream.on('error', () => {}).resume())
    );
  const pool = connectionPool(
    `http://127.0.0.1:${await listenOnLoopback(server)}`
  );
  onTestFinished(() => {
    pool.close();
    server.close();
  });
  const post = (count, body = '{}') =>
    Promise.all(
      Array.from({ length: count }, async () => {
        const reply = await pool.post({ ':method': 'POST' }, Buffer.from(body));
        return reply && reply.status;
      })
    );
  async function nextStream() {
    while (streams.length === 0) await new Promise(setImmediate);
    return streams.shift();
  }
  return { pool, post, sockets, nextStream };
}

const allowing = maxConcurrentStreams =>
  createServer({ settings: { maxConcurrentStreams } });
const accept = stream => stream.respond({}, { endStream: true });

describe('the connection pool', () => {
  it('does not count the wait for a turn against a post', async () => {
    const server = allowing(1);
    server.maxConnections = 1;
    const { post, nextStream } = await start(server);
    const replies = post(4);
    for (let turn = 0; turn < 4; turn += 1) {
      const stream = await nextStream();
      vi.advanceTimersByTime(4 * SECOND);
      accept(stream);
    }
    expect(await replies).toEqual([200, 200, 200, 200]);
  });

  it('leaves no post behind when bodies fill the flow-control window', async () => {
    const ids = [];
    const server = allowing(1000).on('stream', stream =>
      stream.on('end', () => {
        ids.push(stream.id);
        accept(stream);
      })
    );
    server.maxConnections = 1;
    const { post } = await start(server);
    await post(1000, 'x'.repeat(3000));
    // A client numbers its streams 1, 3, 5 and so on.
    const overtakenBy = ids.map((id, place) => place - (id - 1) / 2);
    expect(Math.max(...overtakenBy)).toBeLessThan(20);
  });

  it('adds a connection while the others are full', async () => {
    const { post, nextStream, sockets } = await start(allowing(1));
    const replies = post(3);
    accept(await nextStream());
    [await nextStream(), await nextStream()].forEach(accept);
    expect(await replies).toEqual([200, 200, 200]);
    expect(sockets).toHaveLength(2);
  });

  it('stops adding connections once one is turned away', async () => {
    const turnedAway = vi.fn();
    const server = allowing(1).on('stream', accept).on('drop', turnedAway);
    server.maxConnections = 1;
    const { post } = await start(server);
    expect(await post(200)).toEqual(Array(200).fill(200));
    expect(turnedAway).toHaveBeenCalledOnce();
  });

  it.each([
    ['is cut', stream => stream.session.destroy(new Error('cut'))],
    ['hangs', () => vi.advanceTimersByTime(6 * SECOND)],
  ])('replaces a connection that %s', async (_name, breakIt) => {
    const { post, nextStream, sockets } = await start(allowing(10));
    const lost = post(1);
    breakIt(await nextStream());
    expect(await lost).toEqual([null]);
    const next = post(1);
    accept(await nextStream());
    expect(await next).toEqual([200]);
    expect(sockets).toHaveLength(2);
  });

  it('gives up the whole queue when a new connection hangs', async () => {
    const { post, nextStream } = await start(allowing(1));
    const replies = post(500);
    await nextStream();
    vi.advanceTimersByTime(6 * SECOND);
    expect(await replies).toEqual(Array(500).fill(null));
  });

  it('gives up on a server that never speaks', async () => {
    const { post } = await start(createTcpServer());
    const replies = post(2);
    vi.advanceTimersByTime(6 * SECOND);
    expect(await replies).toEqual([null, null]);
  });

  it('tries a server that hangs up only once for a whole queue', async () => {
    const { post, sockets } = await start(
      createTcpServer(socket => socket.resetAndDestroy())
    );
    expect(await post(500)).toEqual(Array(500).fill(null));
    expect(sockets).toHaveLength(1);
  });

  it('settles everything on closing, and leaves no timer', async () => {
    const { pool, post, nextStream } = await start(allowing(1));
    const replies = post(3);
    await nextStream();
    pool.close();
    expect([...(await replies), ...(await post(1))]).toEqual(
      Array(4).fill(null)
    );
    expect(vi.getTimerCount()).toBe(0);
  });
});
