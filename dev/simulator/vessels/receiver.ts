// A simulated AIS receiver: a TCP server that sends sentences to its clients.

import { createServer, type Socket } from 'node:net';
import { listenOnLoopback } from '../part';

interface SimReceiver {
  port: number;
  /** Resolves once the text is written to every client. */
  send(text: string): Promise<void>;
  stop(): void;
}

/** `greeting` gives what a new client is sent at once. */
export async function openReceiver(
  greeting: () => string
): Promise<SimReceiver> {
  const clients = new Set<Socket>();
  const server = createServer({ noDelay: true }, client => {
    clients.add(client);
    client.on('error', () => {}).on('close', () => clients.delete(client));
    client.write(greeting());
  });
  return {
    port: await listenOnLoopback(server),
    async send(text) {
      await Promise.all(
        [...clients].map(
          client => new Promise(done => client.write(text, done))
        )
      );
    },
    stop() {
      server.close();
      clients.forEach(client => client.destroy());
    },
  };
}
