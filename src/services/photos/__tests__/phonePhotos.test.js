import fs from 'node:fs';
import {CachesDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {Image, Platform} from 'react-native';
import * as picker from 'react-native-image-picker';
import sharp from 'sharp';
import {PHOTO_LONG_SIDE} from 'engine/scan/limits';
import {declarationsOf} from 'testing/libraryShape';
import {Images, liveImages} from 'testing/phoneImages';
import {createPhotos} from '..';
import {THUMBNAIL_LONG_SIDE} from '../limits';
import {rgbaBuffer} from '../pixels';

jest.mock('@dr.pogodin/react-native-fs', () => require('testing/phoneFiles'));
jest.mock('react-native-nitro-image', () => require('testing/phoneImages'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const photos = createPhotos();
const pathOf = uri => uri.replace('file://', '');

const drawn = (shapes, width = 90, height = 60) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );
const corners = () =>
  drawn(
    '<rect width="90" height="60" fill="#fff"/><rect width="30" height="20" fill="#f00"/><rect x="60" width="30" height="20" fill="#00f"/>',
  );

const stored = async content => {
  const path = `${CachesDirectoryPath}/picked`;
  fs.writeFileSync(path, await (content.toBuffer?.() ?? content));
  return `file://${path}`;
};

const meanDifference = (a, b) =>
  a.reduce((sum, value, i) => sum + Math.abs(value - b[i]), 0) / a.length;

beforeEach(() => {
  Image.getSize = jest.fn(async uri => sharp(pathOf(uri)).metadata());
  sharp.cache(false);
});
afterEach(() => expect(liveImages.size).toBe(0));

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test.each([
    ...[1, 2, 3, 4, 5, 6, 7, 8].map(orientation => ['jpeg', orientation]),
    ['png', 6],
    ['webp', 8],
  ])('opens a %s of orientation %i upright', async (format, orientation) => {
    const file = await stored(
      corners().withMetadata({orientation}).toFormat(format),
    );
    const {frame, uri} = await photos.open(file);
    const {data, info} = await sharp(pathOf(file), {autoOrient: true})
      .ensureAlpha()
      .raw()
      .toBuffer({resolveWithObject: true});
    const size = {width: info.width, height: info.height};
    expect(frame).toMatchObject(size);
    expect(meanDifference(frame.data, data)).toBeLessThan(1);
    expect(await sharp(pathOf(uri)).metadata()).toMatchObject(size);
  });

  test('puts transparency on white', async () => {
    const {frame} = await photos.open(await stored(drawn('').png()));
    expect(new Set(frame.data)).toEqual(new Set([255]));
  });

  test('shrinks a large photo without losing thin strokes', async () => {
    const stripes = Array.from({length: 1600}, (_, i) => `M${4 * i},0h1v40h-1`);
    const file = await stored(
      drawn(`<path d="${stripes.join('')}"/>`, 6400, 40)
        .flatten({background: 'white'})
        .png(),
    );
    const {frame} = await photos.open(file);
    expect(frame).toMatchObject({width: PHOTO_LONG_SIDE, height: 10});
    expect(frame.data[4 * 800]).toBeGreaterThan(150);
    expect(frame.data[4 * 800]).toBeLessThan(230);
  });

  test('keeps a small thumbnail out of backups until it is removed', async () => {
    const {uri} = await photos.open(await stored(drawn('', 1000, 500).png()));
    const path = await photos.saveThumbnail(uri, 'scan');
    expect(path).toBe('scan.jpg');
    const saved = await sharp(
      pathOf(await photos.thumbnailUri(path)),
    ).metadata();
    expect(saved.width).toBe(THUMBNAIL_LONG_SIDE);
    expect(mkdir).toHaveBeenLastCalledWith(expect.any(String), {
      NSURLIsExcludedFromBackupKey: true,
    });

    await photos.removeThumbnail(path);
    await photos.removeThumbnail(path);
    expect(await photos.thumbnailUri(path)).toBeNull();
    await photos.saveThumbnail(uri, 'scan');
    await photos.removeAllThumbnails();
    expect(await photos.thumbnailUri(path)).toBeNull();
  });
});

describe('a bad file', () => {
  const noise = {type: 'gaussian', mean: 128, sigma: 60};
  const noisy = format =>
    sharp({create: {width: 500, height: 400, channels: 3, noise}})
      .toFormat(format, {quality: 100})
      .toBuffer();
  const refusal = async content =>
    photos.open(await stored(content)).catch(error => error.code);

  test.each(['jpeg', 'png', 'webp'])('is a cut-off %s', async format => {
    const whole = await noisy(format);
    Image.getSize.mockResolvedValue({width: 500, height: 400});
    expect(await refusal(whole.subarray(0, whole.length * 0.8))).toBe('cutOff');
  });

  test('is a cut-off JPEG whose embedded thumbnail is whole', async () => {
    const whole = await noisy('jpeg');
    const thumbnail = Buffer.from([0xff, 0xe2, 0, 4, 0xff, 0xd9]);
    const parts = [whole.subarray(0, 2), thumbnail, whole.subarray(2, 9000)];
    expect(await refusal(Buffer.concat(parts))).toBe('cutOff');
  });

  test('is not a motion photo, whose video follows the picture', async () => {
    const motion = Buffer.concat([await noisy('jpeg'), Buffer.alloc(200000)]);
    expect((await photos.open(await stored(motion))).frame.width).toBe(500);
  });

  test('is no image', async () => {
    expect(await refusal('a shopping list')).toBe('notImage');
    // What iOS answers for such a file.
    Image.getSize.mockResolvedValue({width: 0, height: 0});
    expect(await refusal('a shopping list')).toBe('notImage');
  });

  test('is too large, and is refused before it is decoded', async () => {
    Image.getSize.mockResolvedValue({width: 12000, height: 9000});
    expect(await refusal('only a header')).toBe('tooLarge');
  });
});

test('discards a temporary file, also twice', async () => {
  const uri = await stored('pixels');
  await photos.discard(uri);
  await photos.discard(uri);
  expect(fs.existsSync(pathOf(uri))).toBe(false);
});

test.each([
  [{assets: [{uri: 'file:///copy.jpg'}]}, 'file:///copy.jpg'],
  [{didCancel: true}, null],
  [{errorCode: 'others'}, 'notImage'],
])('takes the answer %j from the picker', async (answer, outcome) => {
  const {expectExports, expectShape} = declarationsOf(
    'react-native-image-picker/src/index.ts',
  );
  picker.launchImageLibrary.mockResolvedValue(answer);
  expect(await photos.pick().catch(error => error.code)).toBe(outcome);
  expectExports({launchImageLibrary: picker.launchImageLibrary});
  expectShape(answer, 'ImagePickerResponse');
  expectShape(
    picker.launchImageLibrary.mock.lastCall[0],
    'ImageLibraryOptions',
  );
});

test.each([
  ['BGRA', [3, 2, 1, 255]],
  ['ARGB', [255, 1, 2, 3]],
  ['ABGR', [255, 3, 2, 1]],
  ['RGBX', [1, 2, 3, 0]],
])('reorders %s pixels', (pixelFormat, bytes) => {
  const {buffer} = Uint8Array.from(bytes);
  expect([...new Uint8Array(rgbaBuffer({buffer, pixelFormat}))]).toEqual([
    1, 2, 3, 255,
  ]);
});

test('the image double has the shape of react-native-nitro-image', async () => {
  const {expectExports, expectShape} = declarationsOf(
    'react-native-nitro-image/src/index.ts',
  );
  const image = await Images.createBlankImageAsync(1, 1, true, {
    r: 1,
    g: 1,
    b: 1,
  });
  const {dispose, ...own} = image;
  expectExports({Images});
  expectShape(Images, 'ImageFactory');
  expectShape(own, 'Image');
  expectShape(await image.toRawPixelDataAsync(), 'RawPixelData');
  dispose();
});
