// react-native-fs on a temporary folder, which each test finds empty. As on a phone, a write
// needs its folder and a missing file rejects.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.join(os.tmpdir(), `price-scanner-phone-${process.pid}`);
const ENCODINGS = {ascii: 'latin1', utf8: 'utf8', base64: 'base64'};
const local = file => file.replace(/^file:\/\//, '');

/** What the build put into the app: iOS' bundle, and Android's assets. */
export const MainBundlePath = `${ROOT}/app`;
export const DocumentDirectoryPath = `${ROOT}/documents`;
export const CachesDirectoryPath = `${ROOT}/caches`;

beforeEach(() =>
  [MainBundlePath, DocumentDirectoryPath, CachesDirectoryPath].forEach(folder =>
    fs.mkdirSync(folder, {recursive: true}),
  ),
);
afterEach(() => fs.rmSync(ROOT, {recursive: true, force: true}));

export const exists = async file => fs.existsSync(local(file));
export const stat = async file => ({size: fs.statSync(local(file)).size});
export const unlink = async file => fs.rmSync(local(file), {recursive: true});
export const moveFile = async (from, to) => fs.renameSync(from, to);
export const writeFile = async (file, text) => fs.writeFileSync(file, text);

export const mkdir = jest.fn(async folder => {
  fs.mkdirSync(folder, {recursive: true});
});

export const readFile = async (file, encoding = 'utf8') =>
  fs.readFileSync(local(file), ENCODINGS[encoding]);

export const read = async (file, length, position, encoding) => {
  const bytes = fs.readFileSync(local(file));
  if (position >= bytes.length || length <= 0) {
    throw new Error('The read is outside the file.');
  }
  return bytes.toString(ENCODINGS[encoding], position, position + length);
};

export const readFileAssets = (file, encoding) =>
  readFile(`${MainBundlePath}/${file}`, encoding);

export const copyFileAssets = jest.fn(async (file, to) =>
  fs.copyFileSync(`${MainBundlePath}/${file}`, to),
);

export const pathForGroup = async group => {
  await mkdir(`${ROOT}/${group}`);
  return `${ROOT}/${group}`;
};
