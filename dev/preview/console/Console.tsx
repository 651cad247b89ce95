// The simulation's console, beside the phone.

import './console.css';
import type { ReactElement } from 'react';
import { useCell } from '../state/cell';
import { world } from '../state/world';
import { complaint, order } from './controls';
import Inbox from './Inbox';
import PhonePanels from './PhonePanels';
import WorldPanels from './WorldPanels';

function startAfresh(): void {
  if (confirm('Empty the dev database and this phone?'))
    void order('/reset', {});
}

export default function Console({
  isAdmin,
}: {
  isAdmin: boolean;
}): ReactElement {
  const { live } = useCell(world);
  const refused = useCell(complaint);
  return (
    <aside className="console" aria-label="Simulation">
      <header>
        <h1>Simulation</h1>
        <a href={isAdmin ? '/' : '/admin'}>
          {isAdmin ? "Drivers' app" : 'Admin build'}
        </a>
        <button onClick={startAfresh}>Start afresh</button>
      </header>
      <p>
        {live
          ? 'The feeds and cameras are real. Sign-in, pushes, mail and the store are simulated.'
          : 'The app and the server are real. The bridges, boats and everything else are not.'}
      </p>
      {refused && (
        <p className="complaint" role="alert">
          {refused}
        </p>
      )}
      <div className="panels">
        {!live && <WorldPanels />}
        {!isAdmin && <PhonePanels />}
        <Inbox />
      </div>
    </aside>
  );
}
