import { signal, type Signal } from '@angular/core';

export interface Attempt {
  readonly busy: Signal<boolean>;
  /** What the last run threw, until the next one starts. */
  readonly error: Signal<unknown>;
  /** Ignored while another run is under way. */
  run(work: () => Promise<unknown>): Promise<void>;
}

/** The state of a button that calls the server. */
export function attempt(): Attempt {
  const busy = signal(false);
  const error = signal<unknown>(undefined);
  return {
    busy,
    error,
    async run(work) {
      if (busy()) return;
      busy.set(true);
      error.set(undefined);
      await work().catch(error.set);
      busy.set(false);
    },
  };
}
