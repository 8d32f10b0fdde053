/** Adapters shrink a photo to this many pixels on its longer side before the engine sees it. */
export const PHOTO_LONG_SIDE = 1600;

/** Larger photos are refused before they are decoded. */
export const MAX_PHOTO_MEGAPIXELS = 100;
