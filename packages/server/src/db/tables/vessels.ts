// Row types of the vessel radar.

import type { Generated } from 'kysely';

export interface VesselTables {
  vessels: {
    waterway_id: string;
    mmsi: string;
    track: object;
    heard_at: Date;
    /** Rises with every write, so a process re-reads only what has changed. */
    revision: Generated<string>;
  };
  receivers: { waterway_id: string; heard_at: Date };
}
