export default /* sql */ `
-- One file or download, from its preview to its undoing.
create table place_imports (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id text references users on delete set null, -- null from the command line
  name text not null,
  state text not null check (state in
    ('previewing', 'ready', 'importing', 'done', 'undoing', 'undone', 'failed')),
  file bytea, -- held only until it is imported
  settings jsonb not null default '{}',
  reading jsonb,
  summary jsonb,
  rows jsonb, -- a bounded sample of the kept and of the skipped ones
  failure jsonb,
  undoing jsonb,
  created_at timestamptz not null
);
create index on place_imports (user_id, sequence);

create table place_import_changes (
  import_id uuid not null references place_imports on delete cascade,
  place_id uuid not null references places on delete cascade,
  before jsonb not null,
  after jsonb not null,
  primary key (import_id, place_id)
);
create index on place_import_changes (place_id);

-- import_id has neither key nor index: every bulk import would pay for them, and only undo reads it.
alter table places add import_trust jsonb, add import_id uuid;
alter table place_references add import_id uuid;
alter table place_contents add import_trust jsonb not null default '{}';
`;
