import type { Instant } from './columns';

export interface RequestTables {
  idempotencyKeys: {
    userId: string;
    key: Buffer;
    fingerprint: Buffer;
    status: number;
    body: string | null;
    createdAt: Instant;
  };
  rateCounters: { key: string; expiresAt: Instant; count: number };
}
