// The moderators' app, with the phone's own parts handed in.

import AdminApp from './AdminApp';
import { serverUrl } from './src/config/serverUrl';
import { createCoreParts } from './src/platform/phone/coreParts';
import { registerRoot } from './src/platform/phone/registerRoot';

registerRoot(AdminApp, createCoreParts(serverUrl));
