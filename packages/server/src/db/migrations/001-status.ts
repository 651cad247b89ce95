// Statuses, the feeds behind them, raise history and the regulations' text.

export default `
create table statuses (
  bridge_id text primary key,
  state text not null default 'unknown',
  source text not null,
  since timestamptz,
  since_exact boolean not null default false,
  fetched_at timestamptz,
  steady_since timestamptz,
  version bigint not null default 0,
  raise_id integer,
  long_after timestamptz,
  disputed_until timestamptz,
  waiting_state text,
  waiting_until timestamptz
);

create table feeds (
  name text primary key,
  marks jsonb not null default '{}',
  changed_at timestamptz,
  heard_at timestamptz,
  frozen boolean not null default false,
  failures integer not null default 0,
  retry_at timestamptz
);

create table raises (
  id integer generated always as identity primary key,
  bridge_id text not null,
  up_at timestamptz not null,
  up_seen boolean not null default true,
  down_at timestamptz,
  duration_sec integer,
  source text not null
);
create index raises_by_time on raises (bridge_id, up_at);

create table watch_spans (
  bridge_id text not null,
  from_at timestamptz not null,
  to_at timestamptz not null,
  primary key (bridge_id, from_at)
);

create table regulations (
  citation text primary key,
  text text not null,
  as_of text not null,
  checked_at timestamptz not null
);
`;
