// Accounts and what hangs on them. Deleting a user cascades to all of it.

export default `
create table users (
  uid uuid primary key default gen_random_uuid(),
  provider text not null,
  subject text not null,
  email text,
  sealed_apple_token text,
  language text not null,
  view_mode text not null,
  age_confirmed boolean,
  rules_accepted_at timestamptz,
  report_strikes integer not null default 0,
  suspended_until timestamptz,
  suspension_reason text,
  alerts_paused_until timestamptz,
  created_at timestamptz not null,
  unique (provider, subject)
);

create table sessions (
  token_hash text primary key,
  uid uuid not null references users on delete cascade,
  used_at timestamptz not null
);
create index sessions_by_user on sessions (uid);

create table used_nonces (
  nonce_hash text primary key,
  expires_at timestamptz not null
);

create table held_suspensions (
  identity_hash text primary key,
  reason text not null,
  expires_at timestamptz not null
);

create table favorites (
  uid uuid not null references users on delete cascade,
  bridge_id text not null,
  created_at timestamptz not null,
  primary key (uid, bridge_id)
);

create table errands (
  id integer generated always as identity primary key,
  sealed text not null,
  attempts integer not null default 0,
  due_at timestamptz not null,
  expires_at timestamptz not null
);
`;
