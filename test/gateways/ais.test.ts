// Reading AIS: sentences, lines and the receiver's connection.

import { createServer } from 'node:net';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/simulator/part';
import {
  listenToReceiver,
  readMessages,
} from '../../packages/server/src/gateways/ais/receiver';
import { openLog } from '../../packages/server/src/telemetry/log';

// Encoded here, field by field, so that the library does not check itself.
const bits = (value, width) =>
  BigInt.asUintN(width, BigInt(Math.round(value)))
    .toString(2)
    .padStart(width, '0');
const text = name =>
  [...name.padEnd(20, '@')]
    .map(letter => bits(letter.charCodeAt(0), 6))
    .join('');

function payload(type, length, fields) {
  return (bits(type, 6) + bits(367000001, 32) + fields)
    .padEnd(length, '0')
    .replace(/.{6}/g, six => {
      const value = parseInt(six, 2);
      return String.fromCharCode(value + (value < 40 ? 48 : 56));
    });
}

function line(body, header = '1,1,,A') {
  const sentence = `AIVDM,${header},${body},0`;
  const sum = Buffer.from(sentence).reduce((a, b) => a ^ b);
  return `!${sentence}*${sum.toString(16).padStart(2, '0')}\r\n`;
}

const REPORT = {
  lat: 47.65,
  lng: -122.35,
  speedKn: 6.4,
  courseDeg: 121.5,
  headingDeg: 120,
  saysMoored: false,
};

function report(type, changes = {}, name = '') {
  const fix = { ...REPORT, ...changes };
  const fields = [
    type <= 3 ? bits(fix.saysMoored ? 5 : 0, 4) : '',
    bits(0, 8),
    bits(fix.speedKn * 10, 10),
    '0',
    bits(fix.lng * 600_000, 28),
    bits(fix.lat * 600_000, 27),
    bits(fix.courseDeg * 10, 12),
    bits(fix.headingDeg, 9),
  ].join('');
  return type === 19
    ? payload(type, 312, fields + bits(0, 10) + text(name))
    : payload(type, 168, fields);
}

function twoParts(name, sequence) {
  const body = payload(5, 426, bits(0, 74) + text(name));
  return [
    line(body.slice(0, 30), `2,1,${sequence}`),
    line(body.slice(30), `2,2,${sequence}`),
  ];
}

async function read(...chunks) {
  const messages = [];
  await finished(
    readMessages(Readable.from(chunks), message => messages.push(message))
  );
  return messages;
}

const namesIn = async lines => (await read(...lines)).map(({ name }) => name);
const GOOD = line(report(1));
const HEARD = { mmsi: '367000001', position: REPORT };

describe('a sentence', () => {
  it.each([1, 2, 3, 18, 19])('of type %i gives a position', async type => {
    expect(await read(line(report(type)))).toMatchObject([HEARD]);
  });

  it('says when the vessel is moored', async () => {
    const [{ position }] = await read(line(report(3, { saysMoored: true })));
    expect(position.saysMoored).toBe(true);
  });

  it('of type 5, 19 or 24 gives a name', async () => {
    const lines = [
      ...twoParts("SAILOR'S REST", '1,A'),
      line(report(19, {}, 'OSPREY')),
      line(payload(24, 162, '00' + text('PELICAN 2'))),
    ];
    expect(await namesIn(lines)).toEqual([
      "SAILOR'S REST",
      'OSPREY',
      'PELICAN 2',
    ]);
  });

  it.each([1, 18, 19])(
    'of type %i never gives "not available" as a number',
    async type => {
      const [blank, noLat, noLng] = await read(
        line(report(type, { speedKn: 102.3, courseDeg: 360, headingDeg: 511 })),
        line(report(type, { lat: 91 })),
        line(report(type, { lng: 181 }))
      );
      expect(blank.position).toMatchObject({
        speedKn: null,
        courseDeg: null,
        headingDeg: null,
      });
      expect([noLat.position, noLng.position]).toEqual([undefined, undefined]);
    }
  );

  it('that is cut short, or is from a base station, places no vessel', async () => {
    const messages = await read(line(report(1).slice(0, 18)), line(report(4)));
    expect(messages.map(({ position }) => position)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it("is found inside a receiver's own additions", async () => {
    expect(await read(`\\s:mast*00\\${GOOD.trim()},d-081\n`)).toEqual([HEARD]);
  });

  it.each(['2,A', '1,B'])(
    'is joined to its own second part, not that of %s',
    async other => {
      const [a1, a2] = twoParts('NORTH WIND OF NOME', '1,A');
      const [b1, b2] = twoParts('ISLAND TRADER SEVEN', other);
      expect(await namesIn([a2, a1, b1, a2, b2, b2])).toEqual([
        'NORTH WIND OF NOME',
        'ISLAND TRADER SEVEN',
      ]);
    }
  );
});

describe('the line reader', () => {
  it('drops a bad checksum', async () => {
    expect(await read(GOOD.replace(',A,', ',B,'), GOOD)).toEqual([HEARD]);
  });

  it('skips an endless line', async () => {
    const endless = Array(2000).fill('x'.repeat(65_536));
    expect(await read(GOOD, ...endless, '\n', GOOD)).toEqual([HEARD, HEARD]);
  });

  it('reads every sentence among noise, wherever the stream is split', async () => {
    const noises = fc.array(fc.uint8Array({ maxLength: 3000, size: 'max' }));
    await fc.assert(
      fc.asyncProperty(
        noises,
        fc.integer({ min: 7, max: 1500 }),
        async (noise, size) => {
          const bytes = Buffer.concat(
            noise.flatMap(junk => [junk, Buffer.from(`\n${GOOD}`)])
          );
          const chunks = [];
          for (let at = 0; at < bytes.length; at += size)
            chunks.push(bytes.subarray(at, at + size));
          expect(await read(...chunks)).toEqual(noise.map(() => HEARD));
        }
      )
    );
  });

  it('survives any payload that has a good checksum', async () => {
    const sentence = fc
      .tuple(
        fc.stringMatching(/^[0-K][0-W`-w]{0,80}$/, { size: 'max' }),
        fc.stringMatching(/^[12],[1-3],[01]?,A$/)
      )
      .map(([body, header]) => line(body, header));
    await fc.assert(
      fc.asyncProperty(fc.array(sentence, { minLength: 50 }), async lines => {
        expect((await read(...lines, GOOD)).at(-1)).toEqual(HEARD);
      })
    );
  });
});

it('reconnects to a receiver that hangs up in mid-sentence', async () => {
  const server = createServer(socket =>
    socket.on('error', () => {}).end(GOOD + GOOD.slice(0, 20))
  );
  const port = await listenOnLoopback(server);
  const messages = [];
  const hangUp = listenToReceiver(
    { waterwayId: 'duwamish', host: '127.0.0.1', port },
    openLog('silent'),
    message => messages.push(message)
  );
  onTestFinished(() => {
    hangUp();
    server.close();
  });
  await expect
    .poll(() => messages.slice(0, 2), { timeout: 20_000 })
    .toEqual([HEARD, HEARD]);
});
