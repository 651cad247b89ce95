// Stands in for the providers' sheets: the simulator signs a real ID token.

import type { SignInService } from '../../packages/mobile/src/platform/signIn';
import { askSimulator } from './askSimulator';

export const FIXED_USER = 'first-driver';

/** `whoSignsIn` gives the subject, or null for a user who cancels. */
export function createSimulatedSignIn(
  simUrl: string,
  whoSignsIn: () => string | null = () => FIXED_USER
): SignInService {
  return {
    async requestCredential(provider) {
      const subject = whoSignsIn();
      return subject === null
        ? null
        : askSimulator(`${simUrl}/sign-in`, { provider, subject });
    },
  };
}
