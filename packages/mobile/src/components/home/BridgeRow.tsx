// One bridge on Home: a word, a shape and a colour that land in one second.

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlacedBridge } from '../../helpers/homeSections';
import { statusWords } from '../../helpers/statusWords';
import { useLook } from '../../hooks/useLook';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { useStored } from '../../store';
import { isAdvanced } from '../../store/selectors';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Card from '../kit/Card';
import Copy from '../kit/Copy';
import IconButton from '../kit/IconButton';
import { Hourglass, Star, TriangleAlert } from '../kit/icons';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import Tap from '../kit/Tap';
import ScheduleLine from '../status/ScheduleLine';
import SourceChip from '../status/SourceChip';
import SpanMark from '../status/SpanMark';
import Starring from '../status/Starring';

function BridgeRow({ bridge, metres }: PlacedBridge): ReactElement {
  const wording = useWording();
  const routes = useRoutes();
  const borderColor = usePalette().rule;
  const advanced = useStored(isAdvanced);
  const look = useLook(bridge.id);
  const words = statusWords(bridge, look, wording);

  return (
    <Card bare testID={`row-${bridge.id}`} style={styles.card}>
      <Tap
        aria-label={words.spoken}
        onPress={() => routes.navigate('Bridge', { id: bridge.id })}
        style={styles.body}
      >
        <Row gap="m">
          <SpanMark state={look.state} tone={look.tone} size={50} />
          <View style={styles.fill}>
            <Copy type="strong" style={styles.name}>
              {bridge.name}
            </Copy>
            <Copy type="title" ink={look.tone}>
              {words.label}
            </Copy>
          </View>
        </Row>
        {words.cautions.map(caution => (
          <Row key={caution}>
            <Pill icon={TriangleAlert} tone="caution" label={caution} />
          </Row>
        ))}
        {look.waitingReport && look.waitingReport !== look.state && (
          <Row>
            <Pill
              icon={Hourglass}
              tone="accent"
              label={wording.t('status.reportWaiting')}
            />
          </Row>
        )}
        <Row spread wrap>
          <Copy type="label" ticking>
            {words.detail}
          </Copy>
          <Row wrap>
            <SourceChip source={look.source} />
            <Copy type="caption" ink="secondary" ticking>
              {words.age}
            </Copy>
          </Row>
        </Row>
        {advanced && (
          <View style={[styles.more, { borderColor }]}>
            <Copy type="label">
              <ScheduleLine bridge={bridge} />
            </Copy>
            <Copy type="caption" ink="secondary">
              {bridge.waterway}
              {metres !== null && ` · ${wording.distance(metres)}`}
            </Copy>
          </View>
        )}
      </Tap>
      <View style={styles.star}>
        <Starring bridge={bridge}>
          {(starred, toggle) => (
            <IconButton
              icon={Star}
              filled={starred}
              ink={starred ? 'accent' : 'secondary'}
              label={wording.t(starred ? 'star.remove' : 'star.add', {
                name: bridge.name,
              })}
              onPress={toggle}
            />
          )}
        </Starring>
      </View>
    </Card>
  );
}

export default memo(BridgeRow);

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.s },
  body: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  fill: { flex: 1 },
  name: { marginRight: SPACE.xl + SPACE.xs },
  more: { borderTopWidth: 1, paddingTop: SPACE.s },
  star: { position: 'absolute', top: 2, right: 2 },
});
