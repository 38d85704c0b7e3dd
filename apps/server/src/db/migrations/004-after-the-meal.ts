export default /* sql */ `
create table ratings (
  table_id uuid not null references tables,
  rater_id text not null references members,
  host_id text not null references members,
  host_score int not null check (host_score between 1 and 5),
  no_show_ids text[] not null,
  unsafe_ids text[] not null,
  note text not null,
  counts boolean not null,
  created_at timestamptz not null,
  primary key (table_id, rater_id)
);
create index ratings_by_host on ratings (host_id);
create index ratings_by_rater on ratings (rater_id);

create table marks (
  member_id text not null references members,
  table_id uuid not null references tables,
  kind text not null,
  created_at timestamptz not null,
  cleared_at timestamptz,
  primary key (member_id, table_id, kind)
);
create index marks_by_table on marks (table_id);

-- "evidence" is a copy of what was reported, since its author can edit or delete the original.
create table reports (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  reason text not null,
  reporter_id text not null references members,
  target_id text not null references members,
  table_id uuid references tables,
  message_id uuid,
  note text not null,
  evidence jsonb not null,
  photo_id text,
  puts_in_review boolean not null,
  created_at timestamptz not null,
  resolved_at timestamptz
);
create index reports_open on reports (target_id) where resolved_at is null;
create index reports_by_target on reports (target_id, created_at);
create index reports_by_reporter on reports (reporter_id, target_id);
create index reports_by_photo on reports (photo_id) where photo_id is not null;
`;
