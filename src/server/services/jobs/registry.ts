import { deleteIdentitiesJob } from '../account-deletion.service';
import { fillLocalitiesJob } from '../geocoding/geocoding.service';
import { digestJob } from '../moderation/digest.service';
import { releaseJob } from '../moderation/release.job';
import { refreshFeedJob, refreshFeedsJob } from '../event-feeds/event-feeds.service';
import { sweepPhotosJob } from '../operations/sweep-photos.job';
import { removePhotoFilesJob } from '../photo.service';
import { fillAreaJob } from '../wikimedia/area-fill.service';
import { commonsPhotosJob } from '../wikimedia/commons-photos.service';
import { reassignPlacesJob } from '../territories.service';
import { catchUpReferencesJob, refreshReferencesJob } from '../recognition/references.service';
import { forgetRequestsJob } from './forget-requests.job';
import { placeImportJobs } from '../imports/place-import.jobs';
import type { Job } from './job';

/** Every job that a server works on. */
export const jobs: readonly Job<unknown>[] = [
  catchUpReferencesJob,
  deleteIdentitiesJob,
  digestJob,
  fillLocalitiesJob,
  forgetRequestsJob,
  releaseJob,
  commonsPhotosJob,
  fillAreaJob,
  ...placeImportJobs,
  refreshFeedJob,
  refreshFeedsJob,
  reassignPlacesJob,
  refreshReferencesJob,
  removePhotoFilesJob,
  sweepPhotosJob,
];
