import {
  afterNextRender,
  inject,
  Injector,
  provideEnvironmentInitializer,
  type EnvironmentProviders,
} from '@angular/core';

/** Starts the queue and the other background work, outside the first bundle. */
export function provideSession(): EnvironmentProviders {
  return provideEnvironmentInitializer(() => {
    const injector = inject(Injector);
    afterNextRender(() => {
      void import('./background.service').then(({ BackgroundService }) =>
        injector.get(BackgroundService),
      );
    });
  });
}
