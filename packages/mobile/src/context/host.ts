// Gives every screen the parts that the entry point handed in, and the live
// connection.

import { createContext, useContext } from 'react';
import type { Parts } from '../platform/parts';
import type { Live } from '../services/live';

export interface Host extends Parts {
  live: Live;
  /** What the user was doing when they were asked to sign in. */
  afterSignIn: { current: (() => void) | null };
}

export const HostContext = createContext<Host | null>(null);

export function useHost(): Host {
  const host = useContext(HostContext);
  if (!host) throw new Error('useHost needs the app around it');
  return host;
}
