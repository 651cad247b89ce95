// A small tinted label.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';
import Copy from './Copy';
import Glyph from './Glyph';
import type { Icon } from './icons';
import Row from './Row';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export default function Pill({
  label,
  tone = 'unknown',
  icon,
}: PillProps): ReactElement {
  const backgroundColor = usePalette().tint[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Glyph icon={icon} ink={tone} size={13} />}
      <Copy type="label" ink={tone}>
        {label}
      </Copy>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
  },
});
