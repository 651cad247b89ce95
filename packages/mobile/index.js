// The drivers' app, with the phone's own parts handed in.

import App from './App';
import { registerRoot } from './src/platform/phone/registerRoot';
import { createReleaseParts } from './src/platform/phone/releaseParts';

registerRoot(App, createReleaseParts());
