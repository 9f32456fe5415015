export default /* sql */ `
create table calendar_feeds (
  user_id text primary key references users on delete cascade,
  token text not null unique,
  created_at timestamptz not null
);
`;
