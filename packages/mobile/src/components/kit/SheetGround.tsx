// What a sheet is drawn on. The library's own speaks English to screen readers.

import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

export default function SheetGround({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const { page, line } = usePalette();
  return (
    <View
      style={[
        style,
        styles.ground,
        { backgroundColor: page, borderColor: line },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
});
