import type { StorageScope } from '../models/storage.model';

export function scopeOf(accountId: string | null | undefined): StorageScope {
  return accountId ? `account-${accountId}` : 'visitor';
}
