// The server, as the app sees it: calls and a live connection.

import type {
  CallInput,
  ClientEvents,
  Endpoint,
  Reply,
  ServerEvents,
} from '@spanlight/shared';

export interface LiveListeners extends ServerEvents {
  connected(): void;
  dropped(): void;
}

export interface LiveConnection extends ClientEvents {
  close(): void;
}

export interface Backend {
  /** Sets the session that every later call carries. */
  authorize(token: string | null): void;
  /** Throws a Refusal if the server said no. Any other error means no answer. */
  call<E extends Endpoint>(endpoint: E, input: CallInput<E>): Promise<Reply<E>>;
  /** Keeps reconnecting until it is closed. */
  connect(listeners: LiveListeners): LiveConnection;
}
