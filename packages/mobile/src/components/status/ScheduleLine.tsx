// Where a bridge's schedule stands. It is worked out here, so it works offline.

import { scheduleStanding, type Bridge } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { standingWords } from '../../helpers/statusWords';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';

/** Bare text, for a parent to style. */
export default function ScheduleLine({
  bridge,
}: {
  bridge: Bridge;
}): ReactElement {
  const standing = scheduleStanding(bridge, useStored(thisMinute));
  return <>{standingWords(standing, bridge, useWording())}</>;
}
