// Somewhere to run one part of the simulator, with a clock that a test moves.

import { createServer } from 'node:http';
import express from 'express';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/simulator/part';
import {
  readSettings,
  type Environment,
} from '../../packages/server/src/config/settings';

/** Call it inside a test: it stops when that test ends. */
export async function startSimContext() {
  let now = Date.parse('2031-03-03T16:00:00Z');
  const clock = { now: () => now, advance: (ms: number) => (now += ms) };
  const router = express.Router();
  const server = createServer(
    express().use(express.json(), express.urlencoded(), router)
  );
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  onTestFinished(() => server.close().closeAllConnections());
  return { clock, router, url };
}

/** Gateways never open the database, but settings must name one. */
export function gatewaySettings(environment: Environment) {
  return readSettings({
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    ...environment,
  });
}

export function postJson(url: string, body: object) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}
