// Writes rows in each official feed's own format.

import { moment, type SpanState } from '@spanlight/shared';
import type { FeedName } from './protocol';

export interface SimRow {
  feedId: string;
  name: string;
  lat: number;
  lng: number;
  state: SpanState | 'strange';
  changedAt: number;
}

function seattleBody(rows: SimRow[]): string {
  const words = { up: 'Open', down: 'Closed', strange: 'Maintenance' };
  const list = rows.map(({ feedId, name, lat, lng, state }) => ({
    BridgeID: Number(feedId),
    DisplayName: name,
    Latitude: lat,
    Longitude: lng,
    Name: `Bridge_${feedId}.Input01`,
    Status: words[state],
  }));
  return JSON.stringify(JSON.stringify(list));
}

function floridaBody(rows: SimRow[]): string {
  const words = { up: 'Bridge Up', down: 'Bridge Down', strange: 'Unknown' };
  return JSON.stringify({
    draw: 0,
    recordsTotal: rows.length,
    recordsFiltered: rows.length,
    data: rows.map(({ feedId, name, state, changedAt }) => ({
      DT_RowId: feedId,
      name,
      status: words[state],
      lastUpdated: moment
        .tz(changedAt, 'America/New_York')
        .format('M/D/YY, h:mm A'),
    })),
  });
}

export const FEED_BODIES: Record<FeedName, (rows: SimRow[]) => string> = {
  seattle: seattleBody,
  florida: floridaBody,
};
