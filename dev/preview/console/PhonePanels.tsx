// Controls for the phone, its owner, and their store account.

import { capitalised, type DevicePlatform } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { FIXED_USER } from '../../standIns/signIn';
import { useCell } from '../state/cell';
import { phone, setPhone } from '../state/phone';
import { world } from '../state/world';
import { Buttons, Choice, order, Panel, Tick } from './controls';

const STORE_EVENTS = ['renew', 'cancel', 'expire', 'refund'];

function swapPhone(platform: string): void {
  setPhone({ platform: platform as DevicePlatform });
  location.reload();
}

export default function PhonePanels(): ReactElement {
  const { airplane, place, owner, cancelsSignIn, allowsAlerts, platform } =
    useCell(phone);
  const places = Object.fromEntries(
    useCell(world).bridges.map(({ id, name }) => [id, name])
  );
  const nextPurchase = (outcome: string) => (): unknown =>
    order('/store/next-purchase', { outcome });

  return (
    <>
      <Panel title="This phone">
        <Tick
          label="Airplane mode"
          on={airplane}
          onChange={on => setPhone({ airplane: on })}
        />
        <Tick
          label="Allow notifications"
          on={allowsAlerts}
          onChange={on => setPhone({ allowsAlerts: on })}
        />
        <Choice
          label="Location"
          value={place}
          options={{ off: 'Off', imprecise: 'Imprecise', ...places }}
          onChange={to => setPhone({ place: to })}
        />
        <Choice
          label="Platform"
          value={platform}
          options={{ ios: 'iOS', android: 'Android' }}
          onChange={swapPhone}
        />
        <Choice
          label="Signs in as"
          value={owner}
          options={{
            [FIXED_USER]: 'First driver',
            'second-driver': 'Second driver',
          }}
          onChange={to => setPhone({ owner: to })}
        />
        <Tick
          label="Cancels the sign-in"
          on={cancelsSignIn}
          onChange={on => setPhone({ cancelsSignIn: on })}
        />
      </Panel>
      <Panel title="Store">
        <p>The next purchase</p>
        <Buttons
          actions={{
            'Is cancelled': nextPurchase('cancelled'),
            Fails: nextPurchase('failed'),
          }}
        />
        <p>The subscription</p>
        <Buttons
          actions={Object.fromEntries(
            STORE_EVENTS.map(event => [
              capitalised(event),
              () => order('/store/subscription', { buyer: owner, event }),
            ])
          )}
        />
      </Panel>
    </>
  );
}
