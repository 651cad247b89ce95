// A choice of one from a few, side by side.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from './Copy';
import Tap from './Tap';

interface SegmentsProps<T> {
  label: string;
  options: readonly T[];
  labelOf(option: T): string;
  chosen: T;
  onChoose(option: NoInfer<T>): void;
}

export default function Segments<T extends string>({
  label,
  options,
  labelOf,
  chosen,
  onChoose,
}: SegmentsProps<T>): ReactElement {
  const { inset, card, rule } = usePalette();
  const raised = { backgroundColor: card, borderColor: rule };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: inset }]}
    >
      {options.map(option => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          style={styles.segment}
        >
          <View style={[styles.face, option === chosen && raised]}>
            <Copy
              type="strong"
              ink={option === chosen ? 'primary' : 'secondary'}
              centred
            >
              {labelOf(option)}
            </Copy>
          </View>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  segment: { flex: 1, padding: SPACE.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
