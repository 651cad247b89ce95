// The mark, large. Its leaves swing when the state changes, unless the system
// asks for less motion.

import type { BridgeState } from '@spanlight/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette, type Tone } from '../../theme/palette';
import { SPAN } from './spanShape';

function Drawing({
  color,
  children,
}: PropsWithChildren<{ color: string }>): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={SPAN.viewBox}>
      <G
        fill="none"
        stroke={color}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}

function Hinged({
  origin,
  degrees,
  children,
}: PropsWithChildren<{ origin: string; degrees: number }>): ReactElement {
  const swing = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${degrees}deg`, { duration: 900 }) }],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin: origin }, swing]}
    >
      {children}
    </Animated.View>
  );
}

interface MovingSpanProps {
  state: BridgeState;
  tone: Tone;
  /** Points per unit of the drawing. Whole, since a hinge is set in whole points. */
  scale: 2 | 3 | 4;
}

export default function MovingSpan({
  state,
  tone,
  scale,
}: MovingSpanProps): ReactElement {
  const color = usePalette().ink[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.stage,
        { width: SPAN.width * scale, height: SPAN.height * scale },
      ]}
    >
      <Drawing color={color}>
        <Path d={SPAN.banks} />
        <Path d={SPAN.water} strokeWidth={1.4} opacity={0.55} />
        {tone !== 'unknown' && (
          <Path
            d={state === 'up' ? SPAN.boat : SPAN.car}
            fill={color}
            stroke="none"
            opacity={0.55}
          />
        )}
      </Drawing>
      {SPAN.leaves.map(({ path, hingeX, raisedDeg }) => (
        <Hinged
          key={path}
          origin={`${hingeX * scale}px ${SPAN.deckY * scale}px`}
          degrees={state === 'up' ? raisedDeg : 0}
        >
          <Drawing color={color}>
            <Path
              d={path}
              strokeDasharray={state === 'unknown' ? '1.5 5.4' : undefined}
            />
          </Drawing>
        </Hinged>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A swung leaf's layer reaches beyond the stage, and must not catch taps there.
  stage: { overflow: 'hidden' },
});
