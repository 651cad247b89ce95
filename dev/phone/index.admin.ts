// The moderators' app in a debug build, against `npm run dev`.

import AdminApp from '../../packages/mobile/AdminApp';
import { createCoreParts } from '../../packages/mobile/src/platform/phone/coreParts';
import { registerRoot } from '../../packages/mobile/src/platform/phone/registerRoot';
import { API_URL } from './addresses';

registerRoot(AdminApp, createCoreParts(API_URL));
