// A waterway as a line: turns a position into metres along it, and back.

import { HOUR, type Position, type Schedule } from '@spanlight/shared';
import CheapRuler from 'cheap-ruler';

/** One knot, in metres per millisecond. */
export const KNOT = 1852 / HOUR;

export interface ChannelPlan {
  id: string;
  halfWidthM: number;
  centreLine: [lat: number, lng: number][];
  bridges: (Position & { id: string; schedule?: Schedule })[];
}

export interface ChannelBridge {
  id: string;
  alongM: number;
  /** Without one, it opens on request. */
  schedule?: Schedule;
}

export interface Place {
  alongM: number;
  /** From the centre line. */
  offM: number;
  /** The way in which `alongM` grows here. */
  bearingDeg: number;
}

export interface Channel {
  id: string;
  halfWidthM: number;
  lengthM: number;
  centreLine: Position[];
  /** In their order along the line. */
  bridges: ChannelBridge[];
  locate(position: Position): Place;
  positionAt(alongM: number): Position;
}

type Point = [lng: number, lat: number];

export function createChannel(plan: ChannelPlan): Channel {
  const line = plan.centreLine.map(([lat, lng]): Point => [lng, lat]);
  const meanLat = line.reduce((sum, [, lat]) => sum + lat, 0) / line.length;
  const ruler = new CheapRuler(meanLat, 'meters');
  const reaches = line.slice(0, -1).map((from, index) => {
    const to = line[index + 1] ?? from;
    return {
      startM: ruler.lineDistance(line.slice(0, index + 1)),
      lengthM: ruler.distance(from, to),
      bearingDeg: ruler.bearing(from, to),
    };
  });

  function locate({ lat, lng }: Position): Place {
    const { point, index, t } = ruler.pointOnLine(line, [lng, lat]);
    const reach = reaches[index];
    if (!reach) throw new Error('A centre line needs two points or more.');
    return {
      alongM: reach.startM + t * reach.lengthM,
      offM: ruler.distance(point, [lng, lat]),
      bearingDeg: reach.bearingDeg,
    };
  }

  return {
    id: plan.id,
    halfWidthM: plan.halfWidthM,
    lengthM: ruler.lineDistance(line),
    centreLine: plan.centreLine.map(([lat, lng]) => ({ lat, lng })),
    bridges: plan.bridges
      .map(({ id, schedule, ...position }) => ({
        id,
        schedule,
        alongM: locate(position).alongM,
      }))
      .sort((a, b) => a.alongM - b.alongM),
    locate,
    positionAt(alongM) {
      const [lng, lat] = ruler.along(line, alongM);
      return { lat, lng };
    },
  };
}

/** The share of a speed that follows a bearing: 1 with it, -1 against it. */
export function shareAlong(courseDeg: number, bearingDeg: number): number {
  return Math.cos(((courseDeg - bearingDeg) * Math.PI) / 180);
}

/** 1 is the way in which the centre line is drawn. */
export type Direction = 1 | -1;

export function nextBridge(
  { bridges }: Channel,
  alongM: number,
  direction: Direction
): ChannelBridge | undefined {
  return direction === 1
    ? bridges.find(bridge => bridge.alongM > alongM)
    : bridges.findLast(bridge => bridge.alongM < alongM);
}
