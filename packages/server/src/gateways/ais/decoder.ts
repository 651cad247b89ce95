// Turns the lines of one receiver into messages. ggencoder reads the bits; we
// keep interleaved messages apart and turn "not available" into null.

import type { Position } from '@spanlight/shared';
import ggencoder, { type AisDecoded } from 'ggencoder';

export interface PositionReport extends Position {
  speedKn: number | null;
  courseDeg: number | null;
  headingDeg: number | null;
  /** The crew has set "moored", which they often forget to change. */
  saysMoored: boolean;
}

/** A message with neither a position nor a name still shows a live receiver. */
export interface AisMessage {
  mmsi: string;
  position?: PositionReport;
  name?: string;
}

type Decoder = (line: string) => AisMessage | null;

/** Some receivers put a tag block before the sentence, or more fields after. */
const SENTENCE =
  /^(?:\\[^\\]*\\)?(![A-Z]{2}VDM,([1-9]),([1-9]),(\d?,\w?),[0-W`-w]{1,168},[0-5]\*[\dA-Fa-f]{2})/;

const POSITION_TYPES = [1, 2, 3, 18, 19];
const NAME_TYPES = [5, 19, 24];
/** ggencoder reads the missing bits of a shorter report as zeros. */
const POSITION_LENGTH = 28;
const MOORED = 5;
const NO_SPEED = 102.3;
/** A course of 360 and a heading of 511 both mean "not available". */
const NO_ANGLE = 360;

function below(limit: number, value = limit): number | null {
  return value < limit ? value : null;
}

export function toPositionReport(
  fields: Partial<AisDecoded>
): PositionReport | undefined {
  const { lat = 91, lon: lng = 181 } = fields;
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return;
  return {
    lat,
    lng,
    speedKn: below(NO_SPEED, fields.sog),
    courseDeg: below(NO_ANGLE, fields.cog),
    headingDeg: below(NO_ANGLE, fields.hdg),
    saysMoored: fields.navstatus === MOORED,
  };
}

/** The decoder gives null for a bad line, and until a message is complete. */
export function createDecoder(): Decoder {
  // By sequence number and radio channel, so there can be only a few.
  const unfinished = new Map<string, object>();

  function sessionFor(key: string, part: number, parts: number): object {
    const session = (part > 1 && unfinished.get(key)) || {};
    if (part < parts) unfinished.set(key, session);
    else unfinished.delete(key);
    return session;
  }

  return line => {
    const [, sentence, parts, part, sequence] = SENTENCE.exec(line) ?? [];
    if (!sentence) return null;
    const fields = new ggencoder.AisDecode(
      sentence,
      sessionFor(`${parts},${sequence}`, Number(part), Number(parts))
    );
    const { mmsi, aistype = 0, msglen = 0, shipname } = fields;
    if (!mmsi) return null;
    const hasPosition =
      POSITION_TYPES.includes(aistype) && msglen >= POSITION_LENGTH;
    return {
      mmsi,
      position: hasPosition ? toPositionReport(fields) : undefined,
      name: NAME_TYPES.includes(aistype) ? shipname : undefined,
    };
  };
}
