// What the app does each time that it comes to the front, until it leaves.

import { useEffect, useLayoutEffect } from 'react';
import { useHost } from '../context/host';
import { loadEntitlement } from '../services/billing';
import { networkChanged } from '../services/live';
import { startSortingByDistance } from '../services/position';
import { useSend, useStored } from '../store';
import { isPro } from '../store/selectors';
import { useInFront } from './useInFront';

export function useStayLive(): void {
  const { live, network } = useHost();
  const send = useSend();
  const inFront = useInFront();
  const sortByDistance = useStored(state => state.preferences.sortByDistance);
  const proRanOut = useStored(
    state => !!state.account.entitlement?.pro && !isPro(state)
  );

  // Before the first frame, so that an old green is grey by then.
  useLayoutEffect(() => {
    if (!inFront) return;
    live.resume();
    const unwatch = network.watch(online => send(networkChanged(online, live)));
    return () => {
      unwatch();
      live.suspend();
    };
  }, [inFront, live, network, send]);

  useEffect(() => {
    if (inFront && sortByDistance) void send(startSortingByDistance());
  }, [inFront, sortByDistance, send]);

  useEffect(() => {
    // It has most likely been renewed. If we can't ask, it stays closed.
    if (proRanOut) send(loadEntitlement()).catch(() => {});
  }, [proRanOut, send]);
}
