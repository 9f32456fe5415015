export default /* sql */ `
create table discoveries (
  user_id text not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  photo_id uuid references photos on delete set null,
  at timestamptz not null,
  primary key (user_id, place_id)
);
create index on discoveries (place_id);
create index on discoveries (photo_id);

create table checks (
  user_id text not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  at timestamptz not null,
  primary key (user_id, place_id)
);
create index on checks (place_id);

-- A trigger keeps the count, so that it also follows deleted accounts and merged places.
create function count_check() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    update places set check_count = check_count - 1 where id = old.place_id;
  end if;
  if tg_op <> 'DELETE' then
    update places set check_count = check_count + 1 where id = new.place_id;
  end if;
  return null;
end $$;
create trigger count_check after insert or delete or update of place_id on checks
for each row execute function count_check();

create table comments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity, -- the thread's order, and its cursor
  place_id uuid not null references places on delete cascade,
  author_id text references users on delete set null,
  authority_name text,
  parent_id uuid references comments on delete set null,
  text text not null,
  state text not null default 'visible' check (state in ('visible', 'hidden', 'deleted')),
  hidden_reason text,
  sample boolean not null default false,
  created_at timestamptz not null
);
create index on comments (place_id, sequence);
create index on comments (author_id, sequence);
create index on comments (parent_id) where parent_id is not null;

create table point_entries (
  id uuid primary key default gen_random_uuid(),
  user_id text not null references users on delete cascade,
  reason text not null
    check (reason in ('discovery', 'check', 'new_place', 'place_identified', 'comment')),
  place_id uuid not null references places,
  points integer not null,
  at timestamptz not null,
  unique (user_id, reason, place_id)
);
create index on point_entries (user_id, at);
create index on point_entries (place_id);

create table notices (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id text not null references users on delete cascade,
  kind text not null,
  place_id uuid references places on delete cascade,
  subject_id uuid,
  reason text,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notices (user_id, sequence);
create index on notices (place_id);
`;
