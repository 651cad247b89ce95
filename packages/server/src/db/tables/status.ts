// Row types of statuses, feeds, raises and regulations.

import type { BridgeState, Source, SpanState } from '@spanlight/shared';
import type { ColumnType, Generated } from 'kysely';

export interface StatusTables {
  statuses: {
    bridge_id: string;
    state: Generated<BridgeState>;
    source: Source;
    since: Date | null;
    since_exact: Generated<boolean>;
    fetched_at: Date | null;
    steady_since: Date | null;
    version: ColumnType<string, number | undefined, number>;
    raise_id: number | null;
    long_after: Date | null;
    disputed_until: Date | null;
    waiting_state: SpanState | null;
    waiting_until: Date | null;
  };
  feeds: {
    name: string;
    /** What each row last said, to tell a quiet feed from a frozen one. */
    marks: Generated<Record<string, string>>;
    changed_at: Date | null;
    heard_at: Date | null;
    frozen: Generated<boolean>;
    failures: Generated<number>;
    retry_at: Date | null;
  };
  raises: {
    id: Generated<number>;
    bridge_id: string;
    up_at: Date;
    /** False if its start, or a stretch of it, was out of our sight. */
    up_seen: Generated<boolean>;
    down_at: Date | null;
    duration_sec: number | null;
    source: Source;
  };
  /** When an official source covered a bridge. No span lies inside another. */
  watch_spans: { bridge_id: string; from_at: Date; to_at: Date };
  regulations: {
    citation: string;
    text: string;
    as_of: string;
    checked_at: Date;
  };
}
