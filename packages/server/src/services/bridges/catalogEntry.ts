// The short form in which the catalog lists a bridge, and what it fills in.

import type {
  Bridge,
  Period,
  ScheduledOpening,
  Translated,
} from '@spanlight/shared';

/** What is known of a bridge without a database or a setting. */
export interface CatalogBridge extends Omit<
  Bridge,
  `ruleText${string}` | 'ruleUrl' | 'hasVesselCoverage' | 'hasEnoughHistory'
> {
  feedId: string | null;
}

type Hours = Omit<Period, 'tz'>;

export interface CatalogEntry extends Pick<
  Bridge,
  'id' | 'name' | 'region' | 'city' | 'waterway' | 'ruleCitation'
> {
  at: [lat: number, lng: number];
  /** Its id in its region's feed. Without one, it runs on drivers' reports. */
  feedId?: string;
  alsoKnownAs?: string;
  cameraUrl?: string;
  windows?: Hours[];
  openings?: Omit<ScheduledOpening, 'tz'>[];
  exceptions?: Translated[];
}

const REGIONS = {
  SEA: { tz: 'America/Los_Angeles', feedSource: 'official_sea' },
  SFL: { tz: 'America/New_York', feedSource: 'official_fl' },
} as const;

/** Ranges such as "07:00-09:00", on working weekdays unless told otherwise. */
export function hours(ranges: string[], when: Partial<Hours> = {}): Hours[] {
  return ranges.map(range => ({
    days: [1, 2, 3, 4, 5],
    start: range.slice(0, 5),
    end: range.slice(6),
    holidays: 'exempt-federal',
    season: null,
    ...when,
  }));
}

export function onlyAt(
  minutes: number[],
  periods: Hours[]
): CatalogEntry['openings'] {
  return periods.map(period => ({ ...period, minutes }));
}

export function toCatalogBridge(entry: CatalogEntry): CatalogBridge {
  const { at, windows = [], openings = [], ...fields } = entry;
  const { tz, feedSource } = REGIONS[entry.region];
  return {
    ...fields,
    feedId: entry.feedId ?? null,
    alsoKnownAs: entry.alsoKnownAs ?? null,
    cameraUrl: entry.cameraUrl ?? null,
    exceptions: entry.exceptions ?? [],
    lat: at[0],
    lng: at[1],
    tz,
    feedSource: entry.feedId ? feedSource : 'community',
    noRaiseWindows: windows.map(window => ({ ...window, tz })),
    scheduledOpenings: openings.map(opening => ({ ...opening, tz })),
  };
}
