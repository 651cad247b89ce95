// The two official feeds, and the ways in which they are known to fail.

import { spanStateSchema, type SpanState } from '@spanlight/shared';
import { z } from 'zod';
import { CATALOG } from '../../packages/server/src/services/bridges/catalog';
import { FEED_BODIES, type SimRow } from './feedBodies';
import type { SimContext, SimPart } from './part';
import {
  FEED_MODES,
  FEED_NAMES,
  type FeedMode,
  type FeedName,
} from './protocol';
import type { Spans } from './spans';

const SOURCES = { seattle: 'official_sea', florida: 'official_fl' };

const nameSchema = z.enum(FEED_NAMES);
const faultSchema = z.object({
  mode: z.enum(FEED_MODES).default('working'),
  missing: z.array(z.string()).default([]),
});

export function simulateFeeds(
  { router, url, clock }: SimContext,
  spans: Spans
): SimPart & { modes: Record<FeedName, FeedMode> } {
  const modes: Record<FeedName, FeedMode> = {
    seattle: 'working',
    florida: 'working',
  };
  const missing: Record<FeedName, string[]> = { seattle: [], florida: [] };
  const lastRows: Record<FeedName, SimRow[]> = { seattle: [], florida: [] };

  function currentRows(feed: FeedName): SimRow[] {
    const row = (
      place: Omit<SimRow, 'state' | 'changedAt'>,
      state: SpanState
    ): SimRow => {
      const last = lastRows[feed].find(({ feedId }) => feedId === place.feedId);
      return last?.state === state
        ? last
        : { ...place, state, changedAt: clock.now() };
    };
    const ours = CATALOG.flatMap(({ feedId, ...bridge }) =>
      feedId &&
      bridge.feedSource === SOURCES[feed] &&
      !missing[feed].includes(bridge.id)
        ? row({ ...bridge, feedId }, spans.stateOf(bridge.id))
        : []
    );
    // A bridge that is not ours and never rests, so a quiet world isn't frozen.
    const restless = {
      feedId: '9999',
      name: 'Restless Bridge',
      lat: 0,
      lng: 0,
    };
    const flipped = lastRows[feed].at(-1)?.state === 'up' ? 'down' : 'up';
    return [...ours, row(restless, flipped)];
  }

  router.get('/feeds/:name', (request, response) => {
    const feed = nameSchema.parse(request.params.name);
    if (modes[feed] !== 'frozen') lastRows[feed] = currentRows(feed);
    const rows = lastRows[feed];
    const send = (sent: SimRow[]): unknown =>
      response.type('json').send(FEED_BODIES[feed](sent));

    const behaviours: Record<FeedMode, () => unknown> = {
      working: () => send(rows),
      frozen: () => send(rows),
      empty: () => send([]),
      'strange-word': () =>
        send(rows.map(row => ({ ...row, state: 'strange' }))),
      garbled: () => response.send('<html><h1>Back soon</h1></html>'),
      silent: () => response.sendStatus(503),
      hanging: () => {},
    };
    behaviours[modes[feed]]();
  });

  router.post('/feeds/:name', (request, response) => {
    const feed = nameSchema.parse(request.params.name);
    const fault = faultSchema.parse(request.body);
    modes[feed] = fault.mode;
    missing[feed] = fault.missing;
    response.json(fault);
  });

  router.post('/bridges/:id', (request, response) => {
    const { state } = z
      .object({ state: spanStateSchema.nullable() })
      .parse(request.body);
    spans.hold(request.params.id, state);
    response.json({ state });
  });

  return {
    modes,
    settings: {
      SEATTLE_FEED_URL: `${url}/feeds/seattle`,
      FLORIDA_FEED_URL: `${url}/feeds/florida`,
    },
  };
}
