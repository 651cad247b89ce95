// Makes simulated vessels: the everyday traffic, and one sent to order.

import { randomInt } from 'node:crypto';
import { Refusal } from '@spanlight/shared';
import {
  KNOT,
  type Channel,
} from '../../../packages/server/src/services/vessels/channel';
import { WATERWAYS } from '../../../packages/server/src/services/vessels/waterways';
import { isOnChannel, type Boat } from './boat';

const NAMES = [
  'ARCTIC TERN',
  'BLUE HERON',
  'CAPE MERIDIAN',
  'EVENING STAR',
  'FAIR WINDS',
  'HARBOR PRIDE',
  'ISLAND TRADER',
  'KINGFISHER',
  'LA GAVIOTA',
  'NORTH WIND',
  'OSPREY',
  'PELICAN',
  'RIO CLARO',
  'SEA LARK',
  'SLACK TIDE',
  'WANDERER',
];

type Voyage = Pick<Boat, 'channel' | 'alongM' | 'direction' | 'cruiseKn'>;

// From a random start, so that a restart does not reuse a tracked number.
let lastMmsi = randomInt(338_000_000, 338_900_000);

export function launch(voyage: Voyage, name?: string): Boat {
  const mmsi = ++lastMmsi;
  return {
    ...voyage,
    mmsi: String(mmsi),
    name: name ?? NAMES[mmsi % NAMES.length] ?? '',
    waiting: false,
    upAt: new Map(),
  };
}

function cruiseKn(): number {
  return randomInt(45, 70) / 10;
}

/** Two moored, and one under way in each direction: each raises every bridge. */
export function everydayTraffic(channel: Channel): Boat[] {
  const { lengthM } = channel;
  const partWay = (): number => (Math.random() * lengthM) / 2;
  return [cruiseKn(), 0].flatMap(knots => [
    launch({ channel, alongM: partWay(), direction: 1, cruiseKn: knots }),
    launch({
      channel,
      alongM: lengthM - partWay(),
      direction: -1,
      cruiseKn: knots,
    }),
  ]);
}

/** Enters where the other entered, as that one leaves. */
export function successorOf({ channel, direction }: Boat): Boat {
  const alongM = direction === 1 ? 0 : channel.lengthM;
  return launch({ channel, alongM, direction, cruiseKn: cruiseKn() });
}

/** From whichever side has room for so long a run, seaward first. */
export function voyageTo(
  bridgeId: string,
  { speedKn, crossesIn }: { speedKn: number; crossesIn: number }
): Voyage {
  for (const channel of WATERWAYS) {
    const bridge = channel.bridges.find(({ id }) => id === bridgeId);
    if (!bridge) continue;
    for (const direction of [1, -1] as const) {
      const alongM = bridge.alongM - direction * speedKn * KNOT * crossesIn;
      const voyage = { channel, alongM, direction, cruiseKn: speedKn };
      if (isOnChannel(voyage)) return voyage;
    }
    throw new Refusal(
      'invalid_request',
      'The waterway is too short for that ETA at that speed.'
    );
  }
  throw new Refusal('invalid_request', 'That bridge has no vessel coverage.');
}
