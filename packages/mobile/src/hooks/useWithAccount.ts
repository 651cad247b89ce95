// Does something that needs an account: now, or right after signing in.

import { useHost } from '../context/host';
import { useRoutes } from '../navigation/routes';
import { useStored } from '../store';
import { isSignedIn } from '../store/selectors';

export function useWithAccount(): (action?: () => void) => void {
  const { afterSignIn } = useHost();
  const routes = useRoutes();
  const signedIn = useStored(isSignedIn);

  return action => {
    if (signedIn) return action?.();
    afterSignIn.current = action ?? null;
    routes.navigate('SignIn');
  };
}
