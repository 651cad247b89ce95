// One vessel on a straight channel, sailed past a tracker.

import { MINUTE, SECOND } from '@spanlight/shared';
import { vesselsNear } from '../approach';
import { createChannel, KNOT } from '../channel';
import { createTracker } from '../tracker';

/** It runs 22 km north, with a bridge half-way. */
export const STRAIGHT = {
  id: 'straight',
  halfWidthM: 150,
  centreLine: [
    [26, -80],
    [26.2, -80],
  ],
  bridges: [{ id: 'middle', lat: 26.1, lng: -80 }],
};

export const metresIn = (minutes, knots) => minutes * MINUTE * knots * KNOT;

/** Starts `shortM` before the first bridge. Negative knots go back. */
export function startVoyage(
  shortM,
  {
    plan = STRAIGHT,
    everySec = 60,
    typicalSec = null,
    at = '2027-01-11T16:00:00Z',
  } = {}
) {
  const channel = createChannel(plan);
  const [bridge] = channel.bridges;
  const outlook = {
    now: Date.parse(at),
    typicalRaises: new Map([[bridge.id, typicalSec]]),
  };
  const headsUps = [];
  let tracker = createTracker(channel);
  let stored = [];
  let alongM = bridge.alongM - shortM;

  function hear(message) {
    tracker.hear({ mmsi: '338000001', ...message }, outlook.now);
    const news = tracker.takeNews(outlook);
    headsUps.push(...news.headsUps);
    if (news.tracks.length > 0)
      stored = JSON.parse(JSON.stringify(news.tracks));
  }

  return {
    headsUps,
    hear,
    sail(minutes, knots, overrides = {}) {
      for (let sec = 0; sec < minutes * 60; sec += everySec) {
        outlook.now += everySec * SECOND;
        alongM += metresIn(everySec / 60, knots);
        const place = channel.positionAt(alongM);
        const { bearingDeg } = channel.locate(place);
        const courseDeg = bearingDeg + (knots < 0 ? 180 : 0);
        const report = {
          speedKn: Math.abs(knots),
          courseDeg,
          headingDeg: null,
        };
        hear({
          position: { ...place, ...report, saysMoored: false, ...overrides },
        });
      }
    },
    keepSilent: minutes => (outlook.now += minutes * MINUTE),
    restart: () => (tracker = createTracker(channel, stored)),
    seen: () => vesselsNear(bridge, stored, outlook)[0],
    storedSize: () => JSON.stringify(stored).length,
  };
}
