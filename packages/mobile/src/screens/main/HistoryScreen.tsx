// History: a week or a month of raises, and the best time to cross. Pro only.

import { FlashList } from '@shopify/flash-list';
import { localTime, type Bridge, type RaiseEvent } from '@spanlight/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import RaiseLine from '../../components/bridge/RaiseLine';
import HeatMap from '../../components/history/HeatMap';
import RaiseBars from '../../components/history/RaiseBars';
import Card from '../../components/kit/Card';
import Copy from '../../components/kit/Copy';
import FinePrint from '../../components/kit/FinePrint';
import Loaded from '../../components/kit/Loaded';
import Segments from '../../components/kit/Segments';
import Page from '../../components/shell/Page';
import { useProOnly } from '../../hooks/useProOnly';
import { useWording } from '../../hooks/useWording';
import type { BridgeScreenProps } from '../../navigation/routes';
import {
  usePatternQuery,
  useRaiseDaysQuery,
  useRaisesQuery,
} from '../../services/history';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const DEPTHS = { week: '7', month: '30' } as const;

/** Each day's raises, led by its date. */
function underDates(
  raises: RaiseEvent[],
  { tz }: Bridge
): (string | RaiseEvent)[] {
  const dates = raises.map(({ upAt }) => localTime(Date.parse(upAt), tz).date);
  return raises.flatMap((raise, index) => {
    const date = dates[index];
    return date && date !== dates[index - 1] ? [date, raise] : [raise];
  });
}

export default function HistoryScreen({
  bridge,
}: BridgeScreenProps<'History'>): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { id } = bridge;
  const borderColor = usePalette().line;
  const today = localTime(useStored(thisMinute), bridge.tz).date;
  const [depth, setDepth] = useState<keyof typeof DEPTHS>('week');
  const ifPro = { skip: !useProOnly('History', id) };
  const raises = useRaisesQuery({ id, days: DEPTHS[depth] }, ifPro);
  const days = useRaiseDaysQuery({ id, days: DEPTHS[depth] }, ifPro);
  const pattern = usePatternQuery({ id }, ifPro);
  const items = useMemo(
    () => underDates(raises.currentData ?? [], bridge),
    [raises.currentData, bridge]
  );

  const charts = (
    <View style={styles.charts}>
      <Segments
        label={t('history.period')}
        options={['week', 'month']}
        labelOf={option => t(`history.${option}`)}
        chosen={depth}
        onChoose={setDepth}
      />
      <Card title={t('history.perDay')}>
        <Loaded from={days}>{data => <RaiseBars days={data} />}</Loaded>
      </Card>
      <Card title={t('history.bestTime')}>
        <Copy type="caption" ink="secondary">
          {t('history.bestTimeText')}
        </Copy>
        <Loaded from={pattern}>
          {data => <HeatMap bridge={bridge} pattern={data} />}
        </Loaded>
        <FinePrint text={t('common.disclaimer')} />
      </Card>
      <Loaded from={raises}>
        {({ length }) => (
          <Copy type="title" role="heading">
            {wording.raises(length)}
          </Copy>
        )}
      </Loaded>
    </View>
  );

  return (
    <Page title={t('history.title')} subtitle={bridge.name} fixed>
      <FlashList
        data={items}
        ListHeaderComponent={charts}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <Copy
              type="label"
              ink="secondary"
              role="heading"
              style={styles.date}
            >
              {wording.pastDate(item, today)}
            </Copy>
          ) : (
            <View style={[styles.raise, { borderColor }]}>
              <RaiseLine bridge={bridge} raise={item} isLatest={index === 1} />
            </View>
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.l },
  charts: { gap: SPACE.m, paddingTop: SPACE.s },
  date: { paddingTop: SPACE.l, paddingBottom: SPACE.xs },
  raise: { borderBottomWidth: 1, paddingVertical: SPACE.m },
});
