export default /* sql */ `
-- Sign in with Apple tokens of deleted accounts. A row stays until Apple has confirmed the revocation.
create table apple_revocations (
  refresh_token text primary key
);
`;
