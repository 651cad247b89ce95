// Drivers who report on the community bridges, through the real API.

import {
  bridgeIdSchema,
  callOverHttp,
  endpoints,
  MINUTE,
  Refusal,
  spanStateSchema,
  type Credential,
  type Report,
  type SpanState,
} from '@spanlight/shared';
import { z } from 'zod';
import { CATALOG } from '../../packages/server/src/services/bridges/catalog';

import type { SimContext } from './part';
import type { Spans } from './spans';

const CROWD = 200;
const PASS_BY_EVERY = 8 * MINUTE;

/** Nobody drives by here, so that the preview also shows an unknown state. */
const LONELY_BRIDGE = 'hallandale-beach-blvd';

const orderSchema = z.object({
  bridgeId: bridgeIdSchema,
  state: spanStateSchema,
});

export interface Drivers {
  /** By the driver of that number, or by anyone of the crowd. */
  report(bridgeId: string, state: SpanState, driver?: number): Promise<Report>;
  tick(): Promise<void>;
}

interface Needs {
  apiUrl: string;
  spans: Spans;
  credentialFor(provider: 'google', subject: string): Promise<Credential>;
}

export function simulateDrivers(
  { router, clock }: SimContext,
  { apiUrl, spans, credentialFor }: Needs
): Drivers {
  const line = { fetch, baseUrl: apiUrl, token: null };
  const sessions = new Map<number, string>();
  const told = new Map<string, { state: SpanState; at: number }>();

  async function enrol(driver: number): Promise<string> {
    const body = await credentialFor('google', `driver-${driver}`);
    const { token } = await callOverHttp(line, endpoints.signIn, { body });
    await callOverHttp({ ...line, token }, endpoints.changeAccount, {
      body: { ageConfirmed: true, rulesAccepted: true },
    });
    sessions.set(driver, token);
    return token;
  }

  async function report(
    bridgeId: string,
    state: SpanState,
    driver = Math.floor(Math.random() * CROWD)
  ): Promise<Report> {
    const token = sessions.get(driver) ?? (await enrol(driver));
    return callOverHttp({ ...line, token }, endpoints.submitReport, {
      body: { bridgeId, state, nearBridge: true },
    });
  }

  async function passBy(bridgeId: string): Promise<void> {
    const state = spans.stateOf(bridgeId);
    const last = told.get(bridgeId);
    if (last?.state === state && clock.now() - last.at < PASS_BY_EVERY) return;
    try {
      await report(bridgeId, state);
      await report(bridgeId, state);
      told.set(bridgeId, { state, at: clock.now() });
    } catch (error) {
      // That driver has just reported here. Two others come by next time.
      if (!(error instanceof Refusal)) throw error;
    }
  }

  router.post('/reports', async (request, response) => {
    const { bridgeId, state } = orderSchema.parse(request.body);
    response.json(await report(bridgeId, state));
  });

  return {
    report,
    async tick() {
      for (const { id, feedId } of CATALOG) {
        if (!feedId && id !== LONELY_BRIDGE) await passBy(id);
      }
    },
  };
}
