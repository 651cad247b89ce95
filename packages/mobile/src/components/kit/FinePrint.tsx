// A quiet note under something: a disclaimer or a warning.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../theme/metrics';
import Copy from './Copy';
import Glyph from './Glyph';
import { Info, type Icon } from './icons';
import Row from './Row';

interface FinePrintProps {
  text: string;
  icon?: Icon;
}

export default function FinePrint({
  text,
  icon = Info,
}: FinePrintProps): ReactElement {
  return (
    <Row style={styles.note}>
      <Glyph icon={icon} ink="secondary" size={SIZE.smallIcon} />
      <Copy type="caption" ink="secondary" style={styles.text}>
        {text}
      </Copy>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start' },
  text: { marginTop: -1 },
});
