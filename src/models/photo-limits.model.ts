export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const PHOTO_QUALITY = 0.8;

/** The long edge of each stored size, in pixels. Smaller photos are never enlarged. */
export const PHOTO_EDGES = { thumb: 320, medium: 960, full: 2048 } as const;
export type PhotoSize = keyof typeof PHOTO_EDGES;
export const PHOTO_SIZES = ['thumb', 'medium', 'full'] as const satisfies readonly PhotoSize[];

/** A small file can unpack to gigabytes, so the pixels are bounded as well as the bytes. */
export const MAX_PHOTO_PIXELS = 52_000_000;
