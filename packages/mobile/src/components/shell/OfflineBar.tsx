// Says that what is shown is the last that we heard, and when that was.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { phoneDate } from '../../helpers/wording';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import { SPACE } from '../../theme/metrics';
import Banner from '../kit/Banner';
import { WifiOff } from '../kit/icons';

export default function OfflineBar(): ReactElement | null {
  const { t, phoneTime, date } = useWording();
  const now = useStored(thisMinute);
  const heardAt = useStored(({ phone, bridges }) =>
    phone.offline ? bridges.heardAt : null
  );
  if (heardAt === null) return null;

  const day = phoneDate(heardAt);
  const time =
    day === phoneDate(now)
      ? phoneTime(heardAt)
      : `${phoneTime(heardAt)}, ${date(day)}`;
  return (
    <View style={styles.bar}>
      <Banner icon={WifiOff} text={t('common.offline', { time })} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.s },
});
