// How a vessel is timed, and which vessels are not.

import { vesselSchema } from '@spanlight/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findBridge } from '../../bridges/findBridge';
import { coveredWaterways, WATERWAYS } from '../waterways';
import { metresIn, startVoyage, STRAIGHT } from './voyage';

const rate = fc.constantFrom(2, 10, 30, 60);

describe('an ETA', () => {
  it('is at the speed that a vessel has kept for ten minutes', () => {
    const knots = fc.integer({ min: 16, max: 90 }).map(tenths => tenths / 10);
    fc.assert(
      fc.property(knots, knots, rate, (before, kept, everySec) => {
        const shortM = metresIn(5, before) + metresIn(10 + 14.5, kept);
        const voyage = startVoyage(shortM, { everySec });
        voyage.sail(5, before);
        voyage.sail(10, kept);
        expect(vesselSchema.parse(voyage.seen()).etaMin).toBe(12);
      })
    );
  });

  it('is at 6 knots or more until the speed has settled', () => {
    const voyage = startVoyage(metresIn(3, 3) + metresIn(12.5, 6));
    voyage.sail(3, 3);
    expect(voyage.seen().etaMin).toBe(10);
  });

  it("takes off half the bridge's typical raise", () => {
    const voyage = startVoyage(metresIn(3 + 15, 8), { typicalSec: 600 });
    voyage.sail(3, 8);
    expect(voyage.seen().etaMin).toBe(10);
  });

  it('follows the channel round a bend that leads away from the bridge', () => {
    const plan = {
      ...STRAIGHT,
      centreLine: [
        [26, -80],
        [26.03, -80],
        [26.03, -79.99],
        [26, -79.99],
      ],
      bridges: [{ id: 'far-side', lat: 26.005, lng: -79.99 }],
    };
    const voyage = startVoyage(metresIn(3 + 32.5, 6), { plan });
    voyage.sail(3, 6);
    expect(voyage.seen()).toMatchObject({ motion: 'approaching', etaMin: 30 });
  });

  it('comes from positions when speed and course are not available', () => {
    const voyage = startVoyage(metresIn(4 + 12.5, 8), { everySec: 2 });
    voyage.sail(4, 8, { speedKn: null, courseDeg: null });
    expect(voyage.seen()).toMatchObject({
      etaMin: 10,
      speedKn: null,
      headingDeg: null,
    });
  });

  it('waits for three fixes, and after a start for more than a moment', () => {
    const arriving = startVoyage(3000);
    arriving.sail(2, 6);
    expect(arriving.seen()).toMatchObject({ motion: 'unsure', etaMin: null });

    const starting = startVoyage(3000, { everySec: 2 });
    starting.sail(1, 0);
    starting.sail(1, 6);
    expect(starting.seen().etaMin).toBeNull();
    starting.sail(1, 6);
    expect(starting.seen().motion).toBe('approaching');
  });

  it('counts down in a silence, until the vessel expires', () => {
    const voyage = startVoyage(metresIn(3 + 17.5, 6));
    voyage.sail(3, 6);
    voyage.keepSilent(10);
    expect(voyage.seen().etaMin).toBe(5);
    voyage.keepSilent(1);
    expect(voyage.seen()).toBeUndefined();
  });

  it.each([
    ['moored', 0, {}, 'still'],
    ['drifting', 0.8, {}, 'still'],
    ['departing', -6, {}, 'departing'],
    ['crossing the channel', 0, { speedKn: 8, courseDeg: 70 }, 'unsure'],
  ])('is not given to a vessel that is %s', (_, knots, overrides, motion) => {
    const voyage = startVoyage(400);
    voyage.sail(12, knots, overrides);
    expect(voyage.seen()).toMatchObject({ motion, etaMin: null });
    expect(voyage.headsUps).toEqual([]);
  });

  it('is not given to a vessel on other water', () => {
    const voyage = startVoyage(3000);
    voyage.sail(5, 6, { lng: -80.004 });
    expect(voyage.seen()).toBeUndefined();
    expect(voyage.headsUps).toEqual([]);
  });
});

describe('a vessel that stops just short of the bridge', () => {
  function stopShort(options = {}) {
    const voyage = startVoyage(metresIn(5, 6) + 200, options);
    voyage.sail(5, 6);
    return voyage;
  }

  it('is waiting, until it has let half an hour of openings go by', () => {
    const voyage = stopShort();
    voyage.sail(25, 0);
    expect(voyage.seen()).toMatchObject({ motion: 'waiting', etaMin: 0 });
    voyage.sail(10, 0);
    expect(voyage.seen()).toMatchObject({ motion: 'still', etaMin: null });
  });

  it('waits out a no-raise window, and goes on with no second heads-up', () => {
    const bridges = [
      { ...STRAIGHT.bridges[0], schedule: findBridge('fremont') },
    ];
    const voyage = stopShort({
      plan: { ...STRAIGHT, bridges },
      at: '2027-01-11T07:00:00-08:00',
    });
    voyage.sail(115, 0);
    expect(voyage.seen().motion).toBe('waiting');
    voyage.sail(5, 2);
    expect(voyage.headsUps).toHaveLength(1);
  });

  it('is not waiting once it says that it is moored', () => {
    const voyage = stopShort();
    voyage.sail(1, 0, { saysMoored: true });
    expect(voyage.seen()).toMatchObject({ motion: 'still', etaMin: null });
  });
});

describe('the waterways', () => {
  it('pass under 17 bridges', () => {
    const offsets = WATERWAYS.flatMap(({ bridges, locate }) =>
      bridges.map(({ id }) => Math.round(locate(findBridge(id)).offM))
    );
    expect(offsets).toEqual(Array(17).fill(0));
  });

  it('refuse a receiver for any other, and name the choices', () => {
    const receiver = { waterwayId: 'nile', host: '127.0.0.1', port: 1 };
    expect(() => coveredWaterways([receiver])).toThrow(
      /"nile".*ship-canal, duwamish, miami-river/
    );
  });
});
