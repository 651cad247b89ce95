// The operator's banners, from the command line to the API.

import { Command } from 'commander';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  vi,
} from 'vitest';
import { addAdCommands } from '../../packages/server/src/scripts/adCommands';
import { startWorld } from '../support/world';

const FLAGS = {
  sponsor: 'Canal Café',
  en: 'Coffee while you wait',
  es: 'Un café mientras esperas',
  url: 'https://example.com/cafe',
};

let world;
beforeAll(async () => void (world = await startWorld()));
beforeEach(async () => void (await world.db.deleteFrom('ads').execute()));
afterAll(() => world.stop());

/** Runs one of the operator's commands, and returns what it printed. */
async function ops(...words) {
  const program = new Command()
    .exitOverride()
    .configureOutput({ writeErr() {} });
  addAdCommands(program, work => work(world.backend.core));
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  try {
    await program.parseAsync(words, { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

const addAd = (flags = {}) =>
  ops(
    'add-ad',
    ...Object.entries({ ...FLAGS, ...flags }).flatMap(([name, value]) => [
      `--${name}`,
      value,
    ])
  );
const served = async () => (await world.api.get('/ads').expect(200)).body;

describe('an ad', () => {
  it('is served to anyone from when it is added until it is removed', async () => {
    const { sponsor, en, es, url } = FLAGS;
    const added = await addAd({ en: ` ${en} ` });
    const [{ id, ...ad }] = await served();
    expect(ad).toEqual({ sponsor, text: { en, es }, url });
    expect(added).toBe(`Added ad ${id}.`);
    expect(await ops('list-ads')).toContain(`${id}. ${sponsor} <${url}>`);

    expect(await ops('remove-ad', String(id))).toBe(`Removed ad ${id}.`);
    expect(await served()).toEqual([]);
    expect(await ops('list-ads')).toBe('There are no ads.');
  });

  it.each([
    [{ sponsor: ' ' }, 'sponsor must not be empty'],
    [{ sponsor: 'x'.repeat(25) }, 'sponsor must be at most 24 characters'],
    [{ es: 'x'.repeat(71) }, 'text.es must be at most 70 characters'],
    [{ en: 'two\nlines' }, 'text.en must be one line'],
    [{ url: 'http://example.com' }, 'url must start with https://'],
    [{ url: 'https://' }, 'url must be a web address'],
  ])('is refused with %j', async (flags, message) => {
    await expect(addAd(flags)).rejects.toThrow(message);
    expect(await served()).toEqual([]);
  });

  it.each([
    ['999', 'There is no ad 999.'],
    ['99999999999', 'There is no ad 99999999999.'],
    ['first', 'Give the number that list-ads shows.'],
  ])('is not removed by the id %s', async (id, message) => {
    await addAd();
    await expect(ops('remove-ad', id)).rejects.toThrow(message);
    expect(await served()).toHaveLength(1);
  });
});
