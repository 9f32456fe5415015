export default /* sql */ `
-- GeoNames' answers, by squares of a thousandth of a degree. Empty text is an answer too.
create table localities (
  cell text primary key,
  commune text not null,
  region text not null,
  country_code text not null,
  fetched_at timestamptz not null
);

-- Places whose commune and region were looked up, found or not.
create table geocoded_places (
  place_id uuid primary key references places on delete cascade
);
`;
