// The bridge's live camera. It plays only while it can be seen.

import { useIsFocused } from '@react-navigation/native';
import { SECOND } from '@spanlight/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useHost } from '../../context/host';
import { useInFront } from '../../hooks/useInFront';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Button from '../kit/Button';
import Card from '../kit/Card';
import Copy from '../kit/Copy';
import Glyph from '../kit/Glyph';
import { VideoOff } from '../kit/icons';

const GIVE_UP_AFTER = 15 * SECOND;

function Player({ url }: { url: string }): ReactElement {
  const { Stream } = useHost();
  const { t } = useWording();
  const [phase, setPhase] = useState<'loading' | 'playing' | 'failed'>(
    'loading'
  );
  const { inset } = usePalette();
  // A frozen frame of a lowered bridge would be a wrong green, so it is covered.
  const offline = useStored(state => state.phone.offline);

  useEffect(() => {
    if (phase !== 'loading') return;
    const timer = setTimeout(() => setPhase('failed'), GIVE_UP_AFTER);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'failed' || offline) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <Glyph icon={VideoOff} ink="secondary" />
        <Copy ink="secondary" centred>
          {t('bridge.noCamera')}
        </Copy>
        {!offline && (
          <Button
            weight="plain"
            label={t('common.retry')}
            onPress={() => setPhase('loading')}
          />
        )}
      </View>
    );
  }
  return (
    <>
      <Stream
        url={url}
        onPlaying={() => setPhase('playing')}
        onStalled={() => setPhase('loading')}
        onFailed={() => setPhase('failed')}
      />
      {phase === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          style={[StyleSheet.absoluteFill, { backgroundColor: inset }]}
        />
      )}
    </>
  );
}

export default function CameraCard({ url }: { url: string }): ReactElement {
  const { t } = useWording();
  const focused = useIsFocused();
  const inFront = useInFront();
  return (
    <Card title={t('bridge.camera')}>
      <View style={[styles.screen, { backgroundColor: usePalette().inset }]}>
        {focused && inFront && <Player url={url} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  screen: {
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  middle: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
