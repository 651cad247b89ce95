// Says that alerts can't reach this phone, and leads to the permission or, once
// that has been refused, to the system's settings.

import type { ReactElement } from 'react';
import { useHost } from '../../context/host';
import { useWording } from '../../hooks/useWording';
import { askToNotify } from '../../services/alerts';
import { useSend, useStored } from '../../store';
import Banner from '../kit/Banner';
import { BellOff } from '../kit/icons';

export default function PermissionBanner(): ReactElement | null {
  const { notifications } = useHost();
  const { t } = useWording();
  const send = useSend();
  const permission = useStored(state => state.phone.alertPermission);
  // They may have been saved on another phone, so that this one never asked.
  const hasWindows = useStored(state => !!state.account.windows?.length);

  const action = {
    granted: null,
    denied: {
      label: t('common.openSettings'),
      onPress: notifications.openSettings,
    },
    undetermined: hasWindows
      ? { label: t('alerts.allow'), onPress: () => send(askToNotify()) }
      : null,
  }[permission];
  return (
    action && (
      <Banner icon={BellOff} text={t('alerts.blocked')} action={action} />
    )
  );
}
