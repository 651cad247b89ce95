// The arrivals backtest's command, on tracks whose score is known beforehand.

import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MINUTE, toIso } from '@spanlight/shared';
import { expect, it, onTestFinished } from 'vitest';
import {
  metresIn,
  STRAIGHT,
} from '../../packages/server/src/services/vessels/__tests__/voyage';
import { createChannel } from '../../packages/server/src/services/vessels/channel';

const { bridges, positionAt } = createChannel(STRAIGHT);

/** Three fixes at 6 knots earn an ETA of 10. Then it goes on at `thenKn`. */
function track(mmsi, thenKn) {
  const announcedAtM = bridges[0].alongM - metresIn(12.5, 6);
  return Array.from({ length: 20 }, (_, minute) => {
    const knots = minute <= 2 ? 6 : thenKn;
    const { lat, lng } = positionAt(announcedAtM + metresIn(minute - 2, knots));
    return [toIso(minute * MINUTE), mmsi, lat, lng, knots, 0].join();
  });
}

it('scores a steady, a hurrying, a stopping and an unannounced vessel', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'arrivals-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [tracks, waterway, out] = ['tracks', 'waterway', 'out'].map(name =>
    join(folder, name)
  );
  const rows = [
    'at,mmsi,lat,lng,speedKn,courseDeg',
    ...track(1, 6),
    ...track(2, 15),
    ...track(3, 0),
    ...track(4, 6).slice(14),
  ];
  await writeFile(tracks, rows.join('\n'));
  await writeFile(waterway, JSON.stringify(STRAIGHT));

  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import=tsx',
    'bench/backtest/main.ts',
    'arrivals',
    `--tracks=${tracks}`,
    `--waterway=${waterway}`,
    `--out=${out}`,
  ]);

  expect((await readFile(out, 'utf8')).trim().split('\n')).toEqual([
    'mmsi,bridgeId,at,etaMin,shownMin',
    ...[1, 2, 3].map(mmsi => `${mmsi},middle,${toIso(2 * MINUTE)},10,8`),
  ]);
  expect(stdout).toMatch(/rose before.*50%\W*$/m);
  expect(stdout).toMatch(/median.*2\.00\W*$/m);
  expect(stdout).toMatch(/had a heads-up.*100%.*67%/);
  expect(stdout).toMatch(/came true.*75%.*67%/);
});
