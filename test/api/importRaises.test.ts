// The commands that read a file of raises, run as an operator runs them.

import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HOUR, MINUTE, toIso, WEEK } from '@spanlight/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startWorld } from '../support/world';

/** 11:00 in Seattle. In the past, since the command refuses raises yet to come. */
const WEDNESDAY = Date.parse('2025-08-27T11:00-07:00');

let world, pro, folder;
let files = 0;

function run(script, ...args) {
  const env = { ...process.env, DATABASE_URL: world.databaseUrl };
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', script, ...args],
    { env }
  );
}

async function save(text) {
  const path = join(folder, `raises-${files++}`);
  await writeFile(path, text);
  return path;
}

const importText = async text =>
  (
    await run(
      'packages/server/src/scripts/ops.ts',
      'import-raises',
      await save(text)
    )
  ).stdout;
const read = async path => (await pro.get(`/bridges/${path}`).expect(200)).body;
const csv = rows => ['bridgeId,upAt,downAt', ...rows].join('\n');
const row = (bridgeId, upAt, minutes = 5) =>
  `${bridgeId},${toIso(upAt)},${toIso(upAt + minutes * MINUTE)}`;
const weeklyRows = weeks =>
  weeks.map(n => row('spokane-st', WEDNESDAY + 10 * MINUTE - n * WEEK));

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'spanlight-'));
  world = await startWorld({ startAt: WEDNESDAY });
  pro = await world.signIn();
  await world.buyPro(pro);
});
afterAll(() => Promise.all([world.stop(), rm(folder, { recursive: true })]));

describe('import-raises', () => {
  it('gives a regular bridge 0.9 or more from its 8 raises alone, at once', async () => {
    expect((await read('spokane-st/prediction')).next30Probability).toBeNull();
    const saved = `\uFEFF${csv(weeklyRows([1, 2, 3, 4, 5, 6, 7, 8])).replaceAll(',', ';')}`;
    expect(await importText(saved)).toContain('Raises imported: 8');

    expect(
      (await read('spokane-st/prediction')).next30Probability
    ).toBeGreaterThanOrEqual(0.9);
    const withHistory = async () =>
      (await pro.get('/bridges')).body
        .filter(bridge => bridge.hasEnoughHistory)
        .map(bridge => bridge.id);
    await expect.poll(withHistory, { timeout: 20_000 }).toEqual(['spokane-st']);
  });

  it('counts no raise twice from overlapping files, even imported together', async () => {
    const hoursAgo = hours =>
      csv(hours.map(n => row('montlake', WEDNESDAY - n * HOUR)));
    await Promise.all([
      importText(hoursAgo([1, 2, 3, 3])),
      importText(hoursAgo([2, 3, 4])),
    ]);
    expect(await importText(hoursAgo([2, 3, 4]))).toContain(
      'Raises imported: 0'
    );
    expect(await read('montlake/raises')).toHaveLength(4);
  });

  it("knows a raise in the city's log that we saw live", async () => {
    await world.advance(1.5 * MINUTE);
    await world.setBridge('fremont', 'up');
    await world.advance(4 * MINUTE);
    await world.setBridge('fremont', 'down');
    const [live] = await read('fremont/raises');

    const log = ['10', '11'].map(hour => ({
      entityname: 'Fremont',
      opendatetime: `2025-08-27T${hour}:01:00.000`,
      closedatetime: `2025-08-27T${hour}:05:00.000`,
    }));
    await importText(JSON.stringify(log));
    expect(await read('fremont/raises')).toEqual([
      live,
      expect.objectContaining({
        upAt: '2025-08-27T17:01:00.000Z',
        durationSec: 240,
      }),
    ]);
  });

  it('names a bad row by its line, and imports nothing', async () => {
    const text = csv([row('ballard', WEDNESDAY - HOUR), 'ballard,yesterday,']);
    await expect(importText(text)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /Nothing was imported.*\nline 3: "yesterday"/
      ),
    });
    expect(await read('ballard/raises')).toEqual([]);
  });
});

describe('backtest', () => {
  const backtest = async (command, rows, ...args) =>
    (
      await run(
        'bench/backtest/main.ts',
        command,
        '--raises',
        await save(csv(rows)),
        ...args
      )
    ).stdout;

  it('forecast writes every slot from earlier raises alone', async () => {
    async function forecast(rows) {
      const out = await save('');
      const printed = await backtest(
        'forecast',
        rows,
        '--from',
        '2025-08-27',
        '--out',
        out
      );
      expect(printed).toMatch(
        /Brier[^]*Constant rate[^]*Raw slot rate[^]*Calibration/
      );
      return (await readFile(out, 'utf8')).trim().split('\n');
    }
    const earlier = weeklyRows([1, 2, 3, 4, 5, 6, 7, 8]);
    const onTime = await forecast([...earlier, ...weeklyRows([0])]);
    const late = await forecast([
      ...earlier,
      row('spokane-st', WEDNESDAY + 3 * HOUR),
    ]);

    expect(onTime[0]).toBe('bridgeId,at,probability');
    expect(onTime).toHaveLength(1 + 18 * 4 + 1);
    expect(onTime.at(-1)).toMatch(/^spokane-st,2025-08-27T18:00:00Z,0\.9/);
    expect(late.slice(0, onTime.length)).toEqual(onTime);
  });

  it('remaining beats the countdown when some raises run long', async () => {
    const rows = Array.from({ length: 60 }, (_, n) =>
      row('ballard', WEDNESDAY - n * HOUR, n % 4 ? 4 : 12)
    );
    const [estimate, countdown] = (await backtest('remaining', rows)).match(
      /\d+\.\d{3}/g
    );
    expect(Number(estimate)).toBeLessThan(Number(countdown));
  });
});
