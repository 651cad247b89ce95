// The bridges as the app lists them: the catalog, with each one's regulation
// and what Pro can offer on it. Held in memory, like the statuses.

import { restateRule, type Bridge } from '@spanlight/shared';
import type { Core } from '../core';
import { CATALOG } from './catalog';
import { parseCitation } from './citation';

export interface Directory {
  list(): Bridge[];
  reread(): Promise<void>;
}

interface ProCoverage {
  hasVesselCoverage(bridgeId: string): boolean;
  bridgesWithHistory(): Promise<Set<string>>;
}

export function createDirectory({ db }: Core, pro: ProCoverage): Directory {
  let bridges: Bridge[] = [];
  return {
    list: () => bridges,
    async reread() {
      const texts = await db.selectFrom('regulations').selectAll().execute();
      const withHistory = await pro.bridgesWithHistory();
      bridges = CATALOG.map(({ feedId, ...bridge }) => {
        const official = texts.find(
          row => row.citation === bridge.ruleCitation
        );
        const { section } = parseCitation(bridge.ruleCitation);
        return {
          ...bridge,
          hasVesselCoverage: pro.hasVesselCoverage(bridge.id),
          hasEnoughHistory: withHistory.has(bridge.id),
          ruleText: official?.text ?? restateRule(bridge, 'en'),
          ruleTextSource: official ? 'official' : 'spanlight',
          ruleTextDate: official?.as_of ?? null,
          ruleUrl: `https://www.ecfr.gov/current/title-33/section-${section}`,
        };
      });
    },
  };
}
