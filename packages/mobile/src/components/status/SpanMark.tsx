// The mark as a state's icon: flat when traffic flows, raised when it is
// stopped, dashed when nobody knows.

import type { BridgeState } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette, type Tone } from '../../theme/palette';
import { SPAN } from './spanShape';

interface SpanMarkProps {
  state: BridgeState;
  tone: Tone;
  size: number;
}

export default function SpanMark({
  state,
  tone,
  size,
}: SpanMarkProps): ReactElement {
  const { ink, tint } = usePalette();
  const tile = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: tint[tone],
  };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <Svg width={size * 0.76} height={size * 0.76} viewBox={SPAN.viewBox}>
        <G
          fill="none"
          stroke={ink[tone]}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={`translate(0 ${state === 'up' ? -2 : -8})`}
        >
          <Path d={SPAN.banks} />
          <Path d={SPAN.water} strokeWidth={2.5} />
          {SPAN.leaves.map(({ path, hingeX, raisedDeg }) => (
            <Path
              key={path}
              d={path}
              strokeDasharray={state === 'unknown' ? '0.1 8.9' : undefined}
              transform={`rotate(${state === 'up' ? raisedDeg : 0} ${hingeX} ${SPAN.deckY})`}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
