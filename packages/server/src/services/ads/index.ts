// Our own banners. Everyone gets the same list, and nothing records who saw one.

import { Refusal, type Ad } from '@spanlight/shared';
import type { Core } from '../core';
import { checkAd, type NewAd } from './adRules';

export interface Ads {
  list(): Promise<Ad[]>;
  add(ad: NewAd): Promise<Ad>;
  remove(id: number): Promise<void>;
}

export function createAds({ db }: Core): Ads {
  return {
    list: () => db.selectFrom('ads').selectAll().orderBy('id').execute(),
    add: async ad =>
      db
        .insertInto('ads')
        .values(checkAd(ad))
        .returningAll()
        .executeTakeFirstOrThrow(),
    async remove(id) {
      const removed = await db
        .deleteFrom('ads')
        // As numeric, a number too large for the column simply matches nothing.
        .where('id', '=', ad => ad.cast<number>(ad.val(id), 'numeric'))
        .returning('id')
        .executeTakeFirst();
      if (!removed) throw new Refusal('not_found', `There is no ad ${id}.`);
    },
  };
}
