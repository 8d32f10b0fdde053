import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {PHOTO_LONG_SIDE} from 'engine/scan/limits';
import {failure} from '../failure';
import {assertPhotoSize, THUMBNAIL_LONG_SIDE, thumbnailPath} from './limits';

const pick = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      onchange: () => resolve(URL.createObjectURL(input.files[0])),
      oncancel: () => resolve(null),
    });
    input.click();
  });

// Loading reads only the header, so an oversized photo is refused before it takes memory.
const loadHeader = src =>
  new Promise((resolve, reject) => {
    const image = Object.assign(new Image(), {
      onload: () => resolve(image),
      onerror: () => reject(failure('notImage')),
      src,
    });
  });

const decode = async uri => {
  const {naturalWidth, naturalHeight} = await loadHeader(uri);
  assertPhotoSize(naturalWidth, naturalHeight);
  const blob = await (await fetch(uri)).blob();
  return createImageBitmap(blob).catch(() => {
    throw failure(blob.type === 'image/svg+xml' ? 'notImage' : 'cutOff');
  });
};

/** Upright, on white, and with none of the file's metadata. */
const draw = async (uri, longSide) => {
  const bitmap = await decode(uri);
  const scale = Math.min(1, longSide / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map(side =>
    Math.ceil(side * scale),
  );
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas;
};

const open = async uri => {
  const canvas = await draw(uri, PHOTO_LONG_SIDE);
  const {width, height} = canvas;
  const {data} = canvas.getContext('2d').getImageData(0, 0, width, height);
  const picture = await new Promise(resolve =>
    canvas.toBlob(resolve, 'image/jpeg'),
  );
  return {
    frame: {width, height, data: new Uint8Array(data.buffer)},
    uri: URL.createObjectURL(picture),
  };
};

export const createPhotos = name => {
  const thumbnails = createAsyncStorage(`${name}-thumbnails`);
  return {
    pick,
    open,
    discard: async uri => URL.revokeObjectURL(uri),
    saveThumbnail: async (uri, id) => {
      const canvas = await draw(uri, THUMBNAIL_LONG_SIDE);
      await thumbnails.setItem(
        thumbnailPath(id),
        canvas.toDataURL('image/jpeg', 0.75),
      );
      return thumbnailPath(id);
    },
    thumbnailUri: path => thumbnails.getItem(path),
    removeThumbnail: path => thumbnails.removeItem(path),
    removeAllThumbnails: () => thumbnails.clear(),
  };
};
