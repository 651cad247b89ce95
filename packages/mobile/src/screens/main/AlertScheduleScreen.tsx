// The alert windows of each starred bridge, with pausing and a test alert.

import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import type { WindowDraft } from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import PauseBanner from '../../components/alerts/PauseBanner';
import PauseSheet from '../../components/alerts/PauseSheet';
import PermissionBanner from '../../components/alerts/PermissionBanner';
import WindowsCard from '../../components/alerts/WindowsCard';
import SignedOutNotice from '../../components/auth/SignedOutNotice';
import Button from '../../components/kit/Button';
import ConfirmSheet from '../../components/kit/ConfirmSheet';
import FinePrint from '../../components/kit/FinePrint';
import { BellOff, BellRing, Star, WifiOff } from '../../components/kit/icons';
import ListRow from '../../components/kit/ListRow';
import Notice from '../../components/kit/Notice';
import RowGroup from '../../components/kit/RowGroup';
import Page from '../../components/shell/Page';
import { showToast, useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import type { ScreenProps } from '../../navigation/routes';
import { refreshAccount } from '../../services/account';
import { sendTestAlert } from '../../services/alerts';
import { useSend, useStored } from '../../store';
import { pausedUntil } from '../../store/selectors';

export default function AlertScheduleScreen({
  navigation,
  route,
}: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const { attempt, busy } = useAttempt();
  const { user, starred, windows } = useStored(state => state.account);
  const paused = useStored(pausedUntil);
  const isFirst = (id: string): number => Number(id === route.params?.id);
  const bridges = useStored(state => state.bridges.list)
    .filter(({ id }) => starred.includes(id))
    .sort((a, b) => isFirst(b.id) - isFirst(a.id));

  const [edits, setEdits] = useState<Record<string, WindowDraft[] | undefined>>(
    {}
  );
  const [pausing, setPausing] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(Object.values(edits).some(Boolean), ({ data }) =>
    setLeaving(data.action)
  );

  async function test(): Promise<void> {
    await send(sendTestAlert());
    showToast(t('alerts.testSent'));
  }

  function content(): ReactElement {
    if (!user) return <SignedOutNotice />;
    if (!windows) {
      return (
        <Notice
          icon={WifiOff}
          title={t('alerts.notLoaded')}
          text={t('problems.unreachable')}
        >
          <Button
            label={t('common.retry')}
            busy={busy}
            onPress={() => attempt(() => send(refreshAccount()))}
          />
        </Notice>
      );
    }
    if (!bridges[0]) {
      return (
        <Notice
          icon={Star}
          tone="accent"
          title={t('alerts.empty')}
          text={t('alerts.emptyText')}
        >
          <Button label={t('alerts.choose')} onPress={navigation.popToTop} />
        </Notice>
      );
    }
    return (
      <>
        {bridges.map(bridge => (
          <WindowsCard
            key={bridge.id}
            bridge={bridge}
            saved={windows.filter(({ bridgeId }) => bridgeId === bridge.id)}
            edited={edits[bridge.id]}
            onEdit={drafts =>
              setEdits(all => ({ ...all, [bridge.id]: drafts }))
            }
            // Whatever was changed while the save was under way is kept.
            onSaved={sent =>
              setEdits(all =>
                all[bridge.id] === sent
                  ? { ...all, [bridge.id]: undefined }
                  : all
              )
            }
          />
        ))}
        <RowGroup>
          <ListRow
            icon={BellOff}
            label={t('alerts.pause')}
            onPress={() => setPausing(true)}
          />
          <ListRow
            icon={BellRing}
            label={t('alerts.test')}
            onPress={() => attempt(test)}
          />
        </RowGroup>
        <FinePrint text={t('common.disclaimer')} />
        {pausing && (
          <PauseSheet tz={bridges[0].tz} onClose={() => setPausing(false)} />
        )}
      </>
    );
  }

  return (
    <Page
      title={t('alerts.title')}
      pinned={
        <>
          <PermissionBanner />
          {paused !== null && <PauseBanner until={paused} />}
        </>
      }
    >
      {content()}
      {leaving && (
        <ConfirmSheet
          title={t('alerts.unsaved')}
          text={t('alerts.unsavedText')}
          confirm={{
            label: t('alerts.discard'),
            weight: 'danger',
            onPress: () => navigation.dispatch(leaving),
          }}
          onClose={() => setLeaving(null)}
        />
      )}
    </Page>
  );
}
