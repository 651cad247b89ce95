import { expect, it } from 'vitest';
import { citedText, parseCitation } from '../citation';

const SECTION = [
  '(a)-(g) [Reserved]',
  '(h) Harbour bridges:',
  '(1) North, as follows:',
  '(i) mornings;',
  '(ii) evenings.',
  '(i) Island bridge.',
  '(j)-(aa) [Reserved]',
  '(bb) The county. (1) First bridge.',
  '(2) Second bridge.',
  '(3) Third bridge.',
  '(cc) Last bridge.',
];
const cited = part =>
  citedText(SECTION, parseCitation(`33 CFR 117.9${part}`)).split('\n');

it.each([
  ['(h)', SECTION.slice(1, 5)],
  ['(i)', ['(i) Island bridge.']],
  ['(bb)(1)', ['(bb) The county.', '(1) First bridge.']],
  [
    '(bb)(2)-(3)',
    ['(bb) The county.', '(2) Second bridge.', '(3) Third bridge.'],
  ],
])('picks %s', (part, paragraphs) => {
  expect(cited(part)).toEqual(paragraphs);
});

it('refuses a paragraph that is not there', () => {
  expect(() => cited('(bb)(9)')).toThrow('lacks the cited paragraph');
});
