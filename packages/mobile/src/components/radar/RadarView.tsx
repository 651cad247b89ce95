// The map of a bridge's vessels, with their list in a sheet over it.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { otherCrossings, type Bridge, type Radar } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHost } from '../../context/host';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Banner from '../kit/Banner';
import Copy from '../kit/Copy';
import FinePrint from '../kit/FinePrint';
import RowGroup from '../kit/RowGroup';
import SheetGround from '../kit/SheetGround';
import SheetHandle from '../kit/SheetHandle';
import BridgeMarker from './BridgeMarker';
import VesselLine from './VesselLine';
import VesselMarker from './VesselMarker';
import WaterwayChart from './WaterwayChart';

/** The map always shows about 700 m around the bridge. */
const LEAST_REACH_DEG = 0.007;
const SHEET_HEIGHTS = ['42%', '88%'];

interface RadarViewProps {
  bridge: Bridge;
  radar: Radar;
}

export default function RadarView({
  bridge,
  radar,
}: RadarViewProps): ReactElement {
  const Chart = useHost().RadarMap ?? WaterwayChart;
  const { t } = useWording();
  const { water, inset, isDark } = usePalette();
  const bridges = useStored(state => state.bridges.list);
  const { vessels, receiver } = radar;
  const { lat, lng } = bridge;

  const frame = [
    ...[-LEAST_REACH_DEG, LEAST_REACH_DEG].map(reach => ({
      lat: lat + reach,
      lng: lng + reach,
    })),
    ...vessels.filter(({ etaMin }) => etaMin !== null),
  ];
  const markers = [
    ...[
      ...otherCrossings(bridge, bridges).map(other => other.bridge),
      bridge,
    ].map(one => ({
      ...one,
      view: <BridgeMarker bridge={one} isWatched={one === bridge} />,
    })),
    ...vessels.map(vessel => ({
      ...vessel,
      id: vessel.mmsi,
      view: <VesselMarker vessel={vessel} />,
    })),
  ];

  return (
    <View testID="radar" style={[styles.radar, { backgroundColor: inset }]}>
      <View style={styles.map}>
        <Chart
          frame={frame}
          channel={radar.centreLine}
          channelColor={water}
          markers={markers}
          dark={isDark}
        />
      </View>
      <BottomSheet
        snapPoints={SHEET_HEIGHTS}
        enableDynamicSizing={false}
        animateOnMount={false}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={SheetGround}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView tabIndex={0} contentContainerStyle={styles.list}>
          {receiver === 'silent' && <Banner text={t('radar.silent')} />}
          {receiver === 'live' && vessels.length === 0 && (
            <Copy type="heading">{t('radar.empty')}</Copy>
          )}
          {vessels.length > 0 && (
            <RowGroup>
              {vessels.map(vessel => (
                <VesselLine key={vessel.mmsi} vessel={vessel} />
              ))}
            </RowGroup>
          )}
          <FinePrint text={`${t('common.disclaimer')} ${t('radar.limits')}`} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  radar: { flex: 1, overflow: 'hidden' },
  // The sheet rests below the map, so it never hides the map's credit.
  map: { height: '58%' },
  list: {
    gap: SPACE.m,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.l,
  },
});
