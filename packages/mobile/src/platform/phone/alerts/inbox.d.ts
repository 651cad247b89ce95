// Metro picks inbox.ios.ts or inbox.android.ts.

import type { Inbox } from './types';

export const inbox: Inbox;
