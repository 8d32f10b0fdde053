export const THUMBNAIL_LONG_SIDE = 720;

/** Relative, because iOS moves an app's folders on each update. */
export const thumbnailPath = scanId => `${scanId}.jpg`;
