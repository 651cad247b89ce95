// Drivers' reports, and the moderation of them. A deleted account's uid
// becomes null everywhere here.

export default `
create table reports (
  id uuid primary key default gen_random_uuid(),
  bridge_id text not null,
  uid uuid references users on delete set null,
  state text not null,
  status text not null default 'pending',
  confirmed_by uuid references users on delete set null,
  feed_state text,
  voided boolean not null default false,
  strike text,
  strike_served_until timestamptz,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index reports_by_bridge on reports (bridge_id, created_at);
create index reports_by_user on reports (uid, created_at);
create index reports_by_confirmer on reports (confirmed_by);
create index reports_pending on reports (bridge_id) where status = 'pending';

create table confirmations (
  first_report uuid not null references reports on delete cascade,
  second_report uuid not null references reports on delete cascade,
  bridge_id text not null,
  at timestamptz not null,
  raise_id integer,
  undo jsonb not null,
  primary key (first_report, second_report)
);
create index confirmations_by_second on confirmations (second_report);
create index confirmations_by_bridge on confirmations (bridge_id, at);

create table flags (
  id integer generated always as identity primary key,
  report_id uuid not null references reports on delete cascade,
  reason text not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  unique (report_id, reason)
);
create index flags_open on flags (id) include (reason) where closed_at is null;

create table moderators (
  email text primary key,
  language text not null,
  code_hash text,
  code_expires_at timestamptz,
  code_tries integer not null default 0,
  codes_sent integer not null default 0,
  codes_counted_from timestamptz
);

create table moderator_sessions (
  token_hash text primary key,
  email text not null references moderators on delete cascade,
  expires_at timestamptz not null
);

create table moderation_log (
  id integer generated always as identity primary key,
  at timestamptz not null,
  moderator text not null,
  action text not null,
  flag_id integer not null,
  bridge_id text not null
);

create index users_suspended on users (suspended_until)
  where suspended_until is not null;
`;
