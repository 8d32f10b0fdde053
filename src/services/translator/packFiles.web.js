import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';

const TIMEOUT_MS = 30000;

const sha256 = async bytes =>
  Array.from(
    new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
    byte => byte.toString(16).padStart(2, '0'),
  ).join('');

/** A browser downloads packs from the app's own origin and keeps them in IndexedDB. */
export const createPackFiles = (address = 'packs') => {
  const storage = createAsyncStorage('language-packs');
  const checksumKey = ({lang}) => `${lang}.sha256`;
  return {
    removable: true,
    has: async pack =>
      (await storage.getItem(checksumKey(pack))) === pack.sha256,
    read: ({lang}) => storage.getItem(lang),
    remove: pack => storage.removeMany([pack.lang, checksumKey(pack)]),
    download: async pack => {
      const {data} = await axios.get(`${address}/${pack.file}`, {
        responseType: 'arraybuffer',
        timeout: TIMEOUT_MS,
      });
      if ((await sha256(data)) !== pack.sha256) {
        throw new Error(`${pack.file} arrived damaged.`);
      }
      // One transaction: the pack and its mark are stored together or not at all.
      await storage.setMany({
        [pack.lang]: new TextDecoder().decode(data),
        [checksumKey(pack)]: pack.sha256,
      });
    },
  };
};
