/** @jest-environment ./scripts/jest/engineEnvironment.js */
import fs from 'node:fs';
import {
  CachesDirectoryPath,
  MainBundlePath,
  copyFileAssets,
} from '@dr.pogodin/react-native-fs';
import {NativeModules, Platform} from 'react-native';
import sharp from 'sharp';
import {declarationsOf} from 'testing/libraryShape';
import {createRecognizer} from '..';
import prepareModels from '../../../../scripts/jest/prepareModels';

jest.mock('@dr.pogodin/react-native-fs', () => require('testing/phoneFiles'));
// Both packages export the same onnxruntime-common, so the real models run.
jest.mock('onnxruntime-react-native', () => require('onnxruntime-node'));

const bundleModels = () =>
  fs.symlinkSync(fs.realpathSync('models'), `${MainBundlePath}/models`);

const readReceipt = async recognizer => {
  const {data, info} = await sharp('generated/scenes/receipt.jpg')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const frame = {...info, data: new Uint8Array(data)};
  const {items} = await recognizer.readPhoto(frame, {currency: 'CHF'});
  return items.map(({amount}) => amount);
};

beforeAll(prepareModels);
beforeEach(() => {
  Platform.OS = 'android';
  NativeModules.Onnxruntime = {install: jest.fn(() => true)};
  copyFileAssets.mockClear();
});

test('the runtime starts as the adapter expects', () => {
  const source = file =>
    fs.readFileSync(
      `node_modules/onnxruntime-react-native/lib/${file}`,
      'utf8',
    );
  expect(source('index.ts')).toContain("export * from 'onnxruntime-common'");
  expect(source('binding.ts')).toMatch(
    /NativeModules\.Onnxruntime;[^]*globalThis\.OrtApi === 'undefined'\) {\s*Module\.install\(\)/,
  );
  declarationsOf('onnxruntime-common/lib/index.ts').expectExports({
    InferenceSession: null,
    Tensor: null,
  });
});

test('iOS reads a receipt with the models in its bundle', async () => {
  Platform.OS = 'ios';
  bundleModels();
  expect(await readReceipt(createRecognizer())).toContain(50.8);
  expect(copyFileAssets).not.toHaveBeenCalled();
});

test('Android copies the models once, and drops those of an earlier version', async () => {
  bundleModels();
  fs.mkdirSync(`${CachesDirectoryPath}/models/earlier`, {recursive: true});
  expect(await readReceipt(createRecognizer())).toContain(50.8);
  expect(fs.readdirSync(`${CachesDirectoryPath}/models`)).not.toContain(
    'earlier',
  );

  copyFileAssets.mockClear();
  await createRecognizer().prepare();
  expect(copyFileAssets).not.toHaveBeenCalled();
});

test('a copy that ran out of space is made again', async () => {
  bundleModels();
  copyFileAssets.mockImplementationOnce(async (file, to) => {
    fs.writeFileSync(to, 'half a model');
    throw new Error('No space left');
  });
  const recognizer = createRecognizer();
  await expect(recognizer.prepare()).rejects.toMatchObject({code: 'failed'});
  await expect(recognizer.prepare()).resolves.toBeUndefined();
});

test('says when the app has no models', async () => {
  await expect(createRecognizer().prepare()).rejects.toMatchObject({
    code: 'noModels',
  });
});

test('says when the native runtime does not start', async () => {
  bundleModels();
  NativeModules.Onnxruntime.install.mockReturnValue(false);
  await expect(createRecognizer().prepare()).rejects.toMatchObject({
    code: 'failed',
  });
});
