// A bridge's estimates, kept current while a Pro user is looking at them.

import { useIsFocused } from '@react-navigation/native';
import { SECOND, type Prediction } from '@spanlight/shared';
import { useEffect, useRef } from 'react';
import { useRoutes } from '../navigation/routes';
import { usePredictionQuery } from '../services/history';
import { useStored } from '../store';
import type { Asked } from '../store/replies';
import { isPro } from '../store/selectors';

export function usePrediction(id: string): Asked<Prediction> {
  const routes = useRoutes();
  const focused = useIsFocused();
  const asking = useStored(isPro) && focused;
  const refused = useStored(
    ({ account }) => !!account.user && !account.entitlement
  );
  const wasAsking = useRef(asking);

  useEffect(() => {
    if (wasAsking.current && refused) routes.navigate('Paywall', { id });
    wasAsking.current = asking;
  }, [asking, refused, routes, id]);

  return usePredictionQuery(
    { id },
    { skip: !asking, pollingInterval: 30 * SECOND }
  );
}
