export default /* sql */ `
create index photos_in_review on photos (offered_at) where state = 'pending';
create index places_unverified on places (created_at) where status = 'unverified';

create table reports (
  id uuid primary key default gen_random_uuid(),
  subject_type text not null check (subject_type in ('place', 'photo', 'comment', 'user')),
  subject_id text not null,
  place_id uuid references places on delete cascade, -- null for a report about an account
  reporter_id text references users on delete set null,
  reason text not null,
  note text not null default '',
  photo_id uuid references photos on delete set null, -- the reporter's evidence
  created_at timestamptz not null,
  closed_at timestamptz
);
create unique index reports_open on reports (subject_type, subject_id, reporter_id, reason)
  where closed_at is null;
create index on reports (place_id);
create index on reports (reporter_id);
create index on reports (photo_id) where photo_id is not null;

create table blocks (
  user_id text not null references users on delete cascade,
  blocked_id text not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, blocked_id),
  check (user_id <> blocked_id)
);
create index on blocks (blocked_id);

create table proposals (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  author_id text not null references users on delete cascade,
  locale text not null check (locale in ('fr', 'en')),
  section text not null check (section in ('history', 'use', 'meaning')),
  base_text text not null, -- what the author set out to replace
  text text not null,
  state text not null default 'open' check (state in ('open', 'accepted', 'declined')),
  reason text,
  created_at timestamptz not null
);
create unique index proposals_open on proposals (place_id, author_id, locale, section)
  where state = 'open';
create index on proposals (place_id);
create index on proposals (author_id);

create table moderation_log (
  sequence bigint generated always as identity primary key,
  actor_id text references users on delete set null,
  action text not null,
  subject_type text not null,
  subject_id text not null,
  place_id uuid references places on delete cascade,
  reason text,
  details jsonb not null default '{}', -- what it takes to undo the action
  suspension_of text, -- the account whose suspension this was part of
  at timestamptz not null
);
create index on moderation_log (subject_type, subject_id, sequence);
create index on moderation_log (place_id);
create index on moderation_log (actor_id);
create index on moderation_log (suspension_of) where suspension_of is not null;

create table digest_subscriptions (
  user_id text primary key references users on delete cascade,
  last_sent_on date
);

-- Hands everything that points at one place to another, whichever table holds it. A row that the
-- other place already has (the same member's check, say) stays behind, to go with the first place.
create function move_place_rows(source uuid, target uuid) returns void language plpgsql as $$
declare
  link record;
  one tid;
begin
  for link in
    select conrelid::regclass as relation, attname as field
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'places'::regclass
  loop
    begin
      execute format('update %s set %I = $2 where %2$I = $1', link.relation, link.field)
        using source, target;
    exception when unique_violation then
      for one in execute format('select ctid from %s where %I = $1', link.relation, link.field)
        using source
      loop
        begin
          execute format('update %s set %I = $2 where ctid = $1', link.relation, link.field)
            using one, target;
        exception when unique_violation then null;
        end;
      end loop;
    end;
  end loop;
end $$;
`;
