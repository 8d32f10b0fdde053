import {
  CachesDirectoryPath,
  MainBundlePath,
  copyFileAssets,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {NativeModules, Platform} from 'react-native';
import {createOcr} from 'engine/ocr';
import {createScanSession} from 'engine/scan/scanSession';
import {failure} from '../failure';
import {readBundled, removeIfPresent} from '../phoneFiles';

// Most phones have two fast cores, and the camera and the screen need the others.
const THREADS = 2;

const COPIES = `${CachesDirectoryPath}/models`;

/** The runtime loads by path, which a file inside an Android package does not have. */
const copyOut = async (file, version) => {
  const folder = `${COPIES}/${version}`;
  const path = `${folder}/${file}`;
  if (!(await exists(folder))) {
    await removeIfPresent(COPIES);
    await mkdir(folder);
  }
  if (!(await exists(path))) {
    await copyFileAssets(`models/${file}`, `${path}.part`);
    await moveFile(`${path}.part`, path);
  }
  return path;
};

// The package throws on import if its native part did not start, and Metro turns a throwing
// import into a crash that no catch sees. So that part is started first.
const loadRuntime = () => {
  if (!global.OrtApi && !NativeModules.Onnxruntime.install()) {
    throw failure('failed');
  }
  return require('onnxruntime-react-native');
};

const openOcr = async () => {
  const manifest = JSON.parse(
    await readBundled('models/manifest.json').catch(() => {
      throw failure('noModels');
    }),
  );
  return createOcr({
    ort: loadRuntime(),
    manifest,
    threads: THREADS,
    loadModel: file =>
      Platform.OS === 'android'
        ? copyOut(file, manifest.version)
        : `${MainBundlePath}/models/${file}`,
  });
};

export const createRecognizer = () => createScanSession(openOcr);
