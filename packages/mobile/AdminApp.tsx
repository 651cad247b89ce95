// The moderators' app: a sign-in, then the queue of flags.

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import Shell from './src/components/shell/Shell';
import { ADMIN_WORDS } from './src/locales/admin';
import type { CoreParts } from './src/platform/parts';
import CodeSignInScreen from './src/screens/admin/CodeSignInScreen';
import ModerationScreen from './src/screens/admin/ModerationScreen';
import { restoreShift } from './src/services/moderation';
import { openAdminStore, useOnShift } from './src/store/admin';

function CurrentScreen(): ReactElement | null {
  const onShift = useOnShift();
  if (onShift === null) return null;
  return onShift ? <ModerationScreen /> : <CodeSignInScreen />;
}

export default function AdminApp({
  parts,
}: {
  parts: CoreParts;
}): ReactElement {
  const [store] = useState(() => openAdminStore(parts));
  useEffect(() => void store.dispatch(restoreShift()), [store]);

  return (
    <Provider store={store}>
      <Shell language={parts.language} moreWords={ADMIN_WORDS}>
        <BottomSheetModalProvider>
          <CurrentScreen />
        </BottomSheetModalProvider>
      </Shell>
    </Provider>
  );
}
