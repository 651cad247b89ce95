// "Tell me when it's down", on a raised bridge.

import { isAhead } from '@spanlight/shared';
import { useEffect, type ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWording } from '../../hooks/useWording';
import { loadAlerts, watchUntilDown } from '../../services/alerts';
import { useSend, useStored } from '../../store';
import PermissionBanner from '../alerts/PermissionBanner';
import Banner from '../kit/Banner';
import Button from '../kit/Button';
import { BellRing } from '../kit/icons';

export default function DownWatchButton({ id }: { id: string }): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const withAccount = useWithAccount();
  const { attempt, busy } = useAttempt();
  const watching = useStored(({ account, phone }) =>
    account.downWatches.some(
      ({ bridgeId, expiresAt }) =>
        bridgeId === id && isAhead(expiresAt, phone.now)
    )
  );

  useEffect(() => {
    // A watch that we remember may have ended with the last raise.
    if (watching) send(loadAlerts()).catch(() => {});
  }, [watching, send]);

  const turn = (on: boolean): void =>
    withAccount(() => attempt(() => send(watchUntilDown(id, on))));

  if (!watching) {
    return (
      <Button
        icon={BellRing}
        label={t('bridge.tellMe')}
        busy={busy}
        onPress={() => turn(true)}
      />
    );
  }
  return (
    <>
      <Banner
        icon={BellRing}
        tone="accent"
        text={t('bridge.willTell')}
        action={{ label: t('common.cancel'), onPress: () => turn(false) }}
      />
      <PermissionBanner />
    </>
  );
}
