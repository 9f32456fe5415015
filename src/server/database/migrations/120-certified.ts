export default /* sql */ `
create table content_drafts (
  place_id uuid primary key references places on delete cascade,
  version integer not null, -- counts drafts and publications alike
  texts jsonb, -- null when nothing waits to be published
  editor_id text references users on delete set null,
  saved_at timestamptz not null
);
create index on content_drafts (editor_id);

-- An import can certify text too, and an editor who is open on that place must learn of it.
create function bump_content_version() returns trigger language plpgsql as $$
begin
  insert into content_drafts (place_id, version, saved_at) values (new.place_id, 1, new.updated_at)
  on conflict (place_id) do update set version = content_drafts.version + 1;
  return null;
end $$;
create trigger bump_content_version after insert or update of history, use, meaning on place_contents
for each row when (new.certified) execute function bump_content_version();

create table content_revisions (
  -- A place's revisions are numbered as they are read, so that a merge can interleave two histories.
  id bigint generated always as identity primary key,
  place_id uuid not null references places on delete cascade,
  texts jsonb not null,
  author_id text references users on delete set null,
  authority_name text not null,
  restored_id bigint,
  created_at timestamptz not null
);
create index on content_revisions (place_id, id);
create index on content_revisions (author_id);

-- Uncertified text that a publication replaced. It returns if the certification is withdrawn.
create table displaced_contents (
  place_id uuid not null references places on delete cascade,
  locale text not null,
  content jsonb not null, -- the row of place_contents, without its author
  author_id text references users on delete set null,
  primary key (place_id, locale)
);
create index on displaced_contents (author_id) where author_id is not null;

-- A trigger, because the editor, an import and a merge all certify.
create function displace_content() returns trigger language plpgsql as $$
begin
  delete from displaced_contents where place_id = old.place_id and locale = old.locale;
  if new.certified then
    insert into displaced_contents values (old.place_id, old.locale, to_jsonb(old) - 'author_id', old.author_id);
  end if;
  return null;
end $$;
create trigger displace_content after update of certified on place_contents
for each row when (old.certified <> new.certified) execute function displace_content();
`;
