export interface IdentityTables {
  appleRevocations: { refreshToken: string };
  identityDeletions: { username: string };
}
