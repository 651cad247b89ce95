// Advanced: where the schedule stands, this season's windows, and the way to Rules.

import { isInSeason, localTime, type Bridge } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import Button from '../kit/Button';
import Card from '../kit/Card';
import PeriodList from '../rules/PeriodList';

export default function ScheduleCard({
  bridge,
}: {
  bridge: Bridge;
}): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const today = localTime(useStored(thisMinute), bridge.tz);
  return (
    <Card title={t('rules.windows')}>
      <PeriodList
        periods={bridge.noRaiseWindows.filter(window =>
          isInSeason(window, today)
        )}
      />
      <Button
        weight="tinted"
        label={t('bridge.seeRules')}
        onPress={() => routes.navigate('Rules', { id: bridge.id })}
      />
    </Card>
  );
}
