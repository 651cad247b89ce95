// Anything that can be tapped: thumb-sized, with a role, and visibly pressed.

import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '../../theme/metrics';

interface TapProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

export default function Tap({ style, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
