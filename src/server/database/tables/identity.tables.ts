export interface IdentityTables {
  identityDeletions: { username: string };
}
