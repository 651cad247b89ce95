// Who wants alerts, and the alerts that are on their way.

export default `
create table alert_windows (
  id uuid not null default gen_random_uuid(),
  uid uuid not null,
  bridge_id text not null,
  slot smallint not null check (slot between 0 and 3),
  days smallint[] not null,
  start_minute smallint not null,
  end_minute smallint not null check (end_minute > start_minute),
  notify_up boolean not null,
  notify_down boolean not null,
  vessel_heads_up boolean not null,
  primary key (uid, bridge_id, slot),
  foreign key (uid, bridge_id) references favorites on delete cascade
);
-- Matching reads a bridge's windows in uid order from this index alone.
create index alert_windows_by_bridge on alert_windows (bridge_id, uid)
  include (days, start_minute, end_minute, notify_up, notify_down, vessel_heads_up);

create table down_watches (
  uid uuid not null references users on delete cascade,
  bridge_id text not null,
  status_version bigint not null,
  expires_at timestamptz not null,
  primary key (uid, bridge_id)
);
create index down_watches_by_bridge on down_watches (bridge_id, uid);

create index users_paused on users (uid) include (alerts_paused_until)
  where alerts_paused_until is not null;

create table devices (
  id integer generated always as identity primary key,
  token text not null unique,
  platform text not null,
  uid uuid not null references users on delete cascade,
  session_hash text not null references sessions on delete cascade,
  updated_at timestamptz not null
);
create index devices_by_user on devices (uid) include (id, platform);
create index devices_by_session on devices (session_hash);

create table alert_events (
  id integer generated always as identity primary key,
  key text unique,
  at timestamptz not null,
  subject jsonb not null,
  only_uid uuid references users on delete cascade,
  pages integer not null default 0,
  matched_to uuid,
  matched boolean not null default false
);
create index alert_events_unmatched on alert_events (pages, id) where not matched;
create index alert_events_by_user on alert_events (only_uid);

create table alert_batches (
  id bigint generated always as identity primary key,
  event_id integer not null references alert_events on delete cascade,
  page integer not null,
  platform text not null,
  device_ids integer[] not null,
  attempts integer not null default 0,
  due_at timestamptz not null
);
`;
