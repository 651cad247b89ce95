// What the marks of a chart mean.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACE } from '../../theme/metrics';
import Copy from './Copy';
import Row from './Row';

interface LegendProps {
  keys: ({ label: string; swatch: ViewStyle } | false)[];
}

export default function Legend({ keys }: LegendProps): ReactElement {
  return (
    <Row aria-hidden gap="l" wrap style={styles.legend}>
      {keys.map(
        key =>
          key && (
            <Row key={key.label}>
              <View style={[styles.swatch, key.swatch]} />
              <Copy type="caption" ink="secondary">
                {key.label}
              </Copy>
            </Row>
          )
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: SPACE.xs },
  swatch: { width: 14, height: 14, borderRadius: 3 },
});
