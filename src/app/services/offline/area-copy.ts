import { inject, Injector } from '@angular/core';
import type { Stored, StoredCopy } from '../../models/storage.model';
import type { AreaSearchService } from './area-search.service';

/** A `copy` for `read` that the downloaded areas provide. Call it where `inject` works. */
export function areaCopy<Request, Found, Value>(
  find: (areas: AreaSearchService, request: Request) => Promise<Stored<Found> | undefined>,
  shape: (found: Found, request: Request) => Value,
): StoredCopy<Request, Value> {
  const injector = inject(Injector);
  return {
    standby: true,
    async load(request) {
      // Whoever has downloaded an area has this code; a first visit that goes offline may not.
      const code = await import('./area-search.service').catch(() => undefined);
      const found = code && (await find(injector.get(code.AreaSearchService), request));
      return found && { value: shape(found.value, request), storedAt: found.storedAt };
    },
  };
}
