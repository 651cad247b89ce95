import { MINUTE } from '@spanlight/shared';
import { expect, it } from 'vitest';
import { backOff } from '../feedRules';
import { nextStatus } from '../statusRule';

const NEVER_HEARD = {
  state: 'unknown',
  source: 'official',
  since: null,
  sinceExact: false,
  fetchedAt: null,
  steadySince: null,
};

/** Plays "feed down 0, drivers up 6", in minutes, and tells the last step. */
function play(story) {
  let reading = NEVER_HEARD;
  let step;
  for (const [who, state, minute] of story
    .split(', ')
    .map(part => part.split(' '))) {
    const at = minute * MINUTE;
    step = nextStatus(
      reading,
      { state, at, source: who === 'feed' ? 'official' : 'community' },
      at
    );
    reading = step?.reading ?? reading;
  }
  if (!step) return 'ignored';
  return [
    `since ${reading.since / MINUTE}`,
    reading.sinceExact && 'exact',
    step.raise,
    step.isNews && 'alert',
  ]
    .filter(Boolean)
    .join(' ');
}

it.each([
  ['feed down 0', 'since 0'],
  ['feed up 0', 'since 0 began'],
  ['feed down 0, feed up 1', 'since 1 exact began alert'],
  ['feed down 0, feed up 1, feed up 9', 'since 1 exact'],
  ['feed down 0, feed up 1, feed down 2', 'since 2 exact ended alert'],
  ['feed down 0, feed up 1, feed down 8', 'since 8 endMissed alert'],
  ['feed down 0, feed up 1, feed down 199', 'since 199 endMissed'],
  ['feed down 0, feed up 1, feed up 30', 'since 30'],
  [
    'feed down 0, feed up 1, feed up 30, feed down 31',
    'since 31 exact endedUntimed alert',
  ],
  ['feed down 0, feed up 30', 'since 30 began alert'],
  ['feed down 0, feed down 99', 'since 99'],
  ['feed down 5, feed up 4', 'ignored'],
  ['feed down 0, drivers up 5', 'ignored'],
  ['feed down 0, drivers up 6', 'since 6 began alert'],
  ['drivers up 0, feed up 1', 'since 0'],
  ['drivers up 0, feed down 1', 'since 1 ended alert'],
  ['drivers up 0, drivers up 9', 'since 0'],
  ['drivers up 0, drivers up 11', 'since 11 began alert'],
])('%s: %s', (story, outcome) => {
  expect(play(story)).toBe(outcome);
});

it('backs off up to a minute, or for as long as it is asked', () => {
  expect([1, 2, 3, 9].map(failures => backOff(failures, 5000, 0))).toEqual([
    0, 5000, 15_000, 60_000,
  ]);
  expect(backOff(1, 5000, 10 * MINUTE)).toBe(10 * MINUTE);
});
