// A button that is only an icon. Its label is for screen readers.

import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../theme/metrics';
import Glyph from './Glyph';
import Tap from './Tap';

interface IconButtonProps extends ComponentProps<typeof Glyph> {
  label: string;
  onPress(): void;
}

export default function IconButton({
  label,
  onPress,
  ...glyph
}: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Glyph ink="primary" {...glyph} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.target, alignItems: 'center' },
});
