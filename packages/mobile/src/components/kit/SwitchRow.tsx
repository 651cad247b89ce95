// A row that is a switch along its whole width.

import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';
import { usePalette } from '../../theme/palette';
import ListRow, { type ListRowProps } from './ListRow';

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
    <Pressable accessible={false} tabIndex={-1} onPress={() => onTurn(!on)}>
      <ListRow
        {...row}
        aside={
          <Switch
            aria-label={row.label}
            value={on}
            onValueChange={onTurn}
            trackColor={{ true: action, false: switchOff }}
            {...thumb}
          />
        }
      />
    </Pressable>
  );
}
