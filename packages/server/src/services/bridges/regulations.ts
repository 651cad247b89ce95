// Keeps the official text of each cited regulation, checked weekly.

import { WEEK } from '@spanlight/shared';
import { announce } from '../../db/signals';
import type { RegulationSource } from '../../gateways/regulations';
import type { Core } from '../core';
import { CATALOG } from './catalog';
import { citedText, parseCitation } from './citation';

const CITATIONS = [...new Set(CATALOG.map(bridge => bridge.ruleCitation))];

/** Fetches each text that is missing or a week old. A failure keeps the last. */
export async function refreshRegulations(
  { db, clock, log }: Core,
  source: RegulationSource
): Promise<void> {
  const rows = await db.selectFrom('regulations').selectAll().execute();
  const stored = new Map(rows.map(row => [row.citation, row]));
  const due = CITATIONS.filter(citation => {
    const checkedAt = stored.get(citation)?.checked_at.getTime() ?? 0;
    return clock.now() - checkedAt >= WEEK;
  });
  if (due.length === 0) return;

  const date = await source.currentDate();
  const sections: Record<string, Promise<string[]>> = {};

  async function refresh(citation: string): Promise<void> {
    const cited = parseCitation(citation);
    const section = (sections[cited.section] ??= source.readSection(
      cited.section,
      date
    ));
    const text = citedText(await section, cited);
    const row = { text, as_of: date, checked_at: new Date(clock.now()) };
    await db
      .insertInto('regulations')
      .values({ citation, ...row })
      .onConflict(conflict => conflict.column('citation').doUpdateSet(row))
      .execute();
    if ((stored.get(citation)?.text ?? text) !== text) {
      log.warn({ citation }, 'A regulation changed: check its schedules');
    }
  }

  for (const citation of due) {
    await refresh(citation).catch((err: unknown) =>
      log.warn({ err, citation }, 'A regulation could not be read')
    );
  }
  await announce(db, 'bridges');
}
