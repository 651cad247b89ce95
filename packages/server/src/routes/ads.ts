// The operator's banners.

import { endpoints } from '@spanlight/shared';
import type { Ads } from '../services/ads';
import type { Serve } from './serve';

export function adRoutes(serve: Serve, { ads }: { ads: Ads }): void {
  serve(endpoints.listAds, () => ads.list());
}
