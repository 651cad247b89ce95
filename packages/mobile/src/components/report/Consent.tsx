// The two one-time questions before a first report: age, then the rules.

import type { User } from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import { answerAge, changeAccount } from '../../services/account';
import { useSend } from '../../store';
import Button from '../kit/Button';
import ConfirmSheet from '../kit/ConfirmSheet';
import Copy from '../kit/Copy';
import { User as Person } from '../kit/icons';
import Notice from '../kit/Notice';
import Points from '../shell/Points';

export default function Consent({ user }: { user: User }): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const { attempt, busy } = useAttempt();
  const [saidYounger, setSaidYounger] = useState(false);

  if (!user.ageConfirmed) {
    return (
      <Notice
        icon={Person}
        tone="accent"
        title={t('report.age')}
        text={t('report.ageText')}
      >
        <Button
          weight="tinted"
          label={t('report.older')}
          busy={busy}
          onPress={() => attempt(() => send(answerAge(true)))}
        />
        <Button
          weight="tinted"
          label={t('report.younger')}
          onPress={() => setSaidYounger(true)}
        />
        {saidYounger && (
          <ConfirmSheet
            title={t('report.younger')}
            text={t('report.finalAnswer')}
            confirm={{
              label: t('common.continue'),
              onPress: () => attempt(() => send(answerAge(false))),
            }}
            onClose={() => setSaidYounger(false)}
          />
        )}
      </Notice>
    );
  }
  return (
    <>
      <Copy type="title" role="heading">
        {t('community.title')}
      </Copy>
      <Points points={t('community.points', { returnObjects: true })} />
      <Button
        label={t('report.accept')}
        busy={busy}
        onPress={() =>
          attempt(() => send(changeAccount({ rulesAccepted: true })))
        }
      />
    </>
  );
}
