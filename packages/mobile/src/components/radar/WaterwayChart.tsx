// Our own chart of the channel, for builds that have no map keys.

import type { Position } from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import type { RadarMapProps } from '../../platform/views';
import { usePalette } from '../../theme/palette';

const MARGIN = 64;
const MARKER_BOX = 120;

interface Size {
  width: number;
  height: number;
}

/** North up, at the one scale at which the whole frame fits. */
function projection(
  frame: Position[],
  { width, height }: Size
): (position: Position) => [number, number] {
  const lats = frame.map(({ lat }) => lat);
  const lngs = frame.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const squeeze = Math.cos((north * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * MARGIN) / ((east - west) * squeeze),
    (height - 2 * MARGIN) / (north - south)
  );
  return ({ lat, lng }) => [
    width / 2 + (lng - (west + east) / 2) * squeeze * scale,
    height / 2 - (lat - (south + north) / 2) * scale,
  ];
}

export default function WaterwayChart({
  frame,
  channel,
  channelColor,
  markers,
}: RadarMapProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const place = size?.width ? projection(frame, size) : null;

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.chart, { backgroundColor: usePalette().inset }]}
    >
      {place && (
        <>
          <Svg width="100%" height="100%">
            <Polyline
              points={channel.map(place).join(' ')}
              fill="none"
              stroke={channelColor}
              strokeWidth={34}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {markers.map(marker => {
            const [left, top] = place(marker);
            return (
              <View key={marker.id} style={[styles.marker, { left, top }]}>
                {marker.view}
              </View>
            );
          })}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX,
    height: MARKER_BOX,
    margin: -MARKER_BOX / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
