// A first start, before the list of bridges has ever loaded.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import { refreshEverything } from '../../services/live';
import { useSend, useStored } from '../../store';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Button from '../kit/Button';
import { WifiOff } from '../kit/icons';
import Notice from '../kit/Notice';

export default function NoBridges(): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const { attempt, busy } = useAttempt();
  const backgroundColor = usePalette().inset;

  if (useStored(state => state.phone.offline)) {
    return (
      <Notice
        icon={WifiOff}
        title={t('home.unreachable')}
        text={t('home.unreachableText')}
      >
        <Button
          label={t('common.retry')}
          busy={busy}
          onPress={() => attempt(() => send(refreshEverything()))}
        />
      </Notice>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.outlines}
    >
      {[1, 2, 3, 4, 5].map(key => (
        <View key={key} style={[styles.outline, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outlines: { gap: SPACE.s, paddingTop: SIZE.target },
  outline: { height: 108, borderRadius: RADIUS.card },
});
