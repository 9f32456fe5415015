import { sweepPhotosJob } from '../operations/sweep-photos.job';
import { removePhotoFilesJob } from '../photo.service';
import { forgetRequestsJob } from './forget-requests.job';
import type { Job } from './job';

/** Every job that a server works on. */
export const jobs: readonly Job<unknown>[] = [
  forgetRequestsJob,
  removePhotoFilesJob,
  sweepPhotosJob,
];
