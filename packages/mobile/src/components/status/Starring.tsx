// Starring and unstarring, for any control that does it. Removing a star that
// has alert windows asks first.

import type { Bridge } from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWording } from '../../hooks/useWording';
import { setStar } from '../../services/favorites';
import { useSend, useStored } from '../../store';
import ConfirmSheet from '../kit/ConfirmSheet';

interface StarringProps {
  bridge: Bridge;
  children(starred: boolean, toggle: () => void): ReactElement;
}

export default function Starring({
  bridge,
  children,
}: StarringProps): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const withAccount = useWithAccount();
  const { attempt } = useAttempt();
  // The bridge is remembered, since a list may hand this row to another.
  const [doubted, setDoubted] = useState<Bridge | null>(null);
  const starred = useStored(({ account }) =>
    account.starred.includes(bridge.id)
  );
  const mayHaveWindows = useStored(
    ({ account }) =>
      account.windows?.some(({ bridgeId }) => bridgeId === bridge.id) ?? true
  );

  function change({ id }: Bridge, to: boolean): void {
    setDoubted(null);
    attempt(() => send(setStar(id, to)));
  }

  function toggle(): void {
    if (starred && mayHaveWindows) setDoubted(bridge);
    else withAccount(() => change(bridge, !starred));
  }

  return (
    <>
      {children(starred, toggle)}
      {doubted && (
        <ConfirmSheet
          title={t('star.removeTitle')}
          text={t('star.removeText', { name: doubted.name })}
          confirm={{
            label: t('star.removeBoth'),
            weight: 'danger',
            onPress: () => change(doubted, false),
          }}
          onClose={() => setDoubted(null)}
        />
      )}
    </>
  );
}
