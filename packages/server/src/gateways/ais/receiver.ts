// Listens to one AIS receiver over TCP, and reconnects for ever.

import { connect, type Socket } from 'node:net';
import type { Readable } from 'node:stream';
import { MINUTE, SECOND } from '@spanlight/shared';
import split from 'split2';
import type { Receiver } from '../../config/settings';
import type { Log } from '../../telemetry/log';
import { createDecoder, type AisMessage } from './decoder';

/** A sentence has 82 characters at most. The rest is room for a tag block. */
const LINE_LIMIT = { maxLength: 1024, skipOverflow: true };
const RECONNECT_AFTER = SECOND;
/** A receiver that loses power never closes its end. */
const GIVE_UP_AFTER = MINUTE;

type OnMessage = (message: AisMessage) => void;

export function readMessages(bytes: Readable, onMessage: OnMessage): Readable {
  const decode = createDecoder();
  return bytes.pipe(split(LINE_LIMIT)).on('data', (line: string) => {
    const message = decode(line);
    if (message) onMessage(message);
  });
}

/** Returns the function that hangs up. */
export function listenToReceiver(
  { waterwayId, host, port }: Receiver,
  log: Log,
  onMessage: OnMessage
): () => void {
  let socket: Socket;
  let retry: NodeJS.Timeout | undefined;
  let lossLogged = false;

  function onClose(): void {
    if (!lossLogged) {
      const err = socket.errored ?? undefined;
      log.warn({ waterwayId, err }, 'An AIS receiver is out of reach');
    }
    lossLogged = true;
    retry = setTimeout(open, RECONNECT_AFTER);
  }

  function open(): void {
    socket = connect({ host, port, timeout: GIVE_UP_AFTER })
      .on('timeout', () => socket.destroy(new Error('It sent nothing.')))
      // Every error is followed by 'close'.
      .on('error', () => {})
      .on('close', onClose)
      .once('data', () => {
        lossLogged = false;
        log.info({ waterwayId }, 'An AIS receiver is heard');
      });
    readMessages(socket, onMessage);
  }

  open();
  return () => {
    clearTimeout(retry);
    socket.off('close', onClose).destroy();
  };
}
