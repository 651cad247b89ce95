// What the two official feeds have in common.

import type { Bridge, SpanState } from '@spanlight/shared';
import { z } from 'zod';

export interface FeedRow {
  feedId: string;
  label: string;
  state: SpanState;
  /** Differs whenever the row has changed in any way that shows life. */
  mark: string;
}

export interface Feed {
  name: string;
  source: Exclude<Bridge['feedSource'], 'community'>;
  pollEvery: number;
  /** With no change in any row for this long, the feed counts as silent. */
  frozenAfter: number;
  /** The rows that gave a readable state. Throws if the reply is unusable. */
  read(): Promise<FeedRow[]>;
}

export const feedIdSchema = z.union([z.string().trim(), z.int()]);
export const labelSchema = z.string().catch('');

/** A feed's own two words, in any letter case. Any other word is no state. */
export function stateWordSchema(
  up: string,
  down: string
): z.ZodType<SpanState> {
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum([up, down]))
    .transform(word => (word === up ? 'up' : 'down'));
}

/** One bad row spoils no other. A bridge listed as both up and down is bad. */
export function readableRows(
  rows: unknown[],
  schema: z.ZodType<FeedRow>
): FeedRow[] {
  const readable = rows.flatMap(row => schema.safeParse(row).data ?? []);
  const claims = new Set(readable.map(row => `${row.state} ${row.feedId}`));
  return readable.filter(
    ({ feedId }) => !claims.has(`up ${feedId}`) || !claims.has(`down ${feedId}`)
  );
}
