// What the process that reads AIS shares with the others, and with its heir.

export default `
create table vessels (
  waterway_id text not null,
  mmsi text not null,
  track jsonb not null,
  heard_at timestamptz not null,
  revision bigserial,
  primary key (waterway_id, mmsi)
);

create table receivers (
  waterway_id text primary key,
  heard_at timestamptz not null
);
`;
