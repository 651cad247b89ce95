// Buying, restoring and managing Pro. A cancelled or failed purchase changes nothing.

import { useStore } from 'react-redux';
import { useHost } from '../context/host';
import type { Receipt } from '../platform/billing';
import { redeem } from '../services/billing';
import { useSend, type State } from '../store';
import { isPro } from '../store/selectors';
import { showToast, useAttempt } from './useAttempt';
import { useWithAccount } from './useWithAccount';
import { useWording } from './useWording';

interface Purchase {
  busy: boolean;
  buy(productId: string): void;
  restore(): void;
  manage(): void;
}

type StoreAnswer = Receipt | 'cancelled' | 'pending' | null;

export function usePurchase(): Purchase {
  const { billing } = useHost();
  const { t } = useWording();
  const store = useStore<State>();
  const send = useSend();
  const withAccount = useWithAccount();
  const atStore = useAttempt();
  const atServer = useAttempt();

  function settle(asking: Promise<StoreAnswer>): void {
    atStore.attempt(async () => {
      const answer = (await asking.catch(() => 'failed' as const)) ?? 'nothing';
      // An attempt of its own, so that a retry never buys a second time.
      if (typeof answer === 'object')
        atServer.attempt(() => send(redeem(answer)));
      else if (answer !== 'cancelled') showToast(t(`paywall.${answer}`));
    });
  }

  return {
    busy: atStore.busy || atServer.busy,
    buy: productId =>
      withAccount(() => {
        // The account that has just signed in may be Pro already.
        const uid =
          !isPro(store.getState()) && store.getState().account.user?.uid;
        if (billing && uid) settle(billing.purchase(productId, uid));
      }),
    restore: () => withAccount(() => billing && settle(billing.restore())),
    manage() {
      const explain = (): void => showToast(t('paywall.manageElsewhere'));
      if (billing) billing.manage().catch(explain);
      else explain();
    },
  };
}
