// Subscriptions and banners. A subscription outlives its account, with no trace
// of it, so that a refund is still known when the proof comes from a new one.

export default `
create table subscriptions (
  store text not null,
  id text not null,
  uid uuid references users on delete set null,
  expires_at timestamptz not null,
  trial boolean not null,
  replaced boolean not null,
  period_start timestamptz not null,
  conclusive boolean not null,
  stated_at timestamptz not null,
  unacknowledged boolean not null,
  primary key (store, id)
);
create index subscriptions_by_user on subscriptions (uid, expires_at);

create table ads (
  id integer generated always as identity primary key,
  sponsor text not null,
  text jsonb not null,
  url text not null
);
`;
