// Past raises and the estimates made from them.

import { endpoints } from '@spanlight/shared';
import type { Billing } from '../services/billing';
import type { Forecast } from '../services/forecast';
import type { History } from '../services/history';
import type { Serve } from './serve';

interface Services {
  history: History;
  forecast: Forecast;
  billing: Billing;
}

export function historyRoutes(
  serve: Serve,
  { history, forecast, billing }: Services
): void {
  serve(endpoints.listRaises, async ({ uid, params, query }) => {
    if (query.days !== '1') await billing.requirePro(uid);
    return history.raises(params.id, Number(query.days));
  });
  serve(endpoints.listRaiseDays, ({ params, query }) =>
    history.days(params.id, Number(query.days))
  );
  serve(endpoints.readPattern, ({ params }) => history.pattern(params.id));
  serve(endpoints.readPrediction, ({ params }) => forecast.predict(params.id));
}
