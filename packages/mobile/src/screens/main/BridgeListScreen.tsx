// Home: every bridge, the starred ones first.

import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PauseBanner from '../../components/alerts/PauseBanner';
import AdBanner from '../../components/home/AdBanner';
import BridgeRow from '../../components/home/BridgeRow';
import NoBridges from '../../components/home/NoBridges';
import SectionTitle from '../../components/home/SectionTitle';
import Copy from '../../components/kit/Copy';
import FinePrint from '../../components/kit/FinePrint';
import Frame from '../../components/kit/Frame';
import IconButton from '../../components/kit/IconButton';
import { Settings, TriangleAlert } from '../../components/kit/icons';
import Row from '../../components/kit/Row';
import Scroller from '../../components/kit/Scroller';
import OfflineBar from '../../components/shell/OfflineBar';
import ViewSwitch from '../../components/status/ViewSwitch';
import { homeItems, type HomeItem } from '../../helpers/homeSections';
import { useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import type { ScreenProps } from '../../navigation/routes';
import { refreshEverything } from '../../services/live';
import { useSend, useStored } from '../../store';
import { isPro, pausedUntil } from '../../store/selectors';
import { SPACE } from '../../theme/metrics';

function renderItem({ item }: { item: HomeItem }): ReactElement {
  return typeof item === 'string' ? (
    <SectionTitle section={item} />
  ) : (
    <BridgeRow {...item} />
  );
}

export default function BridgeListScreen({
  navigation,
}: ScreenProps<'Home'>): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const { attempt, busy } = useAttempt();
  const bridges = useStored(state => state.bridges.list);
  const starred = useStored(state => state.account.starred);
  const position = useStored(state => state.phone.position);
  const paused = useStored(pausedUntil);
  const pro = useStored(isPro);
  const items = useMemo(
    () => homeItems(bridges, starred, position),
    [bridges, starred, position]
  );

  return (
    <Frame>
      <View style={styles.top}>
        <Row spread style={styles.title}>
          <Copy type="display" role="heading">
            Spanlight
          </Copy>
          <IconButton
            icon={Settings}
            size={24}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Preferences')}
          />
        </Row>
        <ViewSwitch />
        {paused !== null && <PauseBanner until={paused} />}
      </View>
      <OfflineBar />
      {items.length === 0 ? (
        <Scroller>
          <NoBridges />
        </Scroller>
      ) : (
        <FlashList
          testID="bridges"
          data={items}
          renderItem={renderItem}
          keyExtractor={item =>
            typeof item === 'string' ? item : item.bridge.id
          }
          getItemType={item => typeof item}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={busy}
          onRefresh={() => attempt(() => send(refreshEverything()))}
          contentContainerStyle={styles.list}
          ListFooterComponent={
            <FinePrint icon={TriangleAlert} text={t('common.warning')} />
          }
          ListFooterComponentStyle={styles.warning}
        />
      )}
      {!pro && <AdBanner />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.s,
  },
  title: { marginRight: -SPACE.s },
  list: { paddingHorizontal: SPACE.gutter },
  warning: { paddingTop: SPACE.s, paddingBottom: SPACE.l },
});
