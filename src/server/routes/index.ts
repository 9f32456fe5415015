import { areaFillRoutes } from './area-fill.routes';
import { campaignRoutes } from './campaigns.routes';
import { collectionRoutes } from './collection.routes';
import { commentRoutes } from './comment.routes';
import { contributionRoutes } from './contribution.routes';
import type { Route } from './define-route';
import { discoveryRoutes } from './discovery.routes';
import { eventFeedRoutes } from './event-feeds.routes';
import { exploreRoutes } from './explore.routes';
import { identificationRoutes } from './identification.routes';
import { meRoutes } from './me.routes';
import { photoRoutes } from './photo.routes';
import { placeDetailRoutes } from './place-detail.routes';
import { reviewRoutes } from './review.routes';
import { safetyRoutes } from './safety.routes';
import { serverInfoRoutes } from './server-info.routes';
import { sharedPageRoutes } from './shared-page.routes';

export const routes: readonly Route[] = [
  // One line a file, in alphabetical order.
  ...areaFillRoutes,
  ...campaignRoutes,
  ...collectionRoutes,
  ...commentRoutes,
  ...contributionRoutes,
  ...discoveryRoutes,
  ...eventFeedRoutes,
  ...exploreRoutes,
  ...identificationRoutes,
  ...meRoutes,
  ...photoRoutes,
  ...placeDetailRoutes,
  ...reviewRoutes,
  ...safetyRoutes,
  ...serverInfoRoutes,
  ...sharedPageRoutes,
];
