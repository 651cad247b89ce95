// The outside world, speaking its real protocols on loopback.

import { ERROR_STATUS, Refusal, type Clock } from '@spanlight/shared';
import express, { Router, type ErrorRequestHandler } from 'express';
import { z, ZodError } from 'zod';
import type { Authorities } from '../../packages/server/src/gateways';
import { simulateDrivers, type Drivers } from './drivers';
import { simulateFeeds } from './feeds';
import { simulateIdentity } from './identity';
import { simulateMail } from './mail';
import type { SimPart } from './part';
import { simulatePush } from './push';
import { simulateRegulations } from './regulations';
import { createSmallBoats, type SmallBoats } from './smallBoats';
import { createSpans, type Spans } from './spans';
import { simulateStores } from './stores';
import { simulateVessels } from './vessels';

export interface SimOptions {
  /** Serves the simulator under /sim, and the server under /api. */
  origin: string;
  clock: Clock;
  /** Whether boats and drivers come by themselves. */
  traffic: boolean;
  /** Leaves the feeds, the regulations and the vessels to the real world. */
  live: boolean;
}

export interface Simulator {
  /** Takes further controls. */
  router: Router;
  handler: Router;
  settings: Record<string, string>;
  authorities: Authorities;
  spans: Spans;
  boats: SmallBoats;
  drivers: Drivers;
  feeds: ReturnType<typeof simulateFeeds>;
  identity: Awaited<ReturnType<typeof simulateIdentity>>;
  push: Awaited<ReturnType<typeof simulatePush>>;
  stores: Awaited<ReturnType<typeof simulateStores>>;
  vessels: Awaited<ReturnType<typeof simulateVessels>>;
  tick(): Promise<void>;
  stop(): Promise<void>;
}

const explain: ErrorRequestHandler = (
  error: unknown,
  _request,
  response,
  next
) => {
  const refusal =
    error instanceof ZodError
      ? new Refusal('invalid_request', z.prettifyError(error))
      : error;
  if (!(refusal instanceof Refusal)) return next(error);
  const { code, message } = refusal;
  response.status(ERROR_STATUS[code]).json({ error: { code, message } });
};

export async function startSimulator(options: SimOptions): Promise<Simulator> {
  const { origin, clock, traffic, live } = options;
  const apiUrl = `${origin}/api`;
  const router = Router();
  const context = { clock, router, url: `${origin}/sim` };

  const spans = createSpans(clock);
  const boats = createSmallBoats(clock, spans);
  const feeds = simulateFeeds(context, spans);
  const regulations = simulateRegulations(context);
  const [identity, push, stores, vessels, mail] = await Promise.all([
    simulateIdentity(context),
    simulatePush(context),
    simulateStores(context, `${apiUrl}/store-notices`),
    simulateVessels(context, { spans, traffic }),
    simulateMail(context),
  ]);
  const { credentialFor } = identity;
  const drivers = simulateDrivers(context, { apiUrl, spans, credentialFor });

  const services: SimPart[] = [identity, push, stores, mail];
  const sources: SimPart[] = [feeds, regulations, vessels];
  const handedIn = live ? services : [...services, ...sources];

  return {
    router,
    handler: Router().use(
      express.json(),
      express.urlencoded(),
      router,
      explain
    ),
    settings: Object.fromEntries(
      handedIn.flatMap(part => Object.entries(part.settings))
    ),
    authorities: { identity: identity.authorities, stores: stores.authorities },
    spans,
    boats,
    drivers,
    feeds,
    identity,
    push,
    stores,
    vessels,
    async tick() {
      await vessels.tick();
      if (!traffic) return;
      boats.tick();
      await drivers.tick();
    },
    async stop() {
      await Promise.all([...services, ...sources].map(part => part.stop?.()));
    },
  };
}
