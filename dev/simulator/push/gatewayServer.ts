// A push gateway on loopback, over cleartext HTTP/2. Its protocol judges each
// request, and faults can be set for the requests that pass.

import { once } from 'node:events';
import {
  constants,
  createServer,
  type Http2Session,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import type { PushMessage } from '@spanlight/shared';
import { z } from 'zod';
import { listenOnLoopback } from '../part';

export const faultSchema = z.literal([429, 500, 'goaway', 'hang', null]);
export type Fault = z.infer<typeof faultSchema>;

export const faultOptionsSchema = z
  .object({
    /** Accept this many first. */
    after: z.int().min(0),
    /** Fail this many, then recover. By default it goes on until cleared. */
    times: z.int().min(0),
    retryAfterSec: z.int().min(0),
  })
  .partial();
export type FaultOptions = z.infer<typeof faultOptionsSchema>;

export interface GatewayRequest {
  session: Http2Session;
  headers: IncomingHttpHeaders;
  size: number;
  /** Undefined if the body is not JSON. */
  json: unknown;
}

export interface Answer {
  status: number;
  json?: object;
  retryAfterSec?: number;
}

export type Delivery = PushMessage & { token: string; expiresAt: number };

export interface Protocol {
  /** The server's credentials for this gateway. */
  settings: Record<string, string>;
  streamsAtFirst: number;
  read(request: GatewayRequest): Promise<Delivery | Answer> | Delivery | Answer;
  answers: Record<'sent' | 'gone' | 429 | 500, Answer>;
}

export interface GatewayServer {
  url: string;
  fail(fault: Fault, options?: FaultOptions): void;
  connectionsMade(): number;
  stop(): Promise<void>;
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return undefined;
  }
}

function respond(stream: ServerHttp2Stream, answer: Answer): void {
  const { status, json, retryAfterSec } = answer;
  stream.respond({
    ':status': status,
    'retry-after': retryAfterSec?.toString(),
  });
  stream.end(json && JSON.stringify(json));
}

/** `deliver` returns false for a device that no longer has the app. */
export async function serveGateway(
  protocol: Protocol,
  deliver: (delivery: Delivery) => boolean
): Promise<GatewayServer> {
  const sessions = new Set<Http2Session>();
  let connectionsMade = 0;
  let plan: FaultOptions & { fault: Fault } = { fault: null };
  let seenUnderPlan = 0;

  function nextFault(): Fault {
    const { fault, after = 0, times = Infinity } = plan;
    seenUnderPlan += 1;
    return seenUnderPlan > after && seenUnderPlan <= after + times
      ? fault
      : null;
  }

  async function handle(
    stream: ServerHttp2Stream,
    request: GatewayRequest
  ): Promise<void> {
    const verdict = await protocol.read(request);
    if (stream.closed || stream.destroyed) return;
    if ('status' in verdict) return respond(stream, verdict);
    const fault = nextFault();
    if (fault === null) {
      respond(stream, protocol.answers[deliver(verdict) ? 'sent' : 'gone']);
    } else if (fault === 'goaway') {
      request.session.close();
      stream.close(constants.NGHTTP2_REFUSED_STREAM);
    } else if (fault !== 'hang') {
      const { retryAfterSec } = plan;
      respond(stream, { ...protocol.answers[fault], retryAfterSec });
    }
  }

  const server = createServer({
    settings: { maxConcurrentStreams: protocol.streamsAtFirst },
  }).on('session', session => {
    connectionsMade += 1;
    sessions.add(session);
    session.on('close', () => sessions.delete(session));
    session.on('stream', (stream, headers) => {
      const chunks: Buffer[] = [];
      stream
        // A client may cut a stream, or be killed, at any point.
        .on('error', () => {})
        .on('data', (chunk: Buffer) => chunks.push(chunk))
        .on('end', () => {
          const body = Buffer.concat(chunks);
          const json = parseJson(body);
          void handle(stream, { session, headers, size: body.length, json });
        });
    });
  });

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    fail(fault, options) {
      plan = { ...options, fault };
      seenUnderPlan = 0;
    },
    connectionsMade: () => connectionsMade,
    async stop() {
      // The caller may be inside a session's callback, where this is unsafe.
      setImmediate(() => sessions.forEach(session => session.destroy()));
      await once(server.close(), 'close');
    },
  };
}
