// The bridges that Spanlight covers. To add one, add an entry below.
// Positions: Seattle Department of Transportation, FL511 and the National
// Bridge Inventory. Schedules: 33 CFR 117, as read by a model.

import {
  hours,
  onlyAt,
  toCatalogBridge,
  type CatalogBridge,
  type CatalogEntry,
} from './catalogEntry';
import { EXCEPTIONS, nightNotice, opensForShipsOf } from './exceptions';

type Shared = Partial<CatalogEntry>;

const ALSO_COLUMBUS_DAY = { holidays: 'exempt-federal-but-columbus' } as const;
const EVERY_DAY = { days: [0, 1, 2, 3, 4, 5, 6], holidays: 'none' as const };
const MAY_WEEKEND = {
  season: 'first-weekend-in-may',
  holidays: 'none',
} as const;
const ALWAYS = hours(['00:00-24:00'], EVERY_DAY);

function seattleCamera(stream: string): string {
  return `https://61e0c5d388c2e.streamlock.net:443/live/${stream}.stream/playlist.m3u8`;
}

const SHIP_CANAL = {
  region: 'SEA',
  city: 'Seattle',
  waterway: 'Lake Washington Ship Canal',
  ruleCitation: '33 CFR 117.1051(d)',
  windows: hours(['07:00-09:00', '16:00-18:00'], ALSO_COLUMBUS_DAY),
  exceptions: [
    opensForShipsOf('1,000'),
    EXCEPTIONS.emergencies,
    EXCEPTIONS.clearsTraffic,
    nightNotice({ en: 'an hour', es: 'una hora' }),
  ],
} satisfies Shared;

const DUWAMISH = {
  region: 'SEA',
  city: 'Seattle',
  waterway: 'Duwamish Waterway',
} satisfies Shared;

const LOWER_MIAMI_RIVER = {
  region: 'SFL',
  city: 'Miami',
  waterway: 'Miami River',
  ruleCitation: '33 CFR 117.305(c)',
  windows: hours(['07:35-09:00', '12:05-13:00', '16:35-18:00']),
  exceptions: [EXCEPTIONS.anyTug],
} satisfies Shared;

const UPPER_MIAMI_RIVER = {
  ...LOWER_MIAMI_RIVER,
  ruleCitation: '33 CFR 117.305(b)',
  windows: hours(['07:35-09:00', '16:45-18:00']),
} satisfies Shared;

const NEW_RIVER = {
  region: 'SFL',
  city: 'Fort Lauderdale',
  waterway: 'New River',
  windows: hours(['07:30-09:00', '16:30-18:00']),
  exceptions: [EXCEPTIONS.towingTugs, EXCEPTIONS.emergencies],
} satisfies Shared;

const INTRACOASTAL = {
  region: 'SFL',
  waterway: 'Atlantic Intracoastal Waterway',
  exceptions: [EXCEPTIONS.towingTugs, EXCEPTIONS.emergencies],
} satisfies Shared;

const ENTRIES: CatalogEntry[] = [
  {
    id: 'ballard',
    name: 'Ballard Bridge',
    at: [47.659816, -122.376189],
    feedId: '2',
    cameraUrl: seattleCamera('15_W_Nickerson'),
    ...SHIP_CANAL,
  },
  {
    id: 'fremont',
    name: 'Fremont Bridge',
    at: [47.647603, -122.34973],
    feedId: '3',
    cameraUrl: seattleCamera('4_N_Dexter_2'),
    ...SHIP_CANAL,
  },
  {
    id: 'university',
    name: 'University Bridge',
    at: [47.652653, -122.320427],
    feedId: '21',
    cameraUrl: seattleCamera('Eastlake_Fuhrman'),
    ...SHIP_CANAL,
  },
  {
    id: 'montlake',
    name: 'Montlake Bridge',
    at: [47.647284, -122.304585],
    feedId: '4',
    cameraUrl: seattleCamera('Montlake_E_Shelby_SWC'),
    ...SHIP_CANAL,
    ruleCitation: '33 CFR 117.1051(e)',
    windows: [
      ...hours(['07:00-09:00', '15:30-18:30'], {
        season: { from: '04-30', to: '09-01' },
      }),
      ...hours(['07:00-10:00', '15:30-19:00'], {
        season: { from: '09-02', to: '04-29' },
      }),
    ],
    openings: onlyAt([0, 30], hours(['12:30-15:30', '18:00-18:30'])),
    exceptions: [...SHIP_CANAL.exceptions, EXCEPTIONS.montlakeOverlaps],
  },
  {
    id: 'spokane-st',
    name: 'Spokane Street Bridge',
    alsoKnownAs: 'West Seattle Low Bridge',
    at: [47.571377, -122.353546],
    feedId: '6',
    cameraUrl: seattleCamera('11_SW_Spokane_2'),
    ...DUWAMISH,
    ruleCitation: '33 CFR 117.1041(a)',
  },
  {
    id: 'first-ave-s',
    name: 'First Avenue South Bridge',
    at: [47.542215, -122.334464],
    feedId: '1',
    cameraUrl: seattleCamera('1_S_EMarg_NS'),
    ...DUWAMISH,
    ruleCitation: '33 CFR 117.1041(a)(1)',
    windows: hours(['06:00-09:00', '15:00-18:00'], ALSO_COLUMBUS_DAY),
    exceptions: [opensForShipsOf('5,000'), EXCEPTIONS.emergencies],
  },
  {
    id: 'south-park',
    name: 'South Park Bridge',
    at: [47.529235, -122.314119],
    feedId: '29',
    cameraUrl: seattleCamera('14_S_Cloverdale'),
    ...DUWAMISH,
    ruleCitation: '33 CFR 117.1041(a)(2)-(3)',
    windows: hours(['06:30-08:30', '15:30-17:30'], ALSO_COLUMBUS_DAY),
    exceptions: [
      EXCEPTIONS.emergencies,
      nightNotice({ en: '12 hours', es: '12 horas' }),
    ],
  },
  {
    id: 'brickell',
    name: 'Brickell Avenue Bridge',
    at: [25.7699, -80.19005],
    feedId: '253',
    ...LOWER_MIAMI_RIVER,
    ruleCitation: '33 CFR 117.305(d)',
    openings: onlyAt([0, 30], hours(['07:00-19:00'])),
  },
  {
    id: 's-miami-ave',
    name: 'South Miami Avenue Bridge',
    at: [25.769658, -80.193468],
    ...LOWER_MIAMI_RIVER,
  },
  {
    id: 'sw-2nd-ave',
    name: 'SW 2nd Avenue Bridge',
    at: [25.768907, -80.197552],
    feedId: '261',
    ...LOWER_MIAMI_RIVER,
  },
  {
    id: 'sw-1st-st',
    name: 'SW 1st Street Bridge',
    at: [25.773038, -80.200591],
    feedId: '264',
    ...UPPER_MIAMI_RIVER,
  },
  {
    id: 'w-flagler-st',
    name: 'West Flagler Street Bridge',
    at: [25.774205, -80.201287],
    feedId: '265',
    ...UPPER_MIAMI_RIVER,
  },
  {
    id: 'nw-5th-st',
    name: 'NW 5th Street Bridge',
    at: [25.778307, -80.206931],
    feedId: '263',
    ...UPPER_MIAMI_RIVER,
  },
  {
    id: 'nw-12th-ave',
    name: 'NW 12th Avenue Bridge',
    at: [25.782594, -80.214716],
    feedId: '246',
    ...UPPER_MIAMI_RIVER,
  },
  {
    id: 'nw-17th-ave',
    name: 'NW 17th Avenue Bridge',
    at: [25.785884, -80.222961],
    feedId: '5985',
    ...UPPER_MIAMI_RIVER,
  },
  {
    id: 'nw-22nd-ave',
    name: 'NW 22nd Avenue Bridge',
    at: [25.788202, -80.231373],
    feedId: '5986',
    ...UPPER_MIAMI_RIVER,
  },
  {
    id: 'nw-27th-ave',
    name: 'NW 27th Avenue Bridge',
    at: [25.79267, -80.23965],
    feedId: '262',
    ...UPPER_MIAMI_RIVER,
  },
  {
    id: '63rd-st',
    name: '63rd Street Bridge',
    at: [25.84435, -80.122314],
    region: 'SFL',
    city: 'Miami Beach',
    waterway: 'Indian Creek',
    ruleCitation: '33 CFR 117.293',
    windows: hours(['07:10-09:55', '16:05-19:00']),
    openings: onlyAt([0, 30], hours(['07:00-19:00'], { days: EVERY_DAY.days })),
    exceptions: [
      EXCEPTIONS.emergencies,
      EXCEPTIONS.tugsInPractice,
      EXCEPTIONS.yachtShow,
    ],
  },
  {
    id: 'davie-blvd',
    name: 'Davie Boulevard Bridge',
    at: [26.107114, -80.159653],
    ...NEW_RIVER,
    ruleCitation: '33 CFR 117.315(a)',
  },
  {
    id: 'andrews-ave',
    name: 'Andrews Avenue Bridge',
    at: [26.117211, -80.143267],
    ...NEW_RIVER,
    ruleCitation: '33 CFR 117.313(b)',
    exceptions: [...NEW_RIVER.exceptions, EXCEPTIONS.railroad],
  },
  {
    id: 'se-3rd-ave',
    name: 'SE 3rd Avenue Bridge',
    at: [26.117083, -80.140281],
    ...NEW_RIVER,
    ruleCitation: '33 CFR 117.313(a)',
  },
  {
    id: 'ne-163rd-st',
    name: 'NE 163rd Street Bridge',
    alsoKnownAs: 'Sunny Isles',
    at: [25.930022, -80.130292],
    ...INTRACOASTAL,
    city: 'Sunny Isles Beach',
    ruleCitation: '33 CFR 117.261(ll)',
    openings: onlyAt(
      [15, 45],
      [...hours(['07:00-10:00']), ...hours(['10:00-18:00'], EVERY_DAY)]
    ),
  },
  {
    id: 'commercial-blvd',
    name: 'Commercial Boulevard Bridge',
    at: [26.189789, -80.103353],
    ...INTRACOASTAL,
    city: 'Lauderdale-by-the-Sea',
    ruleCitation: '33 CFR 117.261(bb)(4)',
    openings: onlyAt([0, 30], ALWAYS),
  },
  {
    id: 'hallandale-beach-blvd',
    name: 'Hallandale Beach Boulevard Bridge',
    at: [25.986228, -80.122071],
    ...INTRACOASTAL,
    city: 'Hallandale Beach',
    ruleCitation: '33 CFR 117.261(bb)(12)',
    openings: onlyAt([15, 45], ALWAYS),
  },
  {
    id: 'sunrise-blvd',
    name: 'Sunrise Boulevard Bridge',
    at: [26.138026, -80.10841],
    ...INTRACOASTAL,
    city: 'Fort Lauderdale',
    ruleCitation: '33 CFR 117.261(bb)(6)',
    windows: [
      ...hours(['16:00-18:00'], { ...MAY_WEEKEND, days: [0, 6] }),
      ...hours(['21:45-22:45'], { ...MAY_WEEKEND, days: [6] }),
    ],
    openings: onlyAt([0, 30], ALWAYS),
    exceptions: [...INTRACOASTAL.exceptions, EXCEPTIONS.mayWeekend],
  },
];

export const CATALOG: readonly CatalogBridge[] = ENTRIES.map(toCatalogBridge);
