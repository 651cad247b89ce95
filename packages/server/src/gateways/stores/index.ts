// The App Store and Google Play. Each is on once its settings are.

import type { Clock, Store } from '@spanlight/shared';
import type { Settings } from '../../config/settings';
import { appStore } from './appStore';
import { playStore, type PlayAuthorities } from './playStore';
import type { StoreGateway } from './store';

export interface StoreAuthorities {
  apple: { rootFingerprint: string };
  google: PlayAuthorities;
}

export const STORE_AUTHORITIES: StoreAuthorities = {
  apple: {
    // SHA-256 of Apple Root CA - G3.
    rootFingerprint:
      '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
  },
  google: {
    apiUrl: 'https://androidpublisher.googleapis.com',
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

export type StoreGateways = Record<Store, StoreGateway | null>;

export function createStoreGateways(
  settings: Settings,
  { apple, google }: StoreAuthorities,
  clock: Clock
): StoreGateways {
  return {
    apple: appStore(settings, apple.rootFingerprint),
    google: playStore(settings, google, clock),
  };
}
