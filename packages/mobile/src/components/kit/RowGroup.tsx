// Rows grouped in one card, with lines between them.

import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Card from './Card';
import Copy from './Copy';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
}

export default function RowGroup({
  title,
  children,
}: RowGroupProps): ReactElement {
  const line = { borderTopWidth: 1, borderColor: usePalette().rule };
  return (
    <View>
      {title !== undefined && (
        <Copy type="label" ink="secondary" role="heading" style={styles.title}>
          {title}
        </Copy>
      )}
      <Card bare>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={[styles.row, index > 0 && line]}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACE.m },
  row: { marginHorizontal: SPACE.l },
});
