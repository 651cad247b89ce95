// A heads-up comes once per vessel, bridge and approach.

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metresIn, startVoyage, STRAIGHT } from './voyage';

function announcedVoyage() {
  const voyage = startVoyage(metresIn(22.5, 6));
  voyage.sail(4, 6);
  expect(voyage.headsUps).toHaveLength(1);
  return voyage;
}

describe('a heads-up', () => {
  it('is not due at 21 minutes, and is due once at 20', () => {
    const voyage = startVoyage(metresIn(3 + 23.5, 6));
    voyage.hear({ name: 'OSPREY' });
    voyage.sail(3, 6);
    expect([voyage.seen().etaMin, voyage.headsUps]).toEqual([21, []]);
    voyage.sail(40, 6);
    expect(voyage.headsUps).toMatchObject([
      { bridgeId: 'middle', etaMin: 20, vesselName: 'OSPREY' },
    ]);
  });

  it('goes to every bridge ahead', () => {
    const bridges = [
      ...STRAIGHT.bridges,
      { id: 'upper', lat: 26.12, lng: -80 },
    ];
    const voyage = startVoyage(3000, { plan: { ...STRAIGHT, bridges } });
    voyage.sail(40, 6);
    expect(voyage.headsUps.map(one => one.bridgeId)).toEqual([
      'middle',
      'upper',
    ]);
  });

  it.each([
    ['a pause', voyage => voyage.sail(15, 0)],
    ['a silence', voyage => voyage.keepSilent(15)],
    ['a short turn', voyage => voyage.sail(2, -6)],
  ])('is not repeated after %s', (_, interrupt) => {
    const voyage = announcedVoyage();
    interrupt(voyage);
    voyage.sail(30, 6);
    expect(voyage.headsUps).toHaveLength(1);
  });

  it.each([
    ['going back', 15, -6, 6],
    ['an hour at a berth', 60, 0, 6],
    ['passing the bridge and turning', 35, 6, -6],
  ])('comes again after %s', (_, minutes, knots, thenKnots) => {
    const voyage = announcedVoyage();
    voyage.sail(minutes, knots);
    voyage.sail(20, thenKnots);
    expect(voyage.headsUps).toHaveLength(2);
  });

  it('is the same wherever the tracker is restarted', () => {
    const spell = fc.tuple(
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: -8, max: 12 })
    );
    fc.assert(
      fc.property(fc.array(spell, { maxLength: 12 }), spells => {
        const [steady, restarted] = [startVoyage(3000), startVoyage(3000)];
        for (const [minutes, knots] of spells) {
          steady.sail(minutes, knots);
          restarted.sail(minutes, knots);
          restarted.restart();
        }
        expect(restarted.headsUps).toEqual(steady.headsUps);
        expect(restarted.seen()).toEqual(steady.seen());
      })
    );
  });

  it('comes exactly once for a vessel that keeps coming, at any speeds', () => {
    const speeds = fc.array(fc.integer({ min: 2, max: 12 }), {
      minLength: 12,
      maxLength: 12,
    });
    fc.assert(
      fc.property(speeds, fc.constantFrom(10, 60), (knots, everySec) => {
        const voyage = startVoyage(3500, { everySec });
        knots.forEach(speed => voyage.sail(4, speed));
        expect(voyage.headsUps).toHaveLength(1);
      })
    );
  });
});

it('keeps a track small, however often the vessel reports', () => {
  const voyage = startVoyage(9000, { everySec: 2 });
  voyage.sail(60, 6);
  expect(voyage.storedSize()).toBeLessThan(1200);
});
