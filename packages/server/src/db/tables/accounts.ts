// Row types of accounts, sessions, stars and errands.

import type {
  Language,
  Provider,
  SuspensionReason,
  ViewMode,
} from '@spanlight/shared';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    uid: Generated<string>;
    provider: Provider;
    subject: string;
    email: string | null;
    sealed_apple_token: string | null;
    language: Language;
    view_mode: ViewMode;
    /** Null until asked. False means "under 13". */
    age_confirmed: boolean | null;
    rules_accepted_at: Date | null;
    report_strikes: Generated<number>;
    suspended_until: Date | null;
    suspension_reason: SuspensionReason | null;
    alerts_paused_until: Date | null;
    created_at: Date;
  };
  sessions: { token_hash: string; uid: string; used_at: Date };
  used_nonces: { nonce_hash: string; expires_at: Date };
  held_suspensions: {
    identity_hash: string;
    reason: SuspensionReason;
    expires_at: Date;
  };
  favorites: { uid: string; bridge_id: string; created_at: Date };
  errands: {
    id: Generated<number>;
    sealed: string;
    attempts: Generated<number>;
    due_at: Date;
    expires_at: Date;
  };
}
