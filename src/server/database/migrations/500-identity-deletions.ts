export default /* sql */ `
-- Cognito users whose account is gone. A row stays until Cognito has confirmed the deletion.
create table identity_deletions (
  username text primary key
);
`;
