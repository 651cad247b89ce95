// A row with a switch. Tapping its words turns it too.

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { usePalette } from '../../theme/palette';
import ListRow, { type ListRowProps } from './ListRow';
import Row from './Row';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'detail' | 'icon'
> {
  on: boolean;
  onTurn(on: boolean): void;
}

export default function SwitchRow({
  on,
  onTurn,
  ...row
}: SwitchRowProps): ReactElement {
  const { action, switchOff, ink } = usePalette();
  // Browsers name the thumb's colour twice.
  const thumb = { thumbColor: ink.onAction, activeThumbColor: ink.onAction };
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onTurn(!on)}
        style={styles.words}
      >
        <ListRow {...row} />
      </Pressable>
      <Switch
        aria-label={row.label}
        value={on}
        onValueChange={onTurn}
        trackColor={{ true: action, false: switchOff }}
        style={styles.switch}
        {...thumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  switch: { alignSelf: 'center' },
});
