// Gives the account this phone's push token, and shows the alerts that arrive
// while the app is open.

import { useEffect } from 'react';
import { useHost } from '../context/host';
import { heedAlert } from '../services/bridges';
import { useSend, useStored } from '../store';
import { phoneChanged } from '../store/phone';
import { useInFront } from './useInFront';

export function usePushes(): void {
  const { push, notifications } = useHost();
  const send = useSend();
  const inFront = useInFront();
  const uid = useStored(state => state.account.user?.uid);
  const offline = useStored(state => state.phone.offline);

  useEffect(
    () =>
      push.onMessage(message => {
        void notifications.show(message);
        if (message.bridgeId)
          void send(heedAlert(message.bridgeId, Date.parse(message.at)));
      }),
    [push, notifications, send]
  );

  useEffect(() => {
    // The user may have come back from the system's settings.
    if (!inFront) return;
    void push
      .permissionState()
      .then(alertPermission => send(phoneChanged({ alertPermission })));
  }, [inFront, push, send]);

  useEffect(() => {
    if (!uid || !inFront || offline) return;
    // One that fails is sent again when the app or the network comes back.
    return push.onToken(token => void push.register(token).catch(() => {}));
  }, [uid, inFront, offline, push]);
}
