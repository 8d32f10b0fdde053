import {
  MainBundlePath,
  exists,
  readFile,
  readFileAssets,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/** Reads a text that scripts/copyPhoneAssets.mjs put into the app. */
export const readBundled = path =>
  Platform.OS === 'android'
    ? readFileAssets(path, 'utf8')
    : readFile(`${MainBundlePath}/${path}`, 'utf8');

/** Deletes a file, or a folder with all that it holds. */
export const removeIfPresent = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};
