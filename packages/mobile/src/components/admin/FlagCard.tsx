// One flag: its evidence, the reporter's record, and what can be done.

import type { Flag, ModerationAction } from '@spanlight/shared/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import { actOnFlag } from '../../services/moderation';
import { useAdminSend } from '../../store/admin';
import Banner from '../kit/Banner';
import Button from '../kit/Button';
import Card from '../kit/Card';
import ConfirmSheet from '../kit/ConfirmSheet';
import Copy from '../kit/Copy';
import Figures from '../kit/Figures';
import { Ban } from '../kit/icons';
import Pill from '../kit/Pill';
import Row from '../kit/Row';

type GraveAction = 'suspend' | 'void_report';

export default function FlagCard({ flag }: { flag: Flag }): ReactElement {
  const { t } = useTranslation('admin');
  const { timeAndDate } = useWording();
  const send = useAdminSend();
  const { attempt, busy } = useAttempt();
  const [doubted, setDoubted] = useState<GraveAction | null>(null);
  const { report, reporter, tz } = flag;

  function act(action: ModerationAction): void {
    setDoubted(null);
    attempt(() => send(actOnFlag(flag.id, action)));
  }

  return (
    <Card
      testID="flag"
      title={flag.bridgeName}
      aside={<Pill label={`#${flag.id}`} />}
    >
      <Row wrap>
        <Pill tone="caution" label={t(`reasons.${flag.reason}`)} />
        <Pill label={t(`fates.${report.voided ? 'voided' : report.status}`)} />
        {report.strike && <Pill label={t(`strikes.${report.strike}`)} />}
      </Row>
      <Figures
        figures={[
          {
            value: t(`states.${report.state}`),
            label: t('driverSaid', { time: timeAndDate(report.createdAt, tz) }),
          },
          {
            value: t(`states.${report.feedState ?? 'none'}`),
            label: t('feedSaid'),
          },
        ]}
      />
      <Copy type="caption" ink="secondary">
        {reporter ? t('record', reporter) : t('deleted')}
      </Copy>
      {!!reporter?.suspendedUntil && (
        <Banner
          icon={Ban}
          text={t('suspendedUntil', {
            time: timeAndDate(reporter.suspendedUntil, tz),
          })}
        />
      )}
      <Row wrap>
        {flag.actions.map(action => (
          <Button
            key={action}
            grow
            weight="tinted"
            disabled={busy}
            label={t(`actions.${action}`)}
            onPress={() =>
              action === 'suspend' || action === 'void_report'
                ? setDoubted(action)
                : act(action)
            }
          />
        ))}
      </Row>
      {doubted && (
        <ConfirmSheet
          title={t(`actions.${doubted}`)}
          text={t(`warnings.${doubted}`)}
          confirm={{
            label: t('confirm'),
            weight: 'danger',
            onPress: () => act(doubted),
          }}
          onClose={() => setDoubted(null)}
        />
      )}
    </Card>
  );
}
