// Shows a query's answer, or that it is coming, or why it did not come.

import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Problem } from '../../helpers/problem';
import { useWording } from '../../hooks/useWording';
import type { Asked } from '../../store/replies';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Banner from './Banner';

interface LoadedProps<T> {
  from: Asked<T>;
  children(data: T): ReactNode;
}

export default function Loaded<T>({
  from,
  children,
}: LoadedProps<T>): ReactElement {
  const { t } = useWording();
  const { ink } = usePalette();

  // The error wins over an earlier answer, which may no longer be true.
  if (from.error) {
    return (
      <Banner
        text={t(`problems.${from.error as Problem}`)}
        action={{ label: t('common.retry'), onPress: from.refetch }}
      />
    );
  }
  if (from.currentData === undefined) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={ink.secondary}
        style={styles.spinner}
      />
    );
  }
  return <>{children(from.currentData)}</>;
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xl } });
