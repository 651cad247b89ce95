// The two lists that everyone asks for at the same moment. Each is serialised
// and compressed once, then sent as it is until a status changes or ages.

import type { IncomingMessage, ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import {
  endpoints,
  SECOND,
  type Clock,
  type ListedBridge,
} from '@spanlight/shared';
import Negotiator from 'negotiator';
import type { Services } from '../services';

// zlib's callback forms work off the event loop.
const ENCODERS = {
  br: (json: string) =>
    promisify(brotliCompress)(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 5 },
    }),
  gzip: (json: string) => promisify(gzip)(json),
  identity: (json: string) => Promise.resolve(Buffer.from(json)),
};
type Encoding = keyof typeof ENCODERS;
const ENCODINGS = Object.keys(ENCODERS);

type Sender = (
  request: IncomingMessage,
  response: ServerResponse
) => Promise<void>;

export function readyBodies(
  { board, directory }: Pick<Services, 'board' | 'directory'>,
  clock: Clock
): Map<string, Sender> {
  function ready(read: () => unknown): Sender {
    let bodies: Partial<Record<Encoding, Promise<Buffer>>> = {};
    let madeAt = 0;
    board.events.on('update', () => (madeAt = 0));

    return async (request, response) => {
      if (Math.abs(clock.now() - madeAt) > SECOND) {
        bodies = {};
        madeAt = clock.now();
      }
      const accepted = new Negotiator(request).encoding(ENCODINGS);
      const encoding = (accepted ?? 'identity') as Encoding;
      const body = await (bodies[encoding] ??= ENCODERS[encoding](
        JSON.stringify(read())
      ));

      if (encoding !== 'identity')
        response.setHeader('Content-Encoding', encoding);
      response
        .writeHead(200, {
          'Content-Type': 'application/json; charset=utf-8',
          'Content-Length': body.length,
          // A cached green would be a wrong green.
          'Cache-Control': 'no-store',
        })
        .end(body);
    };
  }

  const listBridges = (): ListedBridge[] =>
    directory
      .list()
      .map(bridge => ({ ...bridge, status: board.statusOf(bridge.id) }));

  return new Map([
    [endpoints.listBridges.path, ready(listBridges)],
    [endpoints.listStatuses.path, ready(board.all)],
  ]);
}
