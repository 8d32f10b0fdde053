import sharp from 'sharp';
import {
  MAX_PHOTO_MEGAPIXELS,
  PHOTO_LONG_SIDE,
} from '../../src/engine/scan/limits.js';

// Each photo is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

const refuse = message => cause => {
  throw new Error(
    /missing/.test(cause.message) ? 'There is no such file.' : message,
    {cause},
  );
};

/** Turns a photo's path or bytes into a Frame. Its errors are written for the user. */
export const decodePhoto = async photo => {
  const open = () => sharp(photo, {limitInputPixels: false});
  const header = await Promise.resolve()
    .then(() => open().metadata())
    .catch(refuse('This file is not a photo in a format that can be read.'));
  if (header.width * header.height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Error(`This photo is over ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  const {data, info} = await open()
    .autoOrient()
    .resize(PHOTO_LONG_SIDE, PHOTO_LONG_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(refuse('This photo is cut off or damaged.'));
  return {
    width: info.width,
    height: info.height,
    data: new Uint8Array(data.buffer, data.byteOffset, data.length),
  };
};
