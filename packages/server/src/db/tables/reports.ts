// Row types of reports and their moderation.

import type { Language, ReportStatus, SpanState } from '@spanlight/shared';
import type {
  FlagReason,
  ModerationAction,
  StrikeState,
} from '@spanlight/shared/moderation';
import type { Generated } from 'kysely';

export interface ReportTables {
  reports: {
    id: Generated<string>;
    bridge_id: string;
    uid: string | null;
    state: SpanState;
    status: Generated<ReportStatus>;
    confirmed_by: string | null;
    /** What a fresh feed said when the report came in. */
    feed_state: SpanState | null;
    voided: Generated<boolean>;
    strike: StrikeState | null;
    /** The end of the suspension that this strike helped to bring. */
    strike_served_until: Date | null;
    created_at: Date;
    expires_at: Date;
  };
  /** A pair of reports that set the status, and how to take that back. */
  confirmations: {
    first_report: string;
    second_report: string;
    bridge_id: string;
    at: Date;
    /** The raise that it vouched for, if it said "up". */
    raise_id: number | null;
    undo: object;
  };
  flags: {
    id: Generated<number>;
    report_id: string;
    reason: FlagReason;
    created_at: Date;
    closed_at: Date | null;
  };
  moderators: {
    email: string;
    language: Language;
    code_hash: string | null;
    code_expires_at: Date | null;
    code_tries: Generated<number>;
    codes_sent: Generated<number>;
    codes_counted_from: Date | null;
  };
  moderator_sessions: { token_hash: string; email: string; expires_at: Date };
  moderation_log: {
    id: Generated<number>;
    at: Date;
    moderator: string;
    action: ModerationAction;
    flag_id: number;
    bridge_id: string;
  };
}
