// The phone around the app: its status bar, and the banner that an alert drops.

import { SECOND } from '@spanlight/shared';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { shownAlert, tappedBridge } from './parts/notifications';
import { useCell } from './state/cell';
import { phone } from './state/phone';
import { world, worldClock } from './state/world';

function StatusStrip(): ReactElement {
  useCell(world);
  return (
    <div className="status-strip" aria-hidden>
      <span>
        {new Date(worldClock.now()).toLocaleTimeString('en-US', {
          timeStyle: 'short',
        })}
      </span>
      <span>{useCell(phone).airplane ? 'Airplane mode' : '5G'}</span>
    </div>
  );
}

function AlertBanner(): ReactElement | null {
  const alert = useCell(shownAlert);
  useEffect(() => {
    const timer = setTimeout(() => shownAlert.set(null), 8 * SECOND);
    return () => clearTimeout(timer);
  }, [alert]);
  if (!alert) return null;

  function open(): void {
    shownAlert.set(null);
    if (alert?.bridgeId) tappedBridge.set(alert.bridgeId);
  }
  return (
    <button className="alert-banner" data-testid="push" onClick={open}>
      <strong>{alert.title}</strong> {alert.body}
    </button>
  );
}

export default function Handset({ children }: PropsWithChildren): ReactElement {
  return (
    <main className="handset">
      <StatusStrip />
      <div className="glass">
        {children}
        <AlertBanner />
      </div>
    </main>
  );
}
