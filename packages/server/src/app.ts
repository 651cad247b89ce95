// The HTTP and socket front of the server, built from the parts it is handed.

import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import { Refusal } from '@spanlight/shared';
import express, { type ErrorRequestHandler, type Express } from 'express';
import helmet from 'helmet';
import proxyAddr from 'proxy-addr';
import { LIMITS } from './config/limits';
import type { Settings } from './config/settings';
import { accountRoutes } from './routes/accounts';
import { adRoutes } from './routes/ads';
import { alertRoutes } from './routes/alerts';
import { billingRoutes } from './routes/billing';
import { refuse } from './routes/failures';
import { createGuards } from './routes/guards';
import { historyRoutes } from './routes/history';
import { moderationRoutes } from './routes/moderation';
import { perMinute } from './routes/rateLimit';
import { readyBodies } from './routes/readyBodies';
import { reportRoutes } from './routes/reports';
import { serveOn } from './routes/serve';
import { serveSockets, type Sockets } from './routes/socket';
import { statusRoutes } from './routes/status';
import { vesselRoutes } from './routes/vessels';
import type { Services } from './services';
import type { Core } from './services/core';

const RESOURCES = [
  statusRoutes,
  accountRoutes,
  alertRoutes,
  reportRoutes,
  historyRoutes,
  vesselRoutes,
  billingRoutes,
  adRoutes,
  moderationRoutes,
];

function routeResources(core: Core, services: Services): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.use(express.json({ limit: LIMITS.bodyBytes }));

  const serve = serveOn(app, createGuards(services, core.clock));
  for (const addRoutes of RESOURCES) addRoutes(serve, services, core.clock);

  app.use(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  const onError: ErrorRequestHandler = (error, _request, response, _next) =>
    refuse(response, error, core);
  return app.use(onError);
}

export function buildFront(
  core: Core,
  services: Services,
  { REQUESTS_PER_MINUTE, PROXY_HOPS }: Settings
): { server: Server; sockets: Sockets } {
  const secure = helmet();
  const lists = readyBodies(services, core.clock);
  const resources = routeResources(core, services);
  const limitAddress = perMinute(REQUESTS_PER_MINUTE, core.clock);

  const admit = (request: IncomingMessage): Promise<unknown> =>
    limitAddress(proxyAddr(request, (_address, hop) => hop < PROXY_HOPS));

  async function answer(
    request: IncomingMessage,
    response: ServerResponse
  ): Promise<void> {
    const { method, url = '' } = request;
    const [path = ''] = url.split('?', 1);
    const startedAt = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      core.log.info({ method, path, status: response.statusCode, ms });
    });

    await admit(request);
    // The two lists skip Express, which would cost more than sending them.
    const sendList =
      method === 'GET' || method === 'HEAD' ? lists.get(path) : null;
    await (sendList ?? resources)(request, response);
  }

  const server = createServer((request, response) =>
    secure(request, response, () => {
      answer(request, response).catch((error: unknown) =>
        refuse(response, error, core)
      );
    })
  );
  return { server, sockets: serveSockets(server, core, services, admit) };
}
