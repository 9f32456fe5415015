export default /* sql */ `
-- Ledger rows that hiding a place for abuse took away, kept so that restoring it gives them back.
create table withheld_points (
  user_id text not null references users on delete cascade,
  reason text not null,
  place_id uuid not null references places on delete cascade,
  points integer not null,
  at timestamptz not null,
  primary key (place_id, user_id, reason)
);
create index on withheld_points (user_id);

insert into withheld_points (user_id, reason, place_id, points, at)
select places.discoverer_id, worth.reason, places.id, worth.points, hiding.at
from places
cross join lateral (
  select details, at from moderation_log
  where (subject_type, subject_id, action) = ('place', places.id::text, 'hide')
  order by sequence desc limit 1
) hiding
join (values ('new_place', 30), ('place_identified', 20), ('discovery', 10), ('check', 5))
  as worth (reason, points) on jsonb_exists(hiding.details -> 'revokedPoints', worth.reason)
where places.status = 'hidden' and places.discoverer_id is not null;

-- Of the stored image, so that a picture sent twice is known for the same. Null on older photos.
alter table photos add column digest text;
create index on photos (digest) where digest is not null;
`;
