// Pro's vessel radar.

import { endpoints } from '@spanlight/shared';
import type { Vessels } from '../services/vessels';
import type { Serve } from './serve';

export function vesselRoutes(
  serve: Serve,
  { vessels }: { vessels: Vessels }
): void {
  serve(
    endpoints.listVessels,
    ({ params }) => vessels.radarOf(params.id).vessels
  );
  serve(endpoints.readRadar, ({ params }) => vessels.radarOf(params.id));
}
