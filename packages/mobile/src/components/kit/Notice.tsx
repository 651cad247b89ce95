// Fills a space that has nothing else to show: why, and what to do next.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { usePalette, type Tone } from '../../theme/palette';
import Copy from './Copy';
import Glyph from './Glyph';
import type { Icon } from './icons';

interface NoticeProps extends PropsWithChildren {
  icon: Icon;
  tone?: Tone;
  title: string;
  text: string;
}

export default function Notice({
  icon,
  tone = 'unknown',
  title,
  text,
  children,
}: NoticeProps): ReactElement {
  const backgroundColor = usePalette().tint[tone];
  return (
    <View aria-live="polite" style={styles.notice}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Glyph icon={icon} ink={tone} size={30} />
      </View>
      <Copy type="title" role="heading" centred>
        {title}
      </Copy>
      <Copy ink="secondary" centred style={styles.text}>
        {text}
      </Copy>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xl,
  },
  disc: {
    alignSelf: 'center',
    padding: SPACE.gutter,
    borderRadius: 40,
    marginBottom: SPACE.s,
  },
  text: { marginBottom: SPACE.m, paddingHorizontal: SPACE.m },
});
