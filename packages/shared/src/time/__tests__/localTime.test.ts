import fc from 'fast-check';
import latest from 'moment-timezone/data/packed/latest.json';
import { expect, it } from 'vitest';
import { instantAt, localTime, timeZoneSchema, toClockTime } from '../..';
import { ZONES } from '../zones';

const instants = fc.noBias(
  fc.integer({ min: Date.UTC(2017, 0), max: Date.UTC(2036, 0) })
);
const zones = fc.constantFrom(...timeZoneSchema.options);

it("carries the installed moment-timezone's rules", () => {
  expect(ZONES.filter(zone => latest.zones.includes(zone))).toHaveLength(
    timeZoneSchema.options.length
  );
});

it("agrees with the platform's own time zones", () => {
  fc.assert(
    fc.property(instants, zones, (at, timeZone) => {
      const { date, minute } = localTime(at, timeZone);
      expect(`${date} ${toClockTime(minute)}`).toBe(
        new Date(at).toLocaleString('sv', { timeZone }).slice(0, 16)
      );
      expect(
        localTime(instantAt(date, minute, timeZone), timeZone)
      ).toMatchObject({ date, minute });
    })
  );
});
