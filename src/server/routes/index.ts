import { adminRoutes } from './admin.routes';
import { areaFillRoutes } from './area-fill.routes';
import { campaignRoutes } from './campaigns.routes';
import { certifiedRoutes } from './certified.routes';
import { collectionRoutes } from './collection.routes';
import { commentRoutes } from './comment.routes';
import { contributionRoutes } from './contribution.routes';
import { appLinksRoutes } from './app-links.routes';
import type { Route } from './define-route';
import { discoveryRoutes } from './discovery.routes';
import { eventFeedRoutes } from './event-feeds.routes';
import { exploreRoutes } from './explore.routes';
import { placeImportRoutes } from './place-import.routes';
import { identificationRoutes } from './identification.routes';
import { meRoutes } from './me.routes';
import { offlineRoutes } from './offline.routes';
import { photoRoutes } from './photo.routes';
import { placeDetailRoutes } from './place-detail.routes';
import { profileRoutes } from './profile.routes';
import { programmeRoutes } from './programme.routes';
import { reviewRoutes } from './review.routes';
import { safetyRoutes } from './safety.routes';
import { samplePhotoRoutes } from './sample-photo.routes';
import { serverInfoRoutes } from './server-info.routes';
import { sharedPageRoutes } from './shared-page.routes';
import { territoryRoutes } from './territories.routes';

export const routes: readonly Route[] = [
  // One line a file, in alphabetical order.
  ...appLinksRoutes,
  ...adminRoutes,
  ...areaFillRoutes,
  ...campaignRoutes,
  ...certifiedRoutes,
  ...collectionRoutes,
  ...commentRoutes,
  ...contributionRoutes,
  ...discoveryRoutes,
  ...eventFeedRoutes,
  ...exploreRoutes,
  ...placeImportRoutes,
  ...identificationRoutes,
  ...meRoutes,
  ...offlineRoutes,
  ...photoRoutes,
  ...placeDetailRoutes,
  ...profileRoutes,
  ...programmeRoutes,
  ...reviewRoutes,
  ...safetyRoutes,
  ...samplePhotoRoutes,
  ...serverInfoRoutes,
  ...sharedPageRoutes,
  ...territoryRoutes,
];
