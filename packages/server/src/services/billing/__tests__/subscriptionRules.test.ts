// Which of a store's words stands, and when a subscription changes hands.

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { afterHearing } from '../subscriptionRules';

const NOW = 50;
const paid = {
  expiresAt: 100,
  trial: false,
  replaced: false,
  periodStart: 10,
  conclusive: true,
  statedAt: 10,
};
const refunded = { ...paid, expiresAt: 20, statedAt: 20 };
const renewed = { ...paid, expiresAt: 200, periodStart: 15, statedAt: 15 };
const proofOf = standing => ({ ...standing, conclusive: false, statedAt: 40 });

function afterNotices([first, ...rest]) {
  return rest.reduce((held, heard) => afterHearing(held, heard, null, NOW), {
    uid: 'holder',
    standing: first,
  });
}

describe('the word that stands', () => {
  it('is the same in any order, with any repeats, and moves nothing', () => {
    const standing = fc.record({
      expiresAt: fc.constantFrom(20, 100, 200),
      trial: fc.constant(false),
      replaced: fc.boolean(),
      periodStart: fc.nat(2),
      conclusive: fc.boolean(),
      statedAt: fc.nat(2),
    });
    const orders = fc.array(standing, { minLength: 1 }).chain(sent =>
      fc.tuple(
        fc.constant(sent),
        fc.shuffledSubarray([...sent, ...sent], {
          minLength: 2 * sent.length,
        })
      )
    );
    fc.assert(
      fc.property(orders, ([sent, arrived]) => {
        expect(afterNotices(arrived)).toEqual({
          ...afterNotices(sent),
          uid: 'holder',
        });
      })
    );
  });

  it.each([
    ['a refund, over a proof signed after it', refunded, proofOf(paid)],
    [
      'a refund, over a payment signed at the same instant',
      refunded,
      { ...paid, statedAt: 20 },
    ],
    ['the reversal of a refund', { ...paid, statedAt: 30 }, refunded],
    ['this period, over a later refund of the last one', renewed, refunded],
    ['a proof of a renewal whose notice never came', proofOf(renewed), paid],
    [
      'a replacement, over anything later',
      { ...refunded, replaced: true },
      { ...renewed, statedAt: 40 },
    ],
  ])('is %s', (_name, winner, loser) => {
    expect(afterNotices([winner, loser]).standing).toEqual(winner);
    expect(afterNotices([loser, winner]).standing).toEqual(winner);
  });
});

describe('a proof from another account', () => {
  it.each([
    ['the running period', paid, 'claimant'],
    ['an earlier period', renewed, 'holder'],
    ['a refunded period', refunded, 'holder'],
  ])('of %s', (_name, standing, expected) => {
    const held = { uid: 'holder', standing };
    expect(afterHearing(held, proofOf(paid), 'claimant', NOW).uid).toBe(
      expected
    );
  });
});
