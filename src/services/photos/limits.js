import {MAX_PHOTO_MEGAPIXELS} from 'engine/scan/limits';
import {failure} from '../failure';

export const THUMBNAIL_LONG_SIDE = 720;

/** Relative, because iOS moves an app's folders on each update. */
export const thumbnailPath = scanId => `${scanId}.jpg`;

export const assertPhotoSize = (width, height) => {
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw failure('tooLarge');
  }
};
