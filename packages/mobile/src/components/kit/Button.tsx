// A labelled button, in one of five weights.

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { usePalette, type Ink } from '../../theme/palette';
import Copy from './Copy';
import Glyph from './Glyph';
import type { Icon } from './icons';
import Tap from './Tap';

type Weight = 'main' | 'tinted' | 'plain' | 'danger' | 'plainDanger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  weight?: Weight;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export default function Button({
  label,
  onPress,
  weight = 'main',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const looks: Record<Weight, [Ink, string?]> = {
    main: ['onAction', palette.action],
    danger: ['onAction', palette.danger],
    tinted: ['accent', palette.tint.accent],
    plain: ['accent'],
    plainDanger: ['stopped'],
  };
  const [ink, backgroundColor] = looks[weight];

  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.ink[ink]} />
      ) : (
        icon && <Glyph icon={icon} ink={ink} size={20} />
      )}
      <Copy type="strong" ink={ink} centred>
        {label}
      </Copy>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
  },
  grow: { flexGrow: 1 },
});
