// For a screen whose account went away while it was open.

import type { ReactElement } from 'react';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWording } from '../../hooks/useWording';
import Button from '../kit/Button';
import { User } from '../kit/icons';
import Notice from '../kit/Notice';

export default function SignedOutNotice(): ReactElement {
  const { t } = useWording();
  return (
    <Notice
      icon={User}
      title={t('signIn.signedOut')}
      text={t('settings.signInWhy')}
    >
      <Button label={t('signIn.title')} onPress={useWithAccount()} />
    </Notice>
  );
}
