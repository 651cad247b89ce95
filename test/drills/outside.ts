// The simulated feeds and regulations on the real clock, which is the one that
// a production process uses, and a record of every poll.

import { EventEmitter } from 'node:events';
import express, { Router } from 'express';
import { openHost } from '../../dev/host';
import { simulateFeeds } from '../../dev/simulator/feeds';
import type { SimContext } from '../../dev/simulator/part';
import { simulateRegulations } from '../../dev/simulator/regulations';
import { createSpans, type Spans } from '../../dev/simulator/spans';

export interface Outside {
  /** For further parts of the simulator. */
  context: SimContext;
  settings: Record<string, string>;
  spans: Spans;
  /** Emits a feed's name just before that feed answers. */
  polls: EventEmitter;
  close(): void;
}

export async function openOutside(): Promise<Outside> {
  const { app, origin, close } = await openHost();
  const polls = new EventEmitter();
  const router = Router().get('/feeds/:name', (request, _response, next) => {
    polls.emit(request.params.name);
    next();
  });
  app.use(express.json(), express.urlencoded(), router);

  const context = { clock: Date, url: origin, router };
  const spans = createSpans(Date);
  const settings = {
    ...simulateFeeds(context, spans).settings,
    ...simulateRegulations(context).settings,
  };
  return { context, settings, spans, polls, close };
}
