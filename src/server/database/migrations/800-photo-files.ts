export default /* sql */ `
-- The sweep and the backup go from a file to its photo.
create index photos_storage_path on photos (storage_path);
`;
