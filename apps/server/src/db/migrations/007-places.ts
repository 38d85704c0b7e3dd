export default /* sql */ `
-- When a provider that limits the whole deployment may next be asked.
create table geocoder_turns (
  provider text primary key,
  free_at timestamptz not null
);

-- The key is a hash of the request, so that nobody's search can be read here.
create table geocoder_replies (
  key text primary key,
  places jsonb not null,
  expires_at timestamptz not null
);
create index geocoder_replies_expiry on geocoder_replies (expires_at);

create table photos (
  id text primary key,
  shape text not null,
  retired_at timestamptz
);
create index photos_retired on photos (retired_at) where retired_at is not null;

-- Unused while a bucket is set.
create table photo_files (
  key text primary key,
  bytes bytea not null
);
`;
