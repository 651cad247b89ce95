// How each end of a report looks.

import type { Report } from '@spanlight/shared';
import {
  Ban,
  CircleCheck,
  Hourglass,
  Timer,
  TriangleAlert,
} from '../kit/icons';

export const FATES = {
  pending: { icon: Hourglass, tone: 'accent' },
  confirmed: { icon: CircleCheck, tone: 'accent' },
  expired: { icon: Timer, tone: 'unknown' },
  rejected: { icon: TriangleAlert, tone: 'caution' },
  voided: { icon: Ban, tone: 'caution' },
} as const;

export function fateOf({ voided, status }: Report): keyof typeof FATES {
  return voided ? 'voided' : status;
}
