// Swaps a Pro screen for the Paywall when the user is not, or no longer, Pro.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRoutes, type ProScreen } from '../navigation/routes';
import { useStored } from '../store';
import { isPro } from '../store/selectors';

export function useProOnly(then: ProScreen, id: string): boolean {
  const routes = useRoutes();
  const pro = useStored(isPro);
  const focused = useIsFocused();
  useEffect(() => {
    if (!pro && focused) routes.replace('Paywall', { id, then });
  }, [pro, focused, routes, id, then]);
  return pro;
}
