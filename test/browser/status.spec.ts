import { MINUTE } from '@spanlight/shared';
import { CATALOG } from '../../packages/server/src/services/bridges/catalog';
import { expect, test } from './support/fixtures';

test('check 1: a fresh install lists every bridge, and asks for no sign-in', async ({
  openPhone,
}) => {
  const phone = await openPhone({ viewport: { width: 390, height: 3800 } });
  for (const { id, feedId } of CATALOG) {
    await expect(phone.part(`row-${id}`)).toContainText(
      feedId
        ? /Traffic flowing.*Official.*just now/
        : /No recent report.*Community.*no data yet/
    );
  }
  await expect(phone.text('Sign in')).toBeHidden();
});

test('check 2: a raise shows as "Traffic stopped" and "0 min"', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone();
  await expect(phone.part('row-fremont')).toContainText('Traffic flowing');
  // Left to the server's own polling, and heard by socket.
  await world.sim.post('/bridges/fremont', { state: 'up' });
  await expect(phone.part('row-fremont')).toContainText('Traffic stopped0 min');
  await phone.page.reload();
  await expect(phone.part('row-fremont')).toContainText('Traffic stopped0 min');
});

test('check 10: in airplane mode the cached states show, age, and catch up', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone();
  await phone.sees('Traffic flowing');
  await phone.flip('Airplane mode');
  await phone.page.reload();
  await phone.sees(/Offline – last updated 8:0\d AM/);
  await expect(phone.part('row-ballard')).toContainText('Traffic flowing');

  await phone.choose('Advanced');
  await expect(phone.part('row-ballard')).toContainText(
    'No routine openings until 9:00 AM'
  );
  await world.advance(61 * MINUTE);
  await expect(phone.part('row-ballard')).toContainText(
    /Status unknown.*Opens on request/
  );

  await world.setBridge('ballard', 'up');
  await phone.flip('Airplane mode');
  await expect(phone.part('row-ballard')).toContainText('Traffic stopped');
  await expect(phone.text('Offline')).toBeHidden();
});

test('a raised bridge offers other ways across, and says when it runs long', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone({ path: '/bridge/ballard' });
  await world.setBridge('ballard', 'up');
  await expect(phone.part('other-ways')).toContainText(
    'Fremont BridgeTraffic flowing1.5 mi'
  );
  await world.setBridge('fremont', 'up');
  await expect(phone.part('other-ways')).toContainText(
    'Fremont BridgeTraffic stopped'
  );

  await world.advance(16 * MINUTE);
  await expect(phone.part('hero')).toContainText('Up unusually long');
  await phone.tap('Back');
  await expect(phone.part('row-ballard')).toContainText('Up unusually long');
});

test('the camera plays, and says so when it cannot', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone({ path: '/bridge/fremont' });
  await phone.choose('Advanced');
  await expect(phone.page.getByLabel('Simulated camera')).toBeVisible();
  await world.sim.post('/cameras', { working: false });
  await phone.sees('Camera unavailable');
});
