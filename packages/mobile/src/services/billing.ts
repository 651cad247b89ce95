// Buying Pro. The store's proof goes to the server, which alone decides.

import { endpoints } from '@spanlight/shared';
import type { Receipt } from '../platform/billing';
import type { Thunk } from '../store';
import { accountChanged } from '../store/account';
import { ask } from './ask';

export function redeem(receipt: Receipt): Thunk {
  return async (send, _state, { billing }) => {
    const body = { store: receipt.store, proof: receipt.proof };
    send(
      accountChanged({
        entitlement: await send(ask(endpoints.redeemPurchase, { body })),
      })
    );
    // Only now: until it is finished, the store keeps handing it back to us.
    await billing?.finish(receipt);
  };
}

/** Also completes a purchase that the store took while the server was away. */
export function loadEntitlement(): Thunk {
  return async (send, _state, { billing }) => {
    const entitlement = await send(ask(endpoints.readEntitlement, {}));
    send(accountChanged({ entitlement }));

    const receipt = await billing?.entitlement();
    if (receipt && !receipt.finished && receipt.uid === entitlement.uid) {
      await send(redeem(receipt));
    }
  };
}
