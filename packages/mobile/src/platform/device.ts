// The phone's position, network and keystore.

import type { Position } from '@spanlight/shared';

export type Unsubscribe = () => void;

export interface Fix extends Position {
  accuracyM: number;
}

export type LocateResult = Fix | 'denied' | 'unavailable';

export interface Locator {
  /**
   * Asks for permission if it has to, and never throws. A rough fix may be
   * minutes old; a precise one is taken now.
   */
  locate(need: 'rough' | 'precise'): Promise<LocateResult>;
  openSettings(): void;
}

export interface NetworkState {
  /** Tells the present state soon after subscribing, then each change of network. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

/** Holds the session token. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
