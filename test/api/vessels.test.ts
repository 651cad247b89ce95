// The radar and the heads-up, from simulated AIS sentences to the phone.

import { DAY, MINUTE, radarSchema } from '@spanlight/shared';
import { io } from 'socket.io-client';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { MONDAY, startWorld } from '../support/world';

const PATIENTLY = { timeout: 20_000 };

let world;
let pro;
let nextDay = MONDAY;

const radarOf = async bridgeId =>
  radarSchema.parse(
    (await pro.get(`/bridges/${bridgeId}/radar`).expect(200)).body
  );

async function send(order) {
  const { body } = await world.sim.post('/vessels', order).expect(200);
  await world.settle();
  return async () =>
    (await radarOf(order.bridgeId)).vessels.find(
      ({ mmsi }) => mmsi === body.mmsi
    );
}

beforeAll(async () => {
  world = await startWorld();
  pro = await world.signIn();
  await world.buyPro(pro);
});
afterAll(() => world.stop());

// A leap to the same hour of the next day clears the water.
beforeEach(async () => {
  await world.jumpTo(Math.max(nextDay, world.clock.now()));
  nextDay += DAY;
});

it('holds a vessel through a no-raise window, listed as waiting', async () => {
  const seen = await send({ bridgeId: 'fremont', etaMin: 1 });
  await world.advance(45 * MINUTE);
  expect(await seen()).toMatchObject({
    motion: 'waiting',
    etaMin: 0,
    speedKn: 0,
  });
  expect(world.backend.services.vessels.isVesselDue('fremont', 0)).toBe(true);
  expect((await world.statusOf('fremont')).state).toBe('down');

  await world.advance(16 * MINUTE);
  expect((await world.statusOf('fremont')).state).toBe('up');
});

it('sends nothing at 21 minutes, and "16 min" once at 20', async () => {
  const bridgeId = 'brickell';
  const token = 'a1'.repeat(32);
  const window = {
    days: [0, 1, 2, 3, 4, 5, 6],
    start: '00:00',
    end: '24:00',
    notifyUp: false,
    notifyDown: false,
    vesselHeadsUp: true,
  };
  await pro.put('/device-token', { token, platform: 'ios' }).expect(204);
  await pro.put('/favorites', { bridgeId, starred: true }).expect(200);
  await pro.put('/alert-windows', { bridgeId, windows: [window] }).expect(200);
  const pushes = () =>
    world.simulator.push
      .received()
      .map(({ title, body }) => `${title} ${body}`);

  const seen = await send({ bridgeId, etaMin: 21 });
  expect((await seen()).etaMin).toBe(21);
  expect(pushes()).toEqual([]);

  await world.advance(0.75 * MINUTE);
  expect((await seen()).etaMin).toBe(20);
  await expect
    .poll(pushes, PATIENTLY)
    .toEqual([expect.stringMatching(/16 min.*prediction/is)]);

  await world.advance(10 * MINUTE);
  expect(pushes()).toHaveLength(1);
});

it('raises the bridge as the vessel arrives, and then gives it no ETA', async () => {
  const seen = await send({ bridgeId: 'nw-27th-ave', etaMin: 2 });
  const { isVesselDue } = world.backend.services.vessels;
  expect([1, 2].map(minutes => isVesselDue('nw-27th-ave', minutes))).toEqual([
    false,
    true,
  ]);

  await world.advance(4 * MINUTE);
  expect((await world.statusOf('nw-27th-ave')).state).toBe('up');
  await world.advance(4 * MINUTE);
  expect(await seen()).toMatchObject({ motion: 'departing', etaMin: null });
});

it('lists vessels soonest first, for Pro alone', async () => {
  await send({ bridgeId: 'south-park', etaMin: 15, name: 'Late' });
  await send({ bridgeId: 'south-park', etaMin: 4, name: 'Soon', speedKn: 9 });
  const path = '/bridges/south-park/vessels';
  expect((await pro.get(path).expect(200)).body).toMatchObject([
    { name: 'SOON', etaMin: 4, speedKn: 9, bridgeId: 'south-park' },
    { name: 'LATE', etaMin: 15 },
  ]);
  await (await world.signIn()).get(path).expect(403);
  await world.api.get(path).expect(401);
  await pro.get('/bridges/nowhere/vessels').expect(404);
});

it("never sends a vessel to a free user's socket", async () => {
  function watch({ token }) {
    const heard = [];
    const socket = io(world.host.origin, {
      path: '/api/socket.io',
      transports: ['websocket'],
      forceNew: true,
    });
    socket.onAny((...event) => heard.push(JSON.stringify(event)));
    socket.emit('watch', { bridgeId: 'ballard', token });
    onTestFinished(() => void socket.close());
    return () => heard.join();
  }
  const [heardFree, heardPro] = [watch(await world.signIn()), watch(pro)];
  await expect.poll(heardFree, PATIENTLY).toContain('pro_required');
  await send({ bridgeId: 'ballard', name: 'OSPREY' });
  await expect.poll(heardPro, PATIENTLY).toContain('OSPREY');
  expect(heardFree()).not.toContain('vessels');
});

it('tells no coverage, no vessels and a silent receiver apart', async () => {
  expect(await radarOf('davie-blvd')).toEqual({
    receiver: 'none',
    centreLine: [],
    vessels: [],
  });
  expect(await radarOf('ballard')).toMatchObject({
    receiver: 'live',
    vessels: [],
  });

  await send({ bridgeId: 'ballard' });
  await world.sim.post('/receivers', { silent: true }).expect(200);
  await world.advance(11 * MINUTE);
  expect(await radarOf('ballard')).toMatchObject({
    receiver: 'silent',
    vessels: [],
  });

  await world.sim.post('/receivers', { silent: false }).expect(200);
  await world.settle();
  expect((await radarOf('ballard')).receiver).toBe('live');
});

it('prunes vessels that are long gone', async () => {
  const stored = () => world.db.selectFrom('vessels').select('mmsi').execute();
  await send({ bridgeId: 'ballard' });
  expect(await stored()).toHaveLength(1);
  await world.advance(DAY);
  expect(await stored()).toEqual([]);
});

it('refuses to simulate a vessel that fits on no waterway', async () => {
  await world.sim.post('/vessels', { bridgeId: 'davie-blvd' }).expect(400);
  await world.sim
    .post('/vessels', { bridgeId: 'fremont', etaMin: 90 })
    .expect(400);
});
