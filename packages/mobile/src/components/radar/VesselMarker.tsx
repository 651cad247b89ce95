// A vessel on the map, pointing its way, with its minutes above it.

import { cautiousMinutes, type Vessel } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useWording } from '../../hooks/useWording';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';

export default function VesselMarker({
  vessel,
}: {
  vessel: Vessel;
}): ReactElement {
  const { length } = useWording();
  const { ink, action, page } = usePalette();
  const { etaMin, headingDeg } = vessel;
  const paint = {
    fill: etaMin === null ? ink.secondary : ink.accent,
    stroke: page,
    strokeWidth: 1.5,
  };

  return (
    <View style={styles.marker}>
      <Svg width={28} height={28} viewBox="-14 -14 28 28">
        {headingDeg === null ? (
          <Circle r={6} {...paint} />
        ) : (
          <Path
            d="M0-12Q6-6 6 2V10H-6V2Q-6-6 0-12Z"
            transform={`rotate(${headingDeg})`}
            {...paint}
          />
        )}
      </Svg>
      {etaMin !== null && (
        <View style={[styles.minutes, { backgroundColor: action }]}>
          <Copy type="axis" ink="onAction" ticking>
            {length(cautiousMinutes(etaMin))}
          </Copy>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 96,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  minutes: {
    position: 'absolute',
    top: 0,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
  },
});
