export default /* sql */ `
-- A place that a geocoder describes differently later becomes a new row with the same source.
alter table venues drop constraint venues_source_id_key;

drop index venues_by_member;
create unique index venues_by_member on venues (added_by, md5(search_text), lat, lon, approximate)
  where added_by is not null;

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
