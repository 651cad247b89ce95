// Controls for the bridges, their sources and the clock.

import { HOUR, MINUTE, toIso } from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { FEED_MODES } from '../../simulator/protocol';
import { useCell } from '../state/cell';
import { world, worldClock } from '../state/world';
import { Buttons, Choice, order, Panel, Tick } from './controls';

const MODES = Object.fromEntries(
  FEED_MODES.map(mode => [mode, mode.replace('-', ' ')])
);

function timeIn(timeZone: string): string {
  return new Date(worldClock.now()).toLocaleString('en-US', {
    timeZone,
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
  });
}

const skip = (length: number) => (): unknown =>
  order('/clock', { at: toIso(worldClock.now() + length) });

export default function WorldPanels(): ReactElement {
  const { bridges, feeds, camerasWork } = useCell(world);
  const [bridgeId, setBridgeId] = useState('ballard');
  const bridge = bridges.find(({ id }) => id === bridgeId);
  const hold = (state: string | null) => (): unknown =>
    order(`/bridges/${bridgeId}`, { state });
  const report = (state: string) => (): unknown =>
    order('/reports', { bridgeId, state });

  return (
    <>
      <Panel title="Bridges">
        <Choice
          label="Bridge"
          value={bridgeId}
          options={Object.fromEntries(
            bridges.map(({ id, name }) => [id, name])
          )}
          onChange={setBridgeId}
        />
        <p>
          It is {bridge?.held && 'held '}
          <strong>{bridge?.state}</strong>.{' '}
          {bridge?.hasFeed
            ? 'The app hears within one poll.'
            : 'It has no feed: drivers tell.'}
        </p>
        <Buttons
          actions={{
            Raise: hold('up'),
            Lower: hold('down'),
            'Leave to boats': hold(null),
          }}
        />
        <Buttons
          actions={{
            'A driver says up': report('up'),
            'A driver says down': report('down'),
            'Send a vessel': () => order('/vessels', { bridgeId }),
          }}
        />
      </Panel>
      <Panel title="Clock">
        <p>
          Miami <strong>{timeIn('America/New_York')}</strong>
        </p>
        <p>
          Seattle <strong>{timeIn('America/Los_Angeles')}</strong>
        </p>
        <Buttons
          actions={{
            '+3 min': skip(3 * MINUTE),
            '+11 min': skip(11 * MINUTE),
            '+1 h': skip(HOUR),
            '+1 day': skip(24 * HOUR),
          }}
        />
      </Panel>
      <Panel title="Sources">
        <Choice
          label="Seattle feed"
          value={feeds.seattle}
          options={MODES}
          onChange={mode => order('/feeds/seattle', { mode })}
        />
        <Choice
          label="Florida feed"
          value={feeds.florida}
          options={MODES}
          onChange={mode => order('/feeds/florida', { mode })}
        />
        <Tick
          label="Cameras work"
          on={camerasWork}
          onChange={working => order('/cameras', { working })}
        />
        <Buttons
          actions={{
            'Silence receivers': () => order('/receivers', { silent: true }),
            'Bring them back': () => order('/receivers', { silent: false }),
          }}
        />
      </Panel>
    </>
  );
}
