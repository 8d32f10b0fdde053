import {
  DocumentDirectoryPath,
  exists,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {PHOTO_LONG_SIDE} from 'engine/scan/limits';
import {removeIfPresent} from '../phoneFiles';
import {failure} from '../failure';
import {inspectFile} from './inspectFile';
import {assertPhotoSize, THUMBNAIL_LONG_SIDE, thumbnailPath} from './limits';
import {rgbaBuffer} from './pixels';

const PICTURE_QUALITY = 90;
const THUMBNAIL_QUALITY = 75;

// Android's backup rules name this folder.
const THUMBNAILS = `${DocumentDirectoryPath}/thumbnails`;
const thumbnailFile = path => `${THUMBNAILS}/${path}`;

// Loaded on first use, so that a background check does not start the image library.
const withPicture = (...args) => require('./withPicture').withPicture(...args);

/** The picker hands over a copy in the app's temporary folder. */
const pick = async () => {
  const {assets, errorCode} = await launchImageLibrary({mediaType: 'photo'});
  if (errorCode) {
    throw failure('notImage');
  }
  return assets?.[0].uri ?? null;
};

const open = async uri => {
  // This reads only the header, so an oversized photo is refused before it takes memory.
  const {width, height} = await Image.getSize(uri).catch(() => ({}));
  if (!(width > 0 && height > 0)) {
    throw failure('notImage');
  }
  assertPhotoSize(width, height);
  const {whole, orientation} = await inspectFile(uri);
  if (!whole) {
    throw failure('cutOff');
  }
  const options = {longSide: PHOTO_LONG_SIDE, orientation};
  return withPicture(uri, options, async picture => {
    const raw = await picture.toRawPixelDataAsync();
    const data = new Uint8Array(rgbaBuffer(raw));
    const path = await picture.saveToTemporaryFileAsync('jpg', PICTURE_QUALITY);
    return {
      frame: {width: raw.width, height: raw.height, data},
      uri: `file://${path}`,
    };
  });
};

const saveThumbnail = async (uri, id) => {
  const path = thumbnailPath(id);
  await mkdir(THUMBNAILS, {NSURLIsExcludedFromBackupKey: true});
  await withPicture(uri, {longSide: THUMBNAIL_LONG_SIDE}, picture =>
    picture.saveToFileAsync(thumbnailFile(path), 'jpg', THUMBNAIL_QUALITY),
  );
  return path;
};

export const createPhotos = () => ({
  pick,
  open,
  discard: removeIfPresent,
  saveThumbnail,
  // A restored backup has the scans without their thumbnails.
  thumbnailUri: async path =>
    (await exists(thumbnailFile(path)))
      ? `file://${thumbnailFile(path)}`
      : null,
  removeThumbnail: path => removeIfPresent(thumbnailFile(path)),
  removeAllThumbnails: () => removeIfPresent(THUMBNAILS),
});
