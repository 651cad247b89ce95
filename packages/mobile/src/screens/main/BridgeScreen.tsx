// Bridge Detail. In Simple the hero fills the view; Advanced stacks cards under it.

import type { ReactElement } from 'react';
import ActionBar from '../../components/bridge/ActionBar';
import BackDownLine from '../../components/bridge/BackDownLine';
import CameraCard from '../../components/bridge/CameraCard';
import DownWatchButton from '../../components/bridge/DownWatchButton';
import OtherWays from '../../components/bridge/OtherWays';
import ScheduleCard from '../../components/bridge/ScheduleCard';
import StatusFacts from '../../components/bridge/StatusFacts';
import StatusHero from '../../components/bridge/StatusHero';
import TodayCard from '../../components/bridge/TodayCard';
import WaitingReportCard from '../../components/bridge/WaitingReportCard';
import Copy from '../../components/kit/Copy';
import FinePrint from '../../components/kit/FinePrint';
import { TriangleAlert } from '../../components/kit/icons';
import Loaded from '../../components/kit/Loaded';
import EstimateCards from '../../components/pro/EstimateCards';
import ProRows from '../../components/pro/ProRows';
import Page from '../../components/shell/Page';
import ScheduleLine from '../../components/status/ScheduleLine';
import ViewSwitch from '../../components/status/ViewSwitch';
import { useLook } from '../../hooks/useLook';
import { usePrediction } from '../../hooks/usePrediction';
import { useWording } from '../../hooks/useWording';
import type { BridgeScreenProps } from '../../navigation/routes';
import { useStored } from '../../store';
import { isAdvanced, isPro } from '../../store/selectors';

export default function BridgeScreen({
  bridge,
}: BridgeScreenProps<'Bridge'>): ReactElement {
  const { t } = useWording();
  const advanced = useStored(isAdvanced);
  const pro = useStored(isPro);
  const look = useLook(bridge.id);
  const prediction = usePrediction(bridge.id);
  const backDown =
    pro &&
    look.tone === 'stopped' &&
    !prediction.error &&
    prediction.currentData;

  return (
    <Page
      title={bridge.name}
      subtitle={bridge.alsoKnownAs ?? bridge.city}
      footer={<ActionBar bridge={bridge} />}
    >
      <ViewSwitch />
      <StatusHero bridge={bridge} look={look} filling={!advanced}>
        {backDown && <BackDownLine prediction={backDown} />}
        {advanced && look.state !== 'up' && (
          <Copy type="label" ink="secondary" centred>
            <ScheduleLine bridge={bridge} />
          </Copy>
        )}
      </StatusHero>
      {look.state === 'up' && <DownWatchButton id={bridge.id} />}
      {look.waitingReport && (
        <WaitingReportCard id={bridge.id} claimed={look.waitingReport} />
      )}
      {look.state === 'up' && <OtherWays bridge={bridge} />}
      {advanced && (
        <>
          <StatusFacts bridge={bridge} look={look} />
          {bridge.cameraUrl !== null && <CameraCard url={bridge.cameraUrl} />}
          <TodayCard bridge={bridge} />
          {pro && (
            <Loaded from={prediction}>
              {data => <EstimateCards prediction={data} />}
            </Loaded>
          )}
          <ProRows bridge={bridge} />
          <ScheduleCard bridge={bridge} />
        </>
      )}
      <FinePrint icon={TriangleAlert} text={t('common.warning')} />
    </Page>
  );
}
