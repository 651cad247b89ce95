// One driver's word, waiting for a second. It must never look like the status,
// so it has no mark and none of the status colours.

import type { SpanState } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { useReportsQuery } from '../../services/reports';
import { useStored } from '../../store';
import { isSignedIn } from '../../store/selectors';
import Banner from '../kit/Banner';
import Button from '../kit/Button';
import Card from '../kit/Card';
import Copy from '../kit/Copy';
import { Hourglass } from '../kit/icons';
import Row from '../kit/Row';

interface WaitingReportCardProps {
  id: string;
  claimed: SpanState;
}

export default function WaitingReportCard({
  id,
  claimed,
}: WaitingReportCardProps): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const withAccount = useWithAccount();
  const { data: mine = [] } = useReportsQuery(undefined, {
    skip: !useStored(isSignedIn),
  });

  if (
    mine.some(
      ({ bridgeId, state, status }) =>
        bridgeId === id && state === claimed && status === 'pending'
    )
  ) {
    return <Banner icon={Hourglass} tone="accent" text={t('waiting.yours')} />;
  }

  const reply = (answer: SpanState): void =>
    withAccount(() => routes.navigate('Report', { id, answer }));
  const opposite = claimed === 'up' ? 'down' : 'up';
  return (
    <Card title={t('waiting.title')}>
      <Copy ink="secondary">{t(`waiting.claims.${claimed}`)}</Copy>
      <Row wrap>
        <Button
          grow
          weight="tinted"
          label={t(`waiting.yes.${claimed}`)}
          onPress={() => reply(claimed)}
        />
        <Button
          grow
          weight="tinted"
          label={t(`waiting.no.${opposite}`)}
          onPress={() => reply(opposite)}
        />
      </Row>
    </Card>
  );
}
