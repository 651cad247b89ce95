// Advanced: where the status comes from, how old it is, and when it changed.

import type { Bridge } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StatusLook } from '../../helpers/statusLook';
import { statusWords } from '../../helpers/statusWords';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import Card from '../kit/Card';
import Copy from '../kit/Copy';
import Row from '../kit/Row';

interface StatusFactsProps {
  bridge: Bridge;
  look: StatusLook;
}

export default function StatusFacts({
  bridge,
  look,
}: StatusFactsProps): ReactElement {
  const wording = useWording();
  const { t, timeAndDate } = wording;
  const now = useStored(thisMinute);

  const facts: [string, string][] = [
    [
      t('bridge.source'),
      t(
        `sources.${look.source === 'community' ? look.source : bridge.feedSource}`
      ),
    ],
    [t('bridge.updated'), statusWords(bridge, look, wording).age],
  ];
  if (look.since && look.state !== 'unknown') {
    const time = timeAndDate(look.since, bridge.tz, now);
    facts.push([
      t('bridge.lastChange'),
      look.sinceExact ? time : t('bridge.orEarlier', { time }),
    ]);
  }

  return (
    <Card>
      {facts.map(([label, value]) => (
        <Row key={label} accessible spread wrap style={styles.fact}>
          <Copy ink="secondary">{label}</Copy>
          <Copy ticking>{value}</Copy>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { rowGap: 0 } });
