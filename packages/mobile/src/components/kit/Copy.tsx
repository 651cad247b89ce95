// All text goes through here, so it takes its type and colour from the theme.

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE } from '../../theme/metrics';
import { usePalette, type Ink } from '../../theme/palette';

/** Type that is large to begin with grows less with the system's setting. */
const MOST_GROWTH: Partial<Record<keyof typeof TYPE, number>> = {
  display: 1.25,
  title: 1.5,
  axis: 1.2,
};

interface CopyProps extends TextProps {
  type?: keyof typeof TYPE;
  ink?: Ink;
  centred?: boolean;
  /** Keeps digits one width, for anything that ticks. */
  ticking?: boolean;
}

export default function Copy({
  type = 'body',
  ink = 'primary',
  centred,
  ticking,
  style,
  ...props
}: CopyProps): ReactElement {
  const color = usePalette().ink[ink];
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[type] ?? 2}
      style={[
        TYPE[type],
        styles.text,
        { color },
        centred && styles.centred,
        ticking && styles.ticking,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  ticking: { fontVariant: ['tabular-nums'] },
});
