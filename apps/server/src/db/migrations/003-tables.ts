export default /* sql */ `
-- A place that a geocoder describes differently later becomes a new row with the same source.
create table venues (
  id uuid primary key,
  source_id text not null,
  name text not null,
  address text not null,
  search_text text not null,
  lat float8 not null,
  lon float8 not null,
  cell int not null,
  city_id text,
  time_zone text not null,
  approximate boolean not null default false,
  added_by text references members,
  public_uses int not null default 0,
  created_at timestamptz not null
);
create index venues_known on venues (cell, public_uses desc) include (id, search_text, lat, lon)
  where public_uses > 0;
create unique index venues_by_member on venues (added_by, md5(search_text), lat, lon, approximate)
  where added_by is not null;

create table themes (
  id text primary key,
  name text not null,
  cover_id text
);
insert into themes (id, name) values
  ('taco-tuesday', 'Taco Tuesday'),
  ('girls-night', 'Girls Night'),
  ('night-owls', 'Night Owls'),
  ('culture-table', 'Culture Table');

create table tables (
  id uuid primary key,
  host_id text not null references members,
  venue_id uuid not null references venues,
  city_id text,
  title text not null,
  description text not null,
  theme_id text references themes,
  is_original boolean not null,
  women_only boolean not null,
  hide_venue boolean not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  start_local text not null,
  time_zone text not null,
  duration_min int not null,
  seats int not null,
  seats_taken int not null default 1,
  seats_reserved int not null default 0,
  approval_mode text not null,
  price_band text,
  bill_split text,
  language text,
  dietary text[] not null,
  meeting_note text not null,
  lat float8 not null,
  lon float8 not null,
  cell int not null,
  series_id uuid not null,
  repeat_weekly boolean not null,
  invite_back boolean not null,
  revision int not null default 0,
  chat_epoch int not null default 0,
  last_message_seq int not null default 0,
  edit_notified_at timestamptz,
  next_milestone text,
  milestone_at timestamptz,
  created_at timestamptz not null,
  cancelled_at timestamptz,
  constraint never_oversold check (seats_taken between 1 and seats)
);
create index tables_feed on tables (cell, start_at, id) where cancelled_at is null;
create index tables_originals on tables (cell, start_at, id) where cancelled_at is null and is_original;
create index tables_milestones on tables (milestone_at) where milestone_at is not null;
create index tables_by_series on tables (series_id, start_at);

-- The host has a seat too. "held" is the time that a confirmed seat occupies, until it is over.
create table seats (
  table_id uuid not null references tables,
  member_id text not null references members,
  status text not null,
  held tstzrange,
  position int not null,
  requested_at timestamptz,
  confirmed_at timestamptz,
  ended_at timestamptz,
  approved boolean not null default false,
  from_waitlist boolean not null default false,
  promotion_unseen boolean not null default false,
  offer_expires_at timestamptz,
  plans_changed boolean not null default false,
  reconfirmed boolean not null default false,
  hand_over_offered boolean not null default false,
  arrival text,
  host_mark text,
  credit text,
  xp int not null default 0,
  chat_read_seq int not null default 0,
  chat_muted boolean not null default false,
  plan_token text unique,
  home_safe_at timestamptz,
  primary key (table_id, member_id),
  constraint never_overlapping exclude using gist (member_id with =, held with &&) where (held is not null)
);
create index seats_by_member on seats (member_id, status);
create index seats_offers on seats (offer_expires_at) where offer_expires_at is not null;

create table messages (
  id uuid primary key,
  table_id uuid not null references tables,
  seq int not null,
  sender_id text not null references members,
  kind text not null,
  body text not null,
  sent_at timestamptz not null,
  unique (table_id, seq)
);
create index messages_by_sender on messages (sender_id);
`;
