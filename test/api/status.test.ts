import { once } from 'node:events';
import { DAY, endpoints, HOUR, MINUTE, SECOND, WEEK } from '@spanlight/shared';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openHost } from '../../dev/host';
import { startProduct } from '../../dev/product';
import { openLog } from '../../packages/server/src/telemetry/log';
import { listener } from '../support/people';
import { startWorld } from '../support/world';

let world, driver;
beforeAll(async () => {
  world = await startWorld();
  driver = await world.signIn();
});
afterAll(() => world.stop());

const raisesOf = async id => (await driver.get(`/bridges/${id}/raises`)).body;
const listed = async id =>
  (await world.api.get('/bridges')).body.find(bridge => bridge.id === id);

async function mendFeed(name) {
  await world.sim.post(`/feeds/${name}`, {});
  await world.advance(61 * SECOND);
}

describe('the lists', () => {
  it.each(['br', 'gzip'])(
    'hold 25 bridges in under 10 KB of %s',
    async encoding => {
      const { body, headers } = await world.api
        .get('/bridges')
        .set('Accept-Encoding', encoding);
      expect(endpoints.listBridges.reply.parse(body)).toHaveLength(25);
      expect(Number(headers['content-length'])).toBeLessThan(10_000);
    }
  );

  it('are served without a query', async () => {
    const stuck = vi
      .spyOn(world.db.getExecutor(), 'executeQuery')
      .mockRejectedValue(new Error('No queries'));
    await world.api.get('/bridges').expect(200);
    await world.api.get('/statuses').expect(200);
    await world.api.get('/ads').expect(500);
    stuck.mockRestore();
  });

  it('say unknown for a bridge never heard of, and 404 for one that is not ours', async () => {
    expect(await world.statusOf('63rd-st')).toMatchObject({
      state: 'unknown',
      since: null,
      fetchedAt: null,
    });
    await world.api.get('/bridges/tower/status').expect(404);
  });
});

describe('a raise', () => {
  it('reaches a socket, and makes history when it ends', async () => {
    const { socket, board } = await listener(world);
    expect(board.statuses).toHaveLength(25);
    const heard = once(socket, 'status');
    await world.setBridge('brickell', 'up');
    expect(await heard).toMatchObject([
      { bridgeId: 'brickell', state: 'up', sinceExact: true },
    ]);

    await world.advance(5 * MINUTE);
    await world.setBridge('brickell', 'down');
    const [raise] = await raisesOf('brickell');
    expect(Math.round(raise.durationSec / 60)).toBe(5);
  });

  it('is one raise in history when the feed flaps', async () => {
    for (const state of ['up', 'down', 'up', 'down']) {
      await world.setBridge('sw-1st-st', state);
      expect((await world.statusOf('sw-1st-st')).state).toBe(state);
    }
    expect(await raisesOf('sw-1st-st')).toHaveLength(1);
  });

  it('is flagged once it has run unusually long', async () => {
    await world.setBridge('montlake', 'up');
    await world.advance(14 * MINUTE);
    expect((await world.statusOf('montlake')).unusuallyLong).toBe(false);
    await world.advance(2 * MINUTE);
    expect((await world.statusOf('montlake')).unusuallyLong).toBe(true);
  });

  it('keeps its start on a server that starts in the middle of it', async () => {
    const { since } = await world.statusOf('montlake');
    const host = await openHost();
    const { SEATTLE_FEED_URL, FLORIDA_FEED_URL } = world.simulator.settings;
    const restarted = await startProduct(host, {
      databaseUrl: world.databaseUrl,
      log: openLog('silent'),
      settings: { SEATTLE_FEED_URL, FLORIDA_FEED_URL },
    });
    await restarted.jumpTo(world.clock.now());
    expect(restarted.backend.services.board.statusOf('montlake')).toMatchObject(
      { state: 'up', since, sinceExact: true }
    );
    await restarted.stop();
    host.close();
  });
});

describe('a failing feed', () => {
  it.each(['silent', 'garbled', 'empty', 'strange-word', 'hanging'])(
    'changes nothing when it is %s, and holds up no other',
    async mode => {
      await world.sim.post('/feeds/seattle', { mode });
      const before = await world.statusOf('montlake');
      const florida = await world.statusOf('brickell');
      await world.settle();

      expect(await world.statusOf('montlake')).toMatchObject({
        state: 'up',
        since: before.since,
      });
      expect((await world.statusOf('fremont')).state).toBe('down');
      expect((await world.statusOf('brickell')).version).toBeGreaterThan(
        florida.version
      );
      expect(await raisesOf('fremont')).toEqual([]);
      await mendFeed('seattle');
    }
  );

  it('lets a missing row age to unknown, and leaves its raise untimed', async () => {
    await world.sim.post('/feeds/seattle', { missing: ['montlake'] });
    await world.advance(61 * MINUTE);
    expect((await world.statusOf('montlake')).state).toBe('unknown');
    expect((await world.statusOf('fremont')).state).toBe('down');

    await world.setBridge('montlake', 'down');
    await mendFeed('seattle');
    expect(await world.statusOf('montlake')).toMatchObject({
      state: 'down',
      sinceExact: false,
    });
    expect(await raisesOf('montlake')).toMatchObject([
      { downAt: null, durationSec: null },
    ]);
  });

  it('counts as silent once it is frozen, until a row changes', async () => {
    await world.sim.post('/feeds/florida', { mode: 'frozen' });
    await world.advance(4 * HOUR + MINUTE);
    expect((await world.statusOf('brickell')).state).toBe('unknown');
    expect((await world.api.get('/health')).body).toMatchObject({
      status: 'degraded',
      feeds: { florida: { state: 'frozen' }, seattle: { state: 'live' } },
    });

    await mendFeed('florida');
    expect((await world.statusOf('brickell')).state).toBe('down');
  });

  it('logs a row that is not ours, but not at every poll', async () => {
    expect(world.logLines.splice(0).join()).toContain('Restless Bridge');
    await world.settle();
    expect(world.logLines.join()).not.toContain('Restless Bridge');
  });
});

it('shows our restatement of a rule until the official text arrives, and logs a change', async () => {
  const publish = text =>
    world.sim.post('/regulations', {
      section: '117.305',
      paragraphs: ['(c) Others.', text],
    });
  expect(await listed('brickell')).toMatchObject({
    ruleTextSource: 'spanlight',
    ruleTextDate: null,
  });

  const { body } = await publish('(d) <I>Brickell</I> opens &amp; shuts.');
  await world.advance(2 * SECOND);
  expect(await listed('brickell')).toMatchObject({
    ruleText: '(d) Brickell opens & shuts.',
    ruleTextSource: 'official',
    ruleTextDate: body.date,
  });

  await publish('(d) Amended.');
  await world.advance(WEEK + DAY);
  expect((await listed('brickell')).ruleText).toBe('(d) Amended.');
  expect(world.logLines.join()).toContain('A regulation changed');
});
