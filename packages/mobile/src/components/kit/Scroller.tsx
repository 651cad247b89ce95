// A scrolling column of cards inside the gutters.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACE } from '../../theme/metrics';

export default function Scroller(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.column}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    gap: SPACE.m,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.l,
  },
});
