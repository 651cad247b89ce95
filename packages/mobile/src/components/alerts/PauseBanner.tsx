// Keeps a pause plain to see, so that silence is never taken for a clear road.

import type { ReactElement } from 'react';
import { phoneDate } from '../../helpers/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import { changeAccount } from '../../services/account';
import { useSend } from '../../store';
import Banner from '../kit/Banner';
import { BellOff } from '../kit/icons';

export default function PauseBanner({
  until,
}: {
  until: string;
}): ReactElement {
  const { t, date, phoneTime } = useWording();
  const send = useSend();
  const { attempt } = useAttempt();
  return (
    <Banner
      icon={BellOff}
      text={t('alerts.pausedUntil', {
        date: date(phoneDate(until)),
        time: phoneTime(until),
      })}
      action={{
        label: t('alerts.resume'),
        onPress: () =>
          attempt(() => send(changeAccount({ alertsPausedUntil: null }))),
      }}
    />
  );
}
