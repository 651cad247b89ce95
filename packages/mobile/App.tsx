// The drivers' app. It opens what the phone has saved, so that the last known
// states show before any request answers.

import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import Shell from './src/components/shell/Shell';
import { HostContext, useHost, type Host } from './src/context/host';
import { usePushes } from './src/hooks/usePushes';
import { useStayLive } from './src/hooks/useStayLive';
import DriverStack from './src/navigation/DriverStack';
import type { Parts } from './src/platform/parts';
import { tick } from './src/services/bridges';
import { openLive } from './src/services/live';
import { restoreSession } from './src/services/session';
import { openStore, useStored, type SpanlightStore } from './src/store';
import { keepSaved, loadSaved } from './src/store/saved';

interface Started {
  store: SpanlightStore;
  host: Host;
}

async function start(parts: Parts): Promise<Started> {
  const store = openStore(parts, await loadSaved());
  await store.dispatch(restoreSession());
  store.dispatch(tick());
  keepSaved(store);
  const live = store.dispatch(openLive());
  return { store, host: { ...parts, live, afterSignIn: { current: null } } };
}

function Running(): ReactElement {
  const { language } = useHost();
  const chosenLanguage = useStored(state => state.preferences.language);
  useStayLive();
  usePushes();
  return (
    <Shell language={chosenLanguage ?? language}>
      <DriverStack />
    </Shell>
  );
}

export default function App({ parts }: { parts: Parts }): ReactElement | null {
  const [started, setStarted] = useState<Started | null>(null);
  useEffect(() => void start(parts).then(setStarted), [parts]);
  if (!started) return null;

  return (
    <Provider store={started.store}>
      <HostContext value={started.host}>
        <Running />
      </HostContext>
    </Provider>
  );
}
