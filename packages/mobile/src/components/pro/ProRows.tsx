// The ways into Pro on a bridge. Locked rows say what they would tell, and
// never show a made-up number.

import type { Bridge } from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { useRoutes, type ProScreen } from '../../navigation/routes';
import { useStored } from '../../store';
import { isPro } from '../../store/selectors';
import Banner from '../kit/Banner';
import ConfirmSheet from '../kit/ConfirmSheet';
import FinePrint from '../kit/FinePrint';
import { Lock } from '../kit/icons';
import ListRow from '../kit/ListRow';
import Pill from '../kit/Pill';
import RowGroup from '../kit/RowGroup';
import { FEATURE_ICONS, shortfallOf, type Feature } from './features';

type Estimate = 'activity' | 'duration';

export default function ProRows({ bridge }: { bridge: Bridge }): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const pro = useStored(isPro);
  const [teased, setTeased] = useState<Estimate | null>(null);
  const { id } = bridge;

  function row(feature: Feature, onPress: () => void): ReactElement {
    return (
      <ListRow
        icon={FEATURE_ICONS[feature]}
        label={t(`pro.features.${feature}.title`)}
        detail={t(
          shortfallOf(feature, bridge) ?? `pro.features.${feature}.text`
        )}
        aside={pro ? undefined : <Pill icon={Lock} tone="accent" label="Pro" />}
        onPress={onPress}
      />
    );
  }

  function open(screen: ProScreen): void {
    if (pro) routes.navigate(screen, { id });
    else routes.navigate('Paywall', { id, then: screen });
  }

  function seePro(): void {
    setTeased(null);
    routes.navigate('Paywall', { id });
  }

  return (
    <>
      <RowGroup>
        {!pro && row('activity', () => setTeased('activity'))}
        {!pro && row('duration', () => setTeased('duration'))}
        {row('radar', () => open('Radar'))}
        {row('history', () => open('History'))}
      </RowGroup>
      {teased && (
        <ConfirmSheet
          title={t(`pro.features.${teased}.title`)}
          text={t(`pro.teasers.${teased}`)}
          confirm={{ label: t('pro.see'), onPress: seePro }}
          onClose={() => setTeased(null)}
        >
          {!bridge.hasEnoughHistory && <Banner text={t('pro.littleHistory')} />}
          <FinePrint text={t('common.disclaimer')} />
        </ConfirmSheet>
      )}
    </>
  );
}
