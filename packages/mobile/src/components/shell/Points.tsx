// A short document: headings, each with its paragraph.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import Copy from '../kit/Copy';
import RowGroup from '../kit/RowGroup';

interface PointsProps {
  points: Record<string, { title: string; text: string }>;
}

export default function Points({ points }: PointsProps): ReactElement {
  return (
    <RowGroup>
      {Object.values(points).map(({ title, text }) => (
        <View key={title} style={styles.point}>
          <Copy type="strong" role="heading">
            {title}
          </Copy>
          <Copy ink="secondary">{text}</Copy>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  point: { gap: 2, paddingVertical: SPACE.m },
});
