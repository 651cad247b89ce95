// Sharing work among callers without ever serving an old answer.

import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { sharedRuns } from '../sharedRuns';

it('gives all who arrive during a run one later run', async () => {
  const finishers = [];
  const ask = sharedRuns(() => new Promise(finish => finishers.push(finish)));
  const first = ask('ballard');
  await nextTurn();
  const crowd = [ask('ballard'), ask('ballard')];
  finishers[0]('old');
  await nextTurn();
  finishers[1]('new');
  expect(await Promise.all([first, ...crowd])).toEqual(['old', 'new', 'new']);
  expect(finishers).toHaveLength(2);
});

it('keeps keys apart, and carries on after a failure', async () => {
  const ask = sharedRuns(
    vi.fn(async key => key).mockRejectedValueOnce(new Error('down'))
  );
  await expect(ask('ballard')).rejects.toThrow('down');
  expect(await Promise.all([ask('ballard'), ask('fremont')])).toEqual([
    'ballard',
    'fremont',
  ]);
});
