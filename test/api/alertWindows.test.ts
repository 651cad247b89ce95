import { afterAll, beforeAll, expect, it } from 'vitest';
import { commuter } from '../support/people';
import { startWorld } from '../support/world';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.stop());

const MORNINGS = {
  days: [1, 2, 3, 4, 5],
  start: '08:00',
  end: '09:30',
  notifyDown: false,
};

it.each([
  [[{ ...MORNINGS, end: '07:00' }], 'two windows'],
  [[{ ...MORNINGS, end: '08:00' }], 'after the start'],
  [[{ ...MORNINGS, days: [] }], 'at least one day'],
  [[{ ...MORNINGS, start: '8 am' }], 'HH:mm'],
  [Array(5).fill(MORNINGS), 'at most 4'],
])(
  'refuses an invalid save, and changes nothing (%#)',
  async (windows, reason) => {
    const driver = await commuter(world, 'fremont', [MORNINGS]);
    const { body } = await driver
      .put('/alert-windows', { bridgeId: 'fremont', windows })
      .expect(400);
    expect(body.error.message).toContain(reason);
    expect((await driver.get('/alert-windows')).body).toMatchObject([MORNINGS]);
  }
);

it('never holds a fifth window when saves race', async () => {
  const driver = await world.signIn();
  const save = () =>
    driver
      .put('/alert-windows', {
        bridgeId: 'fremont',
        windows: Array(4).fill(MORNINGS),
      })
      .expect(200);
  await Promise.all([save(), save(), save()]);
  expect((await driver.get('/alert-windows')).body).toHaveLength(4);
});

const SUNDAY_NIGHT = { ...MORNINGS, days: [0], start: '01:00', end: '03:00' };

it.each([
  ['2027-01-12T07:59:00-05:00', MORNINGS, 0],
  ['2027-01-12T08:00:00-05:00', MORNINGS, 1],
  ['2027-01-12T09:29:00-05:00', MORNINGS, 1],
  ['2027-01-12T09:30:00-05:00', MORNINGS, 0],
  // Still Friday at the bridge, though Saturday in UTC.
  ['2027-01-15T23:59:00-05:00', { ...MORNINGS, end: '24:00' }, 1],
  ['2027-01-16T08:15:00-05:00', MORNINGS, 0],
  ['2027-03-14T01:59:00-05:00', SUNDAY_NIGHT, 1],
  ['2027-03-14T03:00:00-04:00', SUNDAY_NIGHT, 0],
  ['2027-03-15T08:15:00-04:00', MORNINGS, 1],
  ['2027-11-07T01:30:00-04:00', SUNDAY_NIGHT, 1],
  ['2027-11-07T01:30:00-05:00', SUNDAY_NIGHT, 1],
  ['2027-11-08T07:15:00-05:00', MORNINGS, 0],
])(
  'judges a raise at %s by the clock at the bridge',
  async (at, window, alerts) => {
    const driver = await commuter(world, 'brickell', [window]);
    await world.jumpTo(Date.parse(at));
    await world.setBridge('brickell', 'up');
    await world.setBridge('brickell', 'down');
    expect(driver.titles()).toEqual(
      Array(alerts).fill('Brickell Avenue Bridge is up')
    );
  }
);
