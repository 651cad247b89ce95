// The account's own rows in Settings: who, sign-out, and deletion in two steps.

import { capitalised, type User } from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { showToast, useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import { leave } from '../../services/session';
import { useSend } from '../../store';
import Banner from '../kit/Banner';
import ConfirmSheet from '../kit/ConfirmSheet';
import { LogOut, Trash } from '../kit/icons';
import ListRow from '../kit/ListRow';
import RowGroup from '../kit/RowGroup';

export default function AccountRows({ user }: { user: User }): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const { attempt } = useAttempt();
  const [step, setStep] = useState<'explain' | 'last' | null>(null);

  function deleteAccount(): void {
    setStep(null);
    attempt(async () => {
      await send(leave('deleteAccount'));
      showToast(t('deletion.done'));
    });
  }

  return (
    <>
      <RowGroup title={t('settings.account')}>
        <ListRow
          icon={LogOut}
          label={t('settings.signOut')}
          detail={t('settings.signedInWith', {
            provider: capitalised(user.provider),
          })}
          onPress={() => attempt(() => send(leave('signOut')))}
        />
        <ListRow
          icon={Trash}
          ink="stopped"
          label={t('settings.delete')}
          onPress={() => setStep('explain')}
        />
      </RowGroup>
      {step && (
        <ConfirmSheet
          // A new sheet slides in, so that a double tap cannot take both steps.
          key={step}
          title={t(`deletion.${step}.title`)}
          text={t(`deletion.${step}.text`)}
          confirm={
            step === 'explain'
              ? { label: t('common.continue'), onPress: () => setStep('last') }
              : {
                  label: t('deletion.confirm'),
                  weight: 'danger',
                  onPress: deleteAccount,
                }
          }
          onClose={() => setStep(null)}
        >
          {step === 'explain' && <Banner text={t('deletion.subscription')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
