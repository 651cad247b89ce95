// A day from midnight to midnight, with stretches of it marked.

import { MINUTES_PER_DAY } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { usePalette } from '../../theme/palette';

export interface Stretch {
  from: number;
  to: number;
  color: string;
  thin?: boolean;
}

function share(minutes: number): DimensionValue {
  return `${(100 * minutes) / MINUTES_PER_DAY}%`;
}

export default function DayStrip({
  stretches,
}: {
  stretches: Stretch[];
}): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.strip, { backgroundColor: usePalette().inset }]}
    >
      {stretches.map(({ from, to, color, thin }, index) => (
        <View
          key={index}
          style={[
            styles.stretch,
            thin && styles.thin,
            {
              left: share(from),
              width: share(to - from),
              backgroundColor: color,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, height: 22, borderRadius: 5, overflow: 'hidden' },
  stretch: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  thin: { top: 9, bottom: 9 },
});
