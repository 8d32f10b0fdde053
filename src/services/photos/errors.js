import {MAX_PHOTO_MEGAPIXELS} from 'engine/scan/limits';

/** `code` is 'notImage', 'cutOff' or 'tooLarge'. */
export const photoError = code => Object.assign(new Error(code), {code});

export const assertPhotoSize = (width, height) => {
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw photoError('tooLarge');
  }
};
