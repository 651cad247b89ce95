// Says that the system blocks our alerts, and links to its settings.

import type { ReactElement } from 'react';
import { useHost } from '../../context/host';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import Banner from '../kit/Banner';
import { BellOff } from '../kit/icons';

export default function PermissionBanner(): ReactElement | null {
  const { notifications } = useHost();
  const { t } = useWording();
  if (useStored(state => state.phone.alertPermission) !== 'denied') return null;

  return (
    <Banner
      icon={BellOff}
      text={t('alerts.blocked')}
      action={{
        label: t('common.openSettings'),
        onPress: notifications.openSettings,
      }}
    />
  );
}
