// Row types of alert windows, devices and alerts in progress.

import type { DevicePlatform } from '@spanlight/shared';
import type { Generated } from 'kysely';

export interface AlertTables {
  alert_windows: {
    id: Generated<string>;
    uid: string;
    bridge_id: string;
    slot: number;
    days: number[];
    start_minute: number;
    end_minute: number;
    notify_up: boolean;
    notify_down: boolean;
    vessel_heads_up: boolean;
  };
  down_watches: {
    uid: string;
    bridge_id: string;
    /** The version of the "up" status on which it was opened. */
    status_version: string;
    expires_at: Date;
  };
  devices: {
    id: Generated<number>;
    token: string;
    platform: DevicePlatform;
    uid: string;
    session_hash: string;
    updated_at: Date;
  };
  alert_events: {
    id: Generated<number>;
    key: string | null;
    at: Date;
    subject: object;
    only_uid: string | null;
    pages: Generated<number>;
    /** The last uid that matching has reached, while it is under way. */
    matched_to: string | null;
    matched: Generated<boolean>;
  };
  alert_batches: {
    id: Generated<string>;
    event_id: number;
    page: number;
    platform: DevicePlatform;
    /** Only those that are still owed the alert. */
    device_ids: number[];
    attempts: Generated<number>;
    due_at: Date;
  };
}
