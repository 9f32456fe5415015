import type { Route } from './define-route';
import { meRoutes } from './me.routes';
import { placeDetailRoutes } from './place-detail.routes';
import { serverInfoRoutes } from './server-info.routes';

export const routes: readonly Route[] = [
  // One line a file, in alphabetical order.
  ...meRoutes,
  ...placeDetailRoutes,
  ...serverInfoRoutes,
];
