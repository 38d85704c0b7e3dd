export default /* sql */ `
create table trips (
  id uuid primary key default gen_random_uuid(),
  member_id text not null references members,
  city_id text not null,
  first_day text not null,
  last_day text not null,
  ends_at timestamptz not null,
  unique (member_id, city_id, first_day, last_day)
);
create index trips_by_city on trips (city_id, member_id);
create index trips_to_forget on trips (ends_at);

create table groups (
  id uuid primary key,
  city_id text not null,
  lat float8 not null,
  lon float8 not null,
  women_only boolean not null,
  table_id uuid references tables
);

create table wishes (
  id uuid primary key default gen_random_uuid(),
  member_id text not null references members,
  city_id text not null,
  lat float8 not null,
  lon float8 not null,
  cell int not null,
  reach int[] not null,
  date text not null,
  meal text not null,
  women_only boolean not null,
  opens_at timestamptz not null,
  lapses_at timestamptz not null,
  group_id uuid references groups,
  wants_company boolean not null default false,
  review_at timestamptz not null,
  created_at timestamptz not null,
  unique (member_id, date, meal, city_id, women_only)
);
create index wishes_to_review on wishes (review_at);
create index wishes_by_occasion on wishes (city_id, date, meal, review_at);
create index wishes_nearby on wishes (cell, date, meal, women_only);
create index wishes_wanting_company on wishes (cell, date, meal) where wants_company;
create index wishes_by_group on wishes (group_id) where group_id is not null;
`;
