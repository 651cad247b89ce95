// The ground of every screen, clear of the status bar.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/palette';

export default function Frame({ children }: PropsWithChildren): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.frame, clear, { backgroundColor: usePalette().page }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
