// Every part of the drivers' app, as it ships.

import { serverUrl } from '../../config/serverUrl';
import type { Parts } from '../parts';
import { createPush } from './alerts/push';
import { billing } from './billing';
import { createCoreParts } from './coreParts';
import { createDeviceParts } from './deviceParts';
import { signIn } from './signIn/signIn';

export function createReleaseParts(): Parts {
  const core = createCoreParts(serverUrl);
  return {
    ...core,
    ...createDeviceParts(),
    signIn,
    push: createPush(core.backend),
    billing,
  };
}
