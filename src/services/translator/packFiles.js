import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  hash,
  mkdir,
  moveFile,
  readFile,
} from '@dr.pogodin/react-native-fs';
import app from '../../../app.json';
import {readBundled, removeIfPresent} from '../phoneFiles';

const bundledPacks = {
  removable: false,
  has: async () => true,
  read: ({file}) => readBundled(`packs/${file}`),
  remove: async () => {},
};

// A folder per language, so that a new version of a pack replaces the old one.
const folderOf = ({lang}) => `${DocumentDirectoryPath}/packs/${lang}`;
const pathOf = pack => `${folderOf(pack)}/${pack.file}`;
const remove = pack => removeIfPresent(folderOf(pack));

const downloadedPacks = address => ({
  removable: true,
  has: pack => exists(pathOf(pack)),
  read: pack => readFile(pathOf(pack), 'utf8'),
  remove,
  download: async pack => {
    const partial = `${pathOf(pack)}.part`;
    await remove(pack);
    await mkdir(folderOf(pack), {NSURLIsExcludedFromBackupKey: true});
    try {
      const {statusCode} = await downloadFile({
        fromUrl: `${address.replace(/\/$/, '')}/${pack.file}`,
        toFile: partial,
        cacheable: false,
      }).promise;
      if (statusCode !== 200) {
        throw new Error(`The server answered ${statusCode} for ${pack.file}.`);
      }
      if ((await hash(partial, 'sha256')) !== pack.sha256) {
        throw new Error(`${pack.file} arrived damaged.`);
      }
      await moveFile(partial, pathOf(pack));
    } catch (error) {
      await remove(pack);
      throw error;
    }
  },
});

/** A phone's packs ship inside the app, unless the build names an address for them. */
export const createPackFiles = (address = app.packsUrl) =>
  address ? downloadedPacks(address) : bundledPacks;
