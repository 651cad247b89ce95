// Swaps a Pro screen for the Paywall when the user is not, or no longer, Pro.

import { useEffect } from 'react';
import { useRoutes, type ProScreen } from '../navigation/routes';
import { useStored } from '../store';
import { isPro } from '../store/selectors';

export function useProOnly(then: ProScreen, id: string): boolean {
  const routes = useRoutes();
  const pro = useStored(isPro);
  useEffect(() => {
    if (!pro) routes.replace('Paywall', { id, then });
  }, [pro, routes, id, then]);
  return pro;
}
