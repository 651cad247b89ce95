import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseSeattle } from '../seattle';

const statesOf = rows =>
  parseSeattle(JSON.stringify(JSON.stringify(rows))).map(
    ({ feedId, state }) => `${feedId} ${state}`
  );

it('reads Open as up and Closed as down, in any letter case', () => {
  expect(
    statesOf([
      { BridgeID: 2, Status: 'Open' },
      { BridgeID: '3', Status: ' CLOSED' },
    ])
  ).toEqual(['2 up', '3 down']);
});

it('believes neither of two rows that contradict each other', () => {
  expect(
    statesOf([
      { BridgeID: 2, Status: 'Open' },
      { BridgeID: 2, Status: 'Closed' },
    ])
  ).toEqual([]);
});

it('lets no bad row give a state or spoil another', () => {
  const badRow = fc.oneof(
    fc.jsonValue(),
    fc.record({ BridgeID: fc.nat(5), Status: fc.jsonValue() })
  );
  fc.assert(
    fc.property(fc.array(badRow), junk => {
      expect(statesOf([...junk, { BridgeID: 2, Status: 'Open' }])).toEqual([
        '2 up',
      ]);
    })
  );
});
