// What simulated transponders send, as real !AIVDM sentences.

import ggencoder, { type AisFields } from 'ggencoder';
import type { Channel } from '../../../packages/server/src/services/vessels/channel';
import type { Boat } from './boat';

const UNDER_WAY = 0;
const MOORED = 5;

function sentence(fields: AisFields): string {
  return `${new ggencoder.AisEncode(fields).nmea}\r\n`;
}

export function positionSentence(boat: Boat): string {
  const { mmsi, channel, alongM, direction, cruiseKn, waiting } = boat;
  const position = channel.positionAt(alongM);
  const { bearingDeg } = channel.locate(position);
  const courseDeg = (bearingDeg + (direction === 1 ? 360 : 180)) % 360;
  return sentence({
    aistype: 1,
    mmsi,
    lat: position.lat,
    lon: position.lng,
    sog: waiting ? 0 : cruiseKn,
    cog: courseDeg,
    hdg: courseDeg,
    navstatus: cruiseKn === 0 ? MOORED : UNDER_WAY,
  });
}

export function nameSentence({ mmsi, name }: Boat): string {
  return sentence({ aistype: 24, part: 0, mmsi, shipname: name });
}

/** A beacon at the mouth, so that a receiver is heard with no vessel about. */
export function beaconSentence(channel: Channel): string {
  const { lat, lng } = channel.positionAt(0);
  return sentence({ aistype: 21, mmsi: '993660001', lat, lon: lng });
}
