// Pro in Settings: the way to it, or its state and the way to manage it.

import type { ReactElement } from 'react';
import { phoneDate } from '../../helpers/wording';
import { usePurchase } from '../../hooks/usePurchase';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { useStored } from '../../store';
import { isPro } from '../../store/selectors';
import { Sparkles } from '../kit/icons';
import ListRow from '../kit/ListRow';

export default function ProRow(): ReactElement {
  const { t, date } = useWording();
  const routes = useRoutes();
  const { manage } = usePurchase();
  const held = useStored(state =>
    isPro(state) ? state.account.entitlement : null
  );

  if (!held?.expiresAt) {
    return (
      <ListRow
        icon={Sparkles}
        label={t('pro.name')}
        detail={t('ad.pro')}
        onPress={() => routes.navigate('Paywall')}
      />
    );
  }
  return (
    <ListRow
      icon={Sparkles}
      label={t('settings.manage')}
      detail={t(held.trial ? 'settings.trialUntil' : 'settings.proUntil', {
        date: date(phoneDate(held.expiresAt)),
      })}
      onPress={manage}
    />
  );
}
