// The three providers' own sign-in sheets.

import type { Credential, Provider } from '@spanlight/shared';

export interface SignInService {
  /** Null if the user cancels. Throws if the provider fails. */
  requestCredential(provider: Provider): Promise<Credential | null>;
}
