// A bridge on the map, in its present state, with its name below it.

import type { Bridge } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../hooks/useLook';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import SpanMark from '../status/SpanMark';

interface BridgeMarkerProps {
  bridge: Bridge;
  /** The others on the waterway are drawn small, as landmarks. */
  isWatched: boolean;
}

export default function BridgeMarker({
  bridge,
  isWatched,
}: BridgeMarkerProps): ReactElement {
  const { ink, page } = usePalette();
  const { state, tone } = useLook(bridge.id);
  if (!isWatched) return <SpanMark state={state} tone={tone} size={22} />;

  return (
    <View style={styles.marker}>
      <View style={[styles.ring, { borderColor: ink[tone] }]}>
        <SpanMark state={state} tone={tone} size={40} />
      </View>
      <Copy
        type="axis"
        centred
        style={[styles.name, { backgroundColor: page }]}
      >
        {bridge.name}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 2, borderRadius: RADIUS.pill + 2 },
  name: {
    position: 'absolute',
    top: 85,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
  },
});
