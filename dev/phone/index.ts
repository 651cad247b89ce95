// The drivers' app in a debug build: the phone's own parts, with the simulator
// standing in for the providers, the push gateway and the store.

import App from '../../packages/mobile/App';
import { permissionState } from '../../packages/mobile/src/platform/phone/alerts/permission';
import { createCoreParts } from '../../packages/mobile/src/platform/phone/coreParts';
import { createDeviceParts } from '../../packages/mobile/src/platform/phone/deviceParts';
import { devicePlatform } from '../../packages/mobile/src/platform/phone/devicePlatform';
import { registerRoot } from '../../packages/mobile/src/platform/phone/registerRoot';
import { createSimulatedBilling } from '../standIns/billing';
import { createSimulatedPush } from '../standIns/push';
import { createSimulatedSignIn } from '../standIns/signIn';
import { API_URL, SIM_URL } from './addresses';

const core = createCoreParts(API_URL);

registerRoot(App, {
  ...core,
  ...createDeviceParts(),
  signIn: createSimulatedSignIn(SIM_URL),
  billing: createSimulatedBilling(SIM_URL),
  push: createSimulatedPush({
    simUrl: SIM_URL,
    backend: core.backend,
    platform: devicePlatform,
    permissionState,
  }),
});
