// One row of a group: an icon, words, and a control or a chevron.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../theme/metrics';
import type { Ink } from '../../theme/palette';
import Copy from './Copy';
import Glyph from './Glyph';
import { ChevronRight, type Icon } from './icons';
import Row from './Row';
import Tap from './Tap';

export interface ListRowProps {
  label: string;
  detail?: string;
  icon?: Icon;
  ink?: Ink;
  aside?: ReactNode;
  onPress?(): void;
}

export default function ListRow({
  label,
  detail,
  icon,
  ink,
  aside,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="m" style={styles.row}>
      {icon && <Glyph icon={icon} ink={ink} />}
      <View style={styles.words}>
        <Copy ink={ink}>{label}</Copy>
        {detail !== undefined && (
          <Copy type="caption" ink="secondary">
            {detail}
          </Copy>
        )}
      </View>
      {aside ??
        (onPress && <Glyph icon={ChevronRight} ink="secondary" size={18} />)}
    </Row>
  );
  return onPress ? <Tap onPress={() => onPress()}>{content}</Tap> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.button, paddingVertical: SPACE.m },
  words: { flex: 1 },
});
