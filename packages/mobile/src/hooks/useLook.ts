// How a listed bridge's status reads now. It ages while the screen stays open.

import { shallowEqual } from 'react-redux';
import { lookOf, type StatusLook } from '../helpers/statusLook';
import { useStored } from '../store';

export function useLook(bridgeId: string): StatusLook {
  return useStored(({ bridges, phone }) => {
    const status = bridges.statuses[bridgeId];
    if (!status) throw new Error(`${bridgeId} is listed without a status`);
    return lookOf(status, phone.now, phone.alerted === bridgeId);
  }, shallowEqual);
}
