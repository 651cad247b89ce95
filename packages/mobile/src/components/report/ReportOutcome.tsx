// What became of a report, kept current while the driver watches.

import { SECOND, type Report } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { useReportsQuery } from '../../services/reports';
import Button from '../kit/Button';
import Notice from '../kit/Notice';
import { FATES, fateOf } from './fates';

export default function ReportOutcome({
  sent,
}: {
  sent: Report;
}): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const { data: reports } = useReportsQuery(undefined, {
    pollingInterval: 5 * SECOND,
  });
  const fate = fateOf(reports?.find(({ id }) => id === sent.id) ?? sent);

  return (
    <Notice
      {...FATES[fate]}
      title={t(`report.fates.${fate}.title`)}
      text={t(`report.fates.${fate}.text`)}
    >
      <Button label={t('common.done')} onPress={routes.goBack} />
    </Notice>
  );
}
