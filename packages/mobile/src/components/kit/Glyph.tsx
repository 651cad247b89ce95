// An icon in one of the theme's colours and sizes.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZE } from '../../theme/metrics';
import { usePalette, type Ink } from '../../theme/palette';
import type { Icon } from './icons';

interface GlyphProps {
  icon: Icon;
  ink?: Ink;
  size?: number;
  filled?: boolean;
}

export default function Glyph({
  icon: Shape,
  ink = 'accent',
  size = SIZE.icon,
  filled,
}: GlyphProps): ReactElement {
  const color = usePalette().ink[ink];
  return (
    <View aria-hidden>
      <Shape size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
