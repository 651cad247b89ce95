// What each provider's sheet does, on either platform.

import type { Provider } from '@spanlight/shared';

export interface ProviderTokens {
  idToken: string | null | undefined;
  authorizationCode?: string;
}

/** Each takes the raw nonce. Apple's library hashes it on the way. */
export type Sheets = Record<
  Provider,
  (nonce: string) => Promise<ProviderTokens>
>;
