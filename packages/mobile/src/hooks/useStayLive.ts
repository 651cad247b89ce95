// What the app does each time that it comes to the front, until it leaves.

import { useEffect, useLayoutEffect } from 'react';
import { useHost } from '../context/host';
import { loadEntitlement } from '../services/billing';
import { followNetwork } from '../services/live';
import { useSend, useStored } from '../store';
import { isPro } from '../store/selectors';
import { useInFront } from './useInFront';

export function useStayLive(): void {
  const { live } = useHost();
  const send = useSend();
  const inFront = useInFront();
  const proRanOut = useStored(
    state => !!state.account.entitlement?.pro && !isPro(state)
  );

  // Before the first frame, so that an old green is grey by then.
  useLayoutEffect(() => {
    if (!inFront) return;
    live.resume();
    const unwatch = send(followNetwork(live));
    return () => {
      unwatch();
      live.suspend();
    };
  }, [inFront, live, send]);

  useEffect(() => {
    // It has most likely been renewed. If we can't ask, it stays closed.
    if (proRanOut) send(loadEntitlement()).catch(() => {});
  }, [proRanOut, send]);
}
