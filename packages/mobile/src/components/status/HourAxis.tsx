// The hours under a day strip.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import Copy from '../kit/Copy';

export default function HourAxis(): ReactElement {
  const { hour } = useWording();
  return (
    <View aria-hidden style={styles.axis}>
      {[6, 12, 18].map(at => (
        <Copy key={at} type="axis" ink="secondary" centred style={styles.label}>
          {hour(at)}
        </Copy>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: 4,
  },
  label: { width: '25%' },
});
