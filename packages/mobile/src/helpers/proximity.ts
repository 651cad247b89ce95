// The 500 m check for reports. It runs here, so only a yes leaves the phone.

import { metresBetween, type Position } from '@spanlight/shared';
import type { LocateResult } from '../platform/device';

const REPORT_WITHIN_M = 500;
const WORST_USABLE_ACCURACY_M = 200;

export type Proximity = 'near' | 'tooFar' | 'off' | 'imprecise';

export function proximityTo(bridge: Position, fix: LocateResult): Proximity {
  if (typeof fix === 'string') return 'off';
  const metres = metresBetween(fix, bridge);
  if (metres - fix.accuracyM > REPORT_WITHIN_M) return 'tooFar';
  if (fix.accuracyM > WORST_USABLE_ACCURACY_M) return 'imprecise';
  return metres <= REPORT_WITHIN_M ? 'near' : 'tooFar';
}
