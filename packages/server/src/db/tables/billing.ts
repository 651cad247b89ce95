// Row types of subscriptions and banners.

import type { Store, Translated } from '@spanlight/shared';
import type { Generated } from 'kysely';

export interface BillingTables {
  subscriptions: {
    store: Store;
    id: string;
    /** Null while no account holds it. */
    uid: string | null;
    expires_at: Date;
    trial: boolean;
    replaced: boolean;
    period_start: Date;
    conclusive: boolean;
    stated_at: Date;
    unacknowledged: boolean;
  };
  ads: {
    id: Generated<number>;
    sponsor: string;
    text: Translated;
    url: string;
  };
}
