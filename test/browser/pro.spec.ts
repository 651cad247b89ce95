import { MINUTE } from '@spanlight/shared';
import { seedHistory } from '../../dev/seed/history';
import { expect, test } from './support/fixtures';

const START_TRIAL = 'Start 14-day free trial';
const subscription = (world, event) =>
  world.sim.post('/store/subscription', { buyer: 'first-driver', event });

async function openFeature(phone, bridgeId, name) {
  await phone.openBridge(bridgeId);
  await phone.choose('Advanced');
  await phone.tap(new RegExp(`^${name}`));
}

test('check 8: Radar meets the Paywall, and after a trial it loads and the ads go', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone({ refusals: [403] });
  await phone.signIn();
  await expect(phone.part('ad')).toBeVisible();
  await openFeature(phone, 'spokane-st', 'Vessel radar');
  await phone.sees('predictions, not guarantees');
  await phone.tap(START_TRIAL);
  await phone.sees('No vessels nearby');

  await world.sim
    .post('/vessels', { bridgeId: 'spokane-st', name: 'HERON' })
    .expect(200);
  await expect(phone.part('radar')).toContainText(/HERONApproaching.*\d+ min/i);
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.sees('Ballard Bridge');
  await expect(phone.part('ad')).toBeHidden();

  await openFeature(phone, 'spokane-st', 'Vessel radar');
  await phone.sees(/HERON/i);
  await subscription(world, 'refund');
  await expect(phone.button('Subscribe')).toBeVisible();
});

test('check 9: a bridge without coverage says so', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signInAsPro();
  await openFeature(phone, 'sunrise-blvd', 'Vessel radar');
  await expect(phone.heading('No vessel coverage')).toBeVisible();
});

test('a cancelled or failed purchase changes nothing, a trial opens History, and expiry closes it', async ({
  openPhone,
  world,
}) => {
  await seedHistory(world.db, world.clock.now() - MINUTE);
  const phone = await openPhone({ refusals: [403] });
  await phone.signIn();
  await openFeature(phone, 'fremont', 'History');
  for (const outcome of ['cancelled', 'failed']) {
    await world.sim.post('/store/next-purchase', { outcome });
    await Promise.all([
      phone.page.waitForResponse('**/purchase'),
      phone.tap(START_TRIAL),
    ]);
  }
  await phone.sees('Nothing has changed.');
  expect((await (await phone.api()).get('/entitlement')).body.pro).toBe(false);

  await phone.tap(START_TRIAL);
  await phone.sees('Not watched');
  await expect(
    phone
      .part('heat-map')
      .getByRole('img', { name: /^8 AM: Monday 0.0 No-raise window/ })
  ).toBeVisible();
  await phone.sees('predictions, not guarantees');

  await subscription(world, 'expire');
  await phone.choose('Month');
  await expect(phone.heading('Spanlight Pro')).toBeVisible();
});

test('a purchase that the server missed is completed at the next start', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn();
  await phone.part('ad').click();
  await phone.flip('Airplane mode');
  await phone.tap(START_TRIAL);
  await phone.sees("Can't reach Spanlight");
  await phone.page.goto('/');
  await expect(phone.part('ad')).toBeVisible();

  await phone.flip('Airplane mode');
  await expect(phone.part('ad')).toBeHidden();
});

test("a phone with no store says so, and shows the operator's ad", async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone({ settings: { platform: 'android' } });
  await phone.part('ad').click();
  await phone.sees("Pro can't be bought on this phone yet.");

  await world.backend.services.ads.add({
    sponsor: '<b>Marina</b>',
    text: { en: 'Coffee', es: 'Café' },
    url: 'https://example.com',
  });
  await phone.page.goto('/');
  await expect(phone.part('ad')).toHaveText('Ad<b>Marina</b>Coffee');
});

test('Pro tells how long the wait is, and gives a heads-up', async ({
  openPhone,
  world,
}) => {
  await seedHistory(world.db, world.clock.now() - MINUTE);
  // The tracker reads each bridge's typical raise once a minute.
  await world.advance(MINUTE);
  const phone = await openPhone();
  await phone.signInAsPro();
  await phone.tap(/^Fremont Bridge/);
  await world.setBridge('fremont', 'up');
  await expect(phone.part('hero')).toContainText(
    /Back down in about \d+ min.*not guarantees/
  );

  await phone.tap('Alerts');
  await phone.tap('Weekday mornings');
  await phone.page.getByRole('switch', { name: 'Vessel heads-up' }).click();
  await phone.tap('Save');
  await phone.sees('Alert windows saved.');
  await world.sim
    .post('/vessels', { bridgeId: 'fremont', etaMin: 20 })
    .expect(200);
  await expect(phone.part('push')).toContainText(
    /may rise in 16 min.*no-raise window.*A prediction/
  );
});
