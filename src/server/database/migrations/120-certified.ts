export default /* sql */ `
create table content_drafts (
  place_id uuid primary key references places on delete cascade,
  version integer not null, -- counts drafts and publications alike
  texts jsonb, -- null when nothing waits to be published
  editor_id text references users on delete set null,
  saved_at timestamptz not null
);
create index on content_drafts (editor_id);

create table content_revisions (
  place_id uuid not null references places on delete cascade,
  number integer not null,
  texts jsonb not null,
  author_id text references users on delete set null,
  authority_name text not null,
  restores integer,
  created_at timestamptz not null,
  primary key (place_id, number)
);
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
`;
