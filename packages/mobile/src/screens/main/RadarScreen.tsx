// Radar: the vessels near a bridge, live. Pro only.

import { useEffect, type ReactElement } from 'react';
import { Radar, WifiOff } from '../../components/kit/icons';
import Loaded from '../../components/kit/Loaded';
import Notice from '../../components/kit/Notice';
import RadarView from '../../components/radar/RadarView';
import Page from '../../components/shell/Page';
import { useHost } from '../../context/host';
import { useProOnly } from '../../hooks/useProOnly';
import { useWording } from '../../hooks/useWording';
import type { BridgeScreenProps } from '../../navigation/routes';
import { POLL_EVERY } from '../../services/live';
import { useRadarQuery } from '../../services/vessels';
import { useStored } from '../../store';

export default function RadarScreen({
  bridge,
}: BridgeScreenProps<'Radar'>): ReactElement {
  const { live, secrets } = useHost();
  const { t } = useWording();
  const { id, hasVesselCoverage } = bridge;
  const offline = useStored(state => state.phone.offline);
  const watching = useProOnly('Radar', id) && hasVesselCoverage && !offline;
  const asked = useRadarQuery(
    { id },
    { skip: !watching, pollingInterval: POLL_EVERY }
  );
  const radar = watching && !asked.error && asked.currentData;

  useEffect(() => {
    if (!watching) return;
    const started = secrets
      .read()
      .then(token => token && live.watchVessels({ bridgeId: id, token }));
    return () => void started.then(() => live.watchVessels(null));
  }, [watching, id, live, secrets]);

  function content(): ReactElement {
    if (!hasVesselCoverage)
      return (
        <Notice
          icon={Radar}
          title={t('radar.none')}
          text={t('radar.noneText')}
        />
      );
    if (offline)
      return (
        <Notice
          icon={WifiOff}
          title={t('radar.offline')}
          text={t('radar.offlineText')}
        />
      );
    return (
      <Loaded from={asked}>
        {data => <RadarView bridge={bridge} radar={data} />}
      </Loaded>
    );
  }

  return (
    <Page title={t('radar.title')} subtitle={bridge.name} fixed={!!radar}>
      {content()}
    </Page>
  );
}
