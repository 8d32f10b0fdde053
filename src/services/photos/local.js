import {failure} from '../failure';
import {thumbnailPath} from './limits';

const SIDE = 8;

/** Blank photos. `failWith` is the error code of the next ones; the sets show what is kept. */
export const createLocalPhotos = () => {
  let made = 0;
  const temporary = () => {
    const uri = `photo:${++made}`;
    photos.temporary.add(uri);
    return uri;
  };
  const photos = {
    failWith: null,
    temporary: new Set(),
    thumbnails: new Set(),
    pick: async () => temporary(),
    open: async () => {
      if (photos.failWith) {
        throw failure(photos.failWith);
      }
      const frame = {
        width: SIDE,
        height: SIDE,
        data: new Uint8Array(SIDE * SIDE * 4),
      };
      return {frame, uri: temporary()};
    },
    discard: async uri => {
      photos.temporary.delete(uri);
    },
    saveThumbnail: async (uri, id) => {
      photos.thumbnails.add(thumbnailPath(id));
      return thumbnailPath(id);
    },
    thumbnailUri: async path => `thumbnail:${path}`,
    removeThumbnail: async path => {
      photos.thumbnails.delete(path);
    },
    removeAllThumbnails: async () => photos.thumbnails.clear(),
  };
  return photos;
};
