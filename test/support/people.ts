// Drivers who are set up for one part or another of a test.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';

export const ALWAYS = {
  days: [0, 1, 2, 3, 4, 5, 6],
  start: '00:00',
  end: '24:00',
};

/** Has one phone, and these windows on that bridge. */
export async function commuter(
  world,
  bridgeId,
  windows = [ALWAYS],
  { subject, platform = 'ios', ...extra } = {}
) {
  const driver = await world.signIn(subject, extra);
  const pushToken = randomUUID();
  await driver.put('/device-token', { token: pushToken, platform }).expect(204);
  await driver.put('/alert-windows', { bridgeId, windows }).expect(200);

  const pushes = () =>
    world.simulator.push.received().filter(({ token }) => token === pushToken);
  return {
    ...driver,
    pushToken,
    pushes,
    titles: () => pushes().map(({ title }) => title),
  };
}

/** Has confirmed their age and accepted the rules. */
export async function reporter(world, subject?) {
  const driver = await world.signIn(subject);
  await driver
    .patch('/account', { ageConfirmed: true, rulesAccepted: true })
    .expect(200);
  return {
    ...driver,
    report: (bridgeId, state) =>
      driver.post('/reports', { bridgeId, state, nearBridge: true }),
    latest: async () => (await driver.get('/reports')).body[0],
    account: async () => (await driver.get('/account')).body,
  };
}

/** A connected socket, with the board that it was greeted with. */
export async function listener(world) {
  const socket = io(world.host.origin, {
    path: '/api/socket.io',
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const [board] = await once(socket, 'statuses');
  return { socket, board };
}
