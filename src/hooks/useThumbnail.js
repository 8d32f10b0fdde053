import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** A saved thumbnail's uri, or null while it loads or when it is gone. */
export const useThumbnail = path => {
  const {photos} = useServices();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    if (path) {
      photos.thumbnailUri(path).then(setUri, () => setUri(null));
    }
  }, [photos, path]);
  return uri;
};
