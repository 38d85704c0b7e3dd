export default /* sql */ `
-- The accounts of the embedded sign-in. One exists before its member does.
create table sign_in_accounts (
  id text primary key,
  email text not null unique,
  email_verified boolean not null default false,
  password_hash text not null,
  password_salt text not null,
  password_cost int not null,
  generation int not null default 0,
  created_at timestamptz not null,
  exported boolean not null default false
);
`;
