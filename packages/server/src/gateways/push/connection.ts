// One HTTP/2 connection. It starts only as many posts as the other side allows
// at once, so a post's time limit never counts time spent waiting for its turn.

import {
  connect,
  constants,
  type ClientHttp2Session,
  type ClientHttp2Stream,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { MINUTE, SECOND } from '@spanlight/shared';

// Time is counted in ticks of one timer. That is cheaper than a timer for each
// post, and a stall of our own event loop costs the other side only one tick.
const TICK = SECOND / 2;
const TIME_LIMIT_TICKS = (5 * SECOND) / TICK;

// Half of HTTP/2's first flow-control window. Node sends the rest of a body that
// the window cut short only after all newer ones: under load, never. This also
// keeps a connection far below `maxSessionMemory`.
const MAX_BYTES_UNDER_WAY = 32 * 1024;
const MAX_REPLY_LENGTH = 16 * 1024;

export interface Reply {
  status: number;
  retryAfter: string | undefined;
  body: string;
}

export interface Post {
  headers: OutgoingHttpHeaders;
  body: Buffer;
  /** Called once, with null if no reply came. */
  settle(reply: Reply | null): void;
}

interface Listener {
  onRoom(): void;
  /** It takes no more posts, and closes when those under way have ended. */
  onRetired(connection: Connection): void;
}

/** Every error is followed by 'close', which is where it is acted on. */
function ignore(): void {}

export class Connection {
  hasAnswered = false;
  private readonly session: ClientHttp2Session;
  private readonly timer = setInterval(() => this.checkTime(), TICK).unref();
  private readonly underWay = new Map<
    ClientHttp2Stream,
    { post: Post; lastTick: number }
  >();
  private bytesUnderWay = 0;
  private tick = 0;
  /** None until the other side says: APNs starts by allowing only one. */
  private allowedStreams = 0;
  private isRetired = false;

  constructor(
    origin: string,
    private readonly listener: Listener
  ) {
    this.session = connect(origin)
      // Hours can pass between alerts, and routers forget a silent connection.
      .on('connect', (_session, socket) => socket.setKeepAlive(true, MINUTE))
      .on('remoteSettings', ({ maxConcurrentStreams = Infinity }) => {
        this.allowedStreams = maxConcurrentStreams;
        listener.onRoom();
      })
      .on('goaway', () => this.retire())
      .on('error', ignore)
      .on('close', () => this.close());
  }

  get isIdle(): boolean {
    return this.underWay.size === 0;
  }

  get hasRoom(): boolean {
    const { closed, destroyed } = this.session;
    return (
      this.underWay.size < this.allowedStreams &&
      this.bytesUnderWay < MAX_BYTES_UNDER_WAY &&
      !closed &&
      !destroyed
    );
  }

  start(post: Post): void {
    const stream = this.session.request(post.headers);
    this.underWay.set(stream, { post, lastTick: this.tick + TIME_LIMIT_TICKS });
    this.bytesUnderWay += post.body.length;
    let reply: Reply | null = null;
    stream
      .on(
        'response',
        ({ ':status': status = 0, 'retry-after': retryAfter }) => {
          reply = { status, retryAfter, body: '' };
        }
      )
      .on('data', (chunk: Buffer) => {
        if (reply && reply.body.length < MAX_REPLY_LENGTH) {
          reply.body += chunk.toString();
        }
      })
      .on('error', ignore)
      .on('close', () => this.finish(stream, reply))
      .end(post.body);
  }

  /** Gives up on whatever is under way. */
  close(): void {
    this.retire();
    for (const stream of this.underWay.keys()) this.finish(stream, null);
  }

  private finish(stream: ClientHttp2Stream, reply: Reply | null): void {
    const post = this.underWay.get(stream)?.post;
    if (!post) return;
    this.underWay.delete(stream);
    this.bytesUnderWay -= post.body.length;
    post.settle(reply);
    if (reply) this.hasAnswered = true;
    if (reply && !this.isRetired) this.listener.onRoom();
    else this.retire();
  }

  private retire(): void {
    if (!this.isRetired) {
      this.isRetired = true;
      this.listener.onRetired(this);
    }
    if (this.isIdle) {
      clearInterval(this.timer);
      // Node 20 can crash if a session is destroyed inside its own callback.
      setImmediate(() => this.session.destroy());
    }
  }

  private checkTime(): void {
    this.tick += 1;
    if (this.allowedStreams === 0 && this.tick > TIME_LIMIT_TICKS)
      this.retire();
    for (const [stream, { lastTick }] of this.underWay) {
      // The map is in order of starting, so the rest are younger still.
      if (this.tick <= lastTick) return;
      stream.close(constants.NGHTTP2_CANCEL);
      this.finish(stream, null);
    }
  }
}
