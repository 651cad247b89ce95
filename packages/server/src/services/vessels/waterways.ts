// The waterways that can have vessel coverage, each drawn from its seaward end.
// Points between bridges are model-estimated, and may be off by 100 m or more.

import type { Receiver } from '../../config/settings';
import { CATALOG } from '../bridges/catalog';
import { createChannel, type Channel, type ChannelPlan } from './channel';

function bridgesOver(waterway: string): ChannelPlan['bridges'] {
  return CATALOG.filter(bridge => bridge.waterway === waterway).map(bridge => ({
    ...bridge,
    schedule: bridge,
  }));
}

const PLANS: ChannelPlan[] = [
  {
    id: 'ship-canal',
    halfWidthM: 200,
    bridges: bridgesOver('Lake Washington Ship Canal'),
    centreLine: [
      [47.6745, -122.411],
      [47.6668, -122.4022],
      [47.6655, -122.397],
      [47.6625, -122.385],
      [47.659816, -122.376189],
      [47.6575, -122.369],
      [47.653, -122.3615],
      [47.647603, -122.34973],
      [47.6465, -122.3473],
      [47.6425, -122.337],
      [47.6475, -122.3295],
      [47.6531, -122.3225],
      [47.652653, -122.320427],
      [47.649, -122.314],
      [47.6474, -122.309],
      [47.647284, -122.304585],
      [47.6472, -122.299],
      [47.6465, -122.285],
      [47.6455, -122.275],
    ],
  },
  {
    id: 'duwamish',
    halfWidthM: 200,
    bridges: bridgesOver('Duwamish Waterway'),
    centreLine: [
      [47.595, -122.36],
      [47.586, -122.36],
      [47.575, -122.3595],
      [47.571377, -122.353546],
      [47.5665, -122.3485],
      [47.556, -122.343],
      [47.546, -122.338],
      [47.542215, -122.334464],
      [47.536, -122.324],
      [47.529235, -122.314119],
      [47.522, -122.3075],
      [47.513, -122.3035],
    ],
  },
  {
    id: 'miami-river',
    halfWidthM: 120,
    bridges: bridgesOver('Miami River'),
    centreLine: [
      [25.77, -80.178],
      [25.7707, -80.185],
      [25.7699, -80.19005],
      [25.769658, -80.193468],
      [25.768907, -80.197552],
      [25.773038, -80.200591],
      [25.774205, -80.201287],
      [25.778307, -80.206931],
      [25.782594, -80.214716],
      [25.785884, -80.222961],
      [25.788202, -80.231373],
      [25.79267, -80.23965],
      [25.7985, -80.2485],
      [25.8055, -80.2585],
    ],
  },
];

export const WATERWAYS: readonly Channel[] = PLANS.map(createChannel);

/** Those that have a receiver. A receiver for any other is a wrong setting. */
export function coveredWaterways(receivers: Receiver[]): Channel[] {
  const choices = WATERWAYS.map(({ id }) => id);
  const named = receivers.map(({ waterwayId }) => waterwayId);
  const unknown = named.find(id => !choices.includes(id));
  if (unknown) {
    throw new Error(
      `AIS_RECEIVERS: there is no waterway "${unknown}". Choose from ${choices.join(', ')}.`
    );
  }
  return WATERWAYS.filter(({ id }) => named.includes(id));
}
