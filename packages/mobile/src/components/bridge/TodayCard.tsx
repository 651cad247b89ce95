// Today's openings as a timeline, for anyone with an account.

import {
  localTime,
  MINUTE,
  type Bridge,
  type RaiseEvent,
} from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWording } from '../../hooks/useWording';
import { useRaisesQuery } from '../../services/history';
import { useStored } from '../../store';
import { isSignedIn, thisMinute } from '../../store/selectors';
import { usePalette } from '../../theme/palette';
import Button from '../kit/Button';
import Card from '../kit/Card';
import Copy from '../kit/Copy';
import Loaded from '../kit/Loaded';
import DayStrip from '../status/DayStrip';
import HourAxis from '../status/HourAxis';
import RaiseLine from './RaiseLine';

const SHOWN_AT_FIRST = 3;

function Timeline({
  bridge,
  raises,
}: {
  bridge: Bridge;
  raises: RaiseEvent[];
}): ReactElement {
  const { t } = useWording();
  const { ink, water } = usePalette();
  const [showsAll, setShowsAll] = useState(false);
  const soFar = {
    from: 0,
    to: localTime(useStored(thisMinute), bridge.tz).minute,
    color: water,
    thin: true,
  };
  const marks = raises.map(({ upAt, durationSec }) => {
    const from = localTime(Date.parse(upAt), bridge.tz).minute;
    return { from, to: from + (durationSec ?? 0) / 60, color: ink.stopped };
  });
  const shown = showsAll ? raises : raises.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <View>
        <DayStrip stretches={[soFar, ...marks]} />
        <HourAxis />
      </View>
      {raises.length === 0 && (
        <Copy ink="secondary">{t('bridge.noneToday')}</Copy>
      )}
      {shown.map((raise, index) => (
        <RaiseLine
          key={raise.id}
          bridge={bridge}
          raise={raise}
          isLatest={index === 0}
        />
      ))}
      {shown.length < raises.length && (
        <Button
          weight="tinted"
          label={t('bridge.showAll', { n: raises.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

export default function TodayCard({
  bridge,
}: {
  bridge: Bridge;
}): ReactElement {
  const { t } = useWording();
  const withAccount = useWithAccount();
  const signedIn = useStored(isSignedIn);
  const today = useRaisesQuery(
    { id: bridge.id, days: '1' },
    { skip: !signedIn, pollingInterval: MINUTE }
  );

  return (
    <Card testID="today" title={t('bridge.today')}>
      {signedIn ? (
        <Loaded from={today}>
          {raises => <Timeline bridge={bridge} raises={raises} />}
        </Loaded>
      ) : (
        <Button
          weight="tinted"
          label={t('bridge.signInForToday')}
          onPress={withAccount}
        />
      )}
    </Card>
  );
}
