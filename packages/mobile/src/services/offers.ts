// What is for sale: the store's Pro offers, and the operator's banners.

import { endpoints, type Ad } from '@spanlight/shared';
import type { Offer } from '../platform/billing';
import type { Thunk } from '../store';
import { replies } from '../store/replies';
import { ask } from './ask';

const storeOffers: Thunk<Promise<Offer[]>> = async (
  _send,
  _state,
  { billing }
) => billing?.offers() ?? [];

export const { useOffersQuery, useAdsQuery } = replies.injectEndpoints({
  endpoints: build => ({
    offers: build.query<Offer[], void>({ query: () => storeOffers }),
    ads: build.query<Ad[], void>({
      query: () => ask(endpoints.listAds, {}),
      providesTags: ['Ads'],
    }),
  }),
});
