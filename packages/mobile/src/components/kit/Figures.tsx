// Numbers with what they count, on inset tiles.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from './Copy';

interface FiguresProps {
  figures: { value: string | number; label: string }[];
}

export default function Figures({ figures }: FiguresProps): ReactElement {
  const backgroundColor = usePalette().inset;
  return (
    <View style={styles.tiles}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={[styles.tile, { backgroundColor }]}>
          <Copy type="title" ticking>
            {value}
          </Copy>
          <Copy type="caption" ink="secondary">
            {label}
          </Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACE.s },
  tile: { flex: 1, borderRadius: RADIUS.pill, padding: SPACE.m },
});
