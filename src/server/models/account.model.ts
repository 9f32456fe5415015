import type { User } from '../../models/user.model';

/** A user as the guards know them. */
export interface Account extends User {
  readonly suspended: boolean;
}
