// What a banner may hold. On a small phone a line fits about 35 characters: the
// sponsor shares one with the "Ad" mark, and the text has two.

import { languageSchema, Refusal, type Ad } from '@spanlight/shared';
import { z } from 'zod';

export const AD_LIMITS = { sponsor: 24, text: 70, url: 500 } as const;

export type NewAd = Omit<Ad, 'id'>;

function line(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .max(maxLength, `must be at most ${maxLength} characters`)
    .regex(/^\P{Cc}*$/u, 'must be one line of plain text');
}

const newAdSchema = z.object({
  sponsor: line(AD_LIMITS.sponsor),
  text: z.record(languageSchema, line(AD_LIMITS.text)),
  url: line(AD_LIMITS.url)
    .startsWith('https://', 'must start with https://')
    .pipe(z.url('must be a web address')),
});

export function checkAd(ad: NewAd): NewAd {
  const { data, error } = newAdSchema.safeParse(ad);
  if (data) return data;
  const problems = error.issues.map(
    ({ path, message }) => `The ad's ${path.join('.')} ${message}.`
  );
  throw new Refusal('invalid_request', problems.join(' '));
}
