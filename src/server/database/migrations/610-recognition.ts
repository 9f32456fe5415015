export default /* sql */ `
-- What recognition keeps of a public photo. The features are null for one that was set aside.
create table photo_references (
  photo_id uuid primary key references photos on delete cascade,
  version smallint not null,
  sketch bytea, -- the most telling features, compared for every candidate
  detail bytea -- the others, read only for the shortlist
);
-- They do not compress, so trying would only waste time.
alter table photo_references alter sketch set storage external, alter detail set storage external;
`;
