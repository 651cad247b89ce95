// A rounded panel, with an optional heading and something opposite it.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from './Copy';
import Row from './Row';

interface CardProps extends ViewProps {
  title?: string;
  aside?: ReactNode;
  /** For content that brings its own padding. */
  bare?: boolean;
}

export default function Card({
  title,
  aside,
  bare,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const { card, line } = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: card, borderColor: line },
        !bare && styles.padded,
        style,
      ]}
      {...props}
    >
      {title !== undefined && (
        <Row spread>
          <Copy type="heading" role="heading">
            {title}
          </Copy>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACE.l, gap: SPACE.m },
});
