// A tinted message that stays in view, with an optional way to act on it.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';
import Copy from './Copy';
import Glyph from './Glyph';
import { TriangleAlert, type Icon } from './icons';
import Row from './Row';
import Tap from './Tap';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: Icon;
  action?: { label: string; onPress(): void };
}

export default function Banner({
  text,
  tone = 'caution',
  icon = TriangleAlert,
  action,
}: BannerProps): ReactElement {
  const backgroundColor = usePalette().tint[tone];
  return (
    <Row wrap aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Row style={styles.message}>
        <Glyph icon={icon} ink={tone} size={SIZE.smallIcon} />
        <Copy type="label" ink={tone} style={styles.text}>
          {text}
        </Copy>
      </Row>
      {action && (
        <Tap onPress={() => action.onPress()} style={styles.action}>
          <Copy type="label" ink={tone} centred style={styles.link}>
            {action.label}
          </Copy>
        </Tap>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    rowGap: 0,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.m,
  },
  // With less room than this, the action moves below the words.
  message: { flexGrow: 1, flexBasis: 190 },
  text: { flex: 1, paddingVertical: 10 },
  action: { minWidth: SIZE.target },
  link: { textDecorationLine: 'underline' },
});
