/** How many pages one `GET /api/offline/places` returns. */
export const PAGES_PER_REQUEST = 100;

export const MAX_AREA_PLACES = 5000;

export const VIEWED_PAGES_KEPT = 100;

export interface AreaEstimate {
  /** Counted up to one more than the limit. */
  readonly places: number;
  readonly photos: number;
  /** Roughly what the text and the thumbnails will take on the device. */
  readonly bytes: number;
}
