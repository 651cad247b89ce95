// When a bridge is up: the others over the same water, and how they stand.

import { otherCrossings, type Bridge, type Crossing } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { statusWords } from '../../helpers/statusWords';
import { useLook } from '../../hooks/useLook';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { useStored } from '../../store';
import Card from '../kit/Card';
import Copy from '../kit/Copy';
import Row from '../kit/Row';
import Tap from '../kit/Tap';
import SpanMark from '../status/SpanMark';

function CrossingRow({ bridge, metres }: Crossing<Bridge>): ReactElement {
  const wording = useWording();
  const routes = useRoutes();
  const look = useLook(bridge.id);
  const { label, cautions, spoken } = statusWords(bridge, look, wording);
  const distance = wording.distance(metres);

  return (
    <Tap
      aria-label={`${spoken} ${distance}`}
      onPress={() => routes.push('Bridge', { id: bridge.id })}
    >
      <Row gap="m">
        <SpanMark state={look.state} tone={look.tone} size={40} />
        <View style={styles.words}>
          <Copy>{bridge.name}</Copy>
          <Copy type="label" ink={look.tone}>
            {label}
          </Copy>
          {cautions.map(caution => (
            <Copy key={caution} type="label" ink="caution">
              {caution}
            </Copy>
          ))}
        </View>
        <Copy type="label" ink="secondary" ticking>
          {distance}
        </Copy>
      </Row>
    </Tap>
  );
}

export default function OtherWays({
  bridge,
}: {
  bridge: Bridge;
}): ReactElement | null {
  const { t } = useWording();
  const crossings = otherCrossings(
    bridge,
    useStored(state => state.bridges.list)
  );
  if (crossings.length === 0) return null;

  return (
    <Card testID="other-ways" title={t('bridge.otherWays')}>
      {crossings.map(crossing => (
        <CrossingRow key={crossing.bridge.id} {...crossing} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
