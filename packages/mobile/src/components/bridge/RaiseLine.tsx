// One raise: when it began, and how long it lasted.

import type { Bridge, RaiseEvent } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLook } from '../../hooks/useLook';
import { useWording } from '../../hooks/useWording';
import Copy from '../kit/Copy';
import Row from '../kit/Row';

interface RaiseLineProps {
  bridge: Bridge;
  raise: RaiseEvent;
  isLatest: boolean;
}

export default function RaiseLine({
  bridge,
  raise,
  isLatest,
}: RaiseLineProps): ReactElement {
  const { t, time, raiseLength } = useWording();
  const isUpNow =
    useLook(bridge.id).tone === 'stopped' && isLatest && !raise.downAt;
  const lasted =
    raise.durationSec === null
      ? t('history.untimed')
      : raiseLength(raise.durationSec);

  return (
    <Row testID="raise" accessible spread wrap style={styles.line}>
      <Copy ticking>{time(raise.upAt, bridge.tz)}</Copy>
      <Copy ink={isUpNow ? 'stopped' : 'secondary'} ticking>
        {isUpNow ? t('history.upNow') : lasted}
      </Copy>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });
