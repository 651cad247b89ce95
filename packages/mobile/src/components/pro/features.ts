// What Pro gives, and which of it a bridge cannot offer.

import type { Bridge } from '@spanlight/shared';
import { Ban, ChartColumn, Radar, Ship, Timer, TrendingUp } from '../kit/icons';

export const FEATURE_ICONS = {
  headsUp: Ship,
  radar: Radar,
  activity: TrendingUp,
  duration: Timer,
  history: ChartColumn,
  noAds: Ban,
};
export type Feature = keyof typeof FEATURE_ICONS;

/** Told before anyone pays. */
export function shortfallOf(
  feature: Feature,
  bridge: Bridge
): 'pro.noRadarHere' | 'pro.littleHistory' | null {
  if (feature === 'noAds') return null;
  if (feature === 'radar' || feature === 'headsUp') {
    return bridge.hasVesselCoverage ? null : 'pro.noRadarHere';
  }
  return bridge.hasEnoughHistory ? null : 'pro.littleHistory';
}
