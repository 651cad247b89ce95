// The driver's latest reports on this bridge, and what became of each.

import type { Bridge } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { useReportsQuery } from '../../services/reports';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import ListRow from '../kit/ListRow';
import RowGroup from '../kit/RowGroup';
import { FATES, fateOf } from './fates';

const SHOWN = 3;

export default function PastReports({
  bridge,
}: {
  bridge: Bridge;
}): ReactElement | null {
  const { t, timeAndDate } = useWording();
  const now = useStored(thisMinute);
  const { data: all = [] } = useReportsQuery();
  const reports = all
    .filter(({ bridgeId }) => bridgeId === bridge.id)
    .slice(0, SHOWN);
  if (reports.length === 0) return null;

  return (
    <RowGroup title={t('report.yours')}>
      {reports.map(report => (
        <ListRow
          key={report.id}
          icon={FATES[fateOf(report)].icon}
          label={t(`report.fates.${fateOf(report)}.title`)}
          detail={`${t(`report.${report.state}`)} · ${timeAndDate(report.createdAt, bridge.tz, now)}`}
        />
      ))}
    </RowGroup>
  );
}
