// Things side by side, centred on one line.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Pushes the first and the last to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export default function Row({
  gap = 's',
  spread,
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACE[gap] },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: SPACE.s },
});
