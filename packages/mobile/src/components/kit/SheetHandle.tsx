// The grip at the top of a sheet.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

export default function SheetHandle(): ReactElement {
  return <View style={[styles.grip, { backgroundColor: usePalette().rule }]} />;
}

const styles = StyleSheet.create({
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: 3,
    marginVertical: SPACE.m,
  },
});
