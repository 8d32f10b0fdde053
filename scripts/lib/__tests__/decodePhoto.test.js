import sharp from 'sharp';
import {PHOTO_LONG_SIDE} from '../../../src/engine/scan/limits.js';
import {decodePhoto} from '../decodePhoto.mjs';

// Black in the top left quarter and nothing elsewhere.
const corner = () =>
  sharp(
    Buffer.from(
      '<svg width="80" height="40"><rect width="40" height="20"/></svg>',
    ),
  );
const onWhite = async () =>
  sharp(await corner().flatten({background: 'white'}).png().toBuffer());
const blank = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'white'}});

const pixelAt = ({width, data}, x, y) =>
  [...data.subarray(4 * (y * width + x), 4 * (y * width + x + 1))].map(value =>
    Math.round(value / 255),
  );

test.each([
  ['a JPEG', async () => (await onWhite()).jpeg()],
  ['a WebP', async () => (await onWhite()).webp()],
  ['a PNG with transparency', () => corner().png()],
  ['a grey PNG with transparency', () => corner().toColourspace('b-w').png()],
  ['a 16-bit PNG', () => corner().toColourspace('rgb16').png()],
  ['a grey JPEG', async () => (await onWhite()).toColourspace('b-w').jpeg()],
  [
    'a sideways JPEG with EXIF',
    async () =>
      (await onWhite()).rotate(270).withMetadata({orientation: 6}).jpeg(),
  ],
])('%s gives the same upright, opaque frame', async (_, draw) => {
  const frame = await decodePhoto(await (await draw()).toBuffer());
  expect(frame).toMatchObject({width: 80, height: 40});
  expect(frame.data).toHaveLength(80 * 40 * 4);
  expect(pixelAt(frame, 10, 10)).toEqual([0, 0, 0, 1]);
  expect(pixelAt(frame, 70, 10)).toEqual([1, 1, 1, 1]);
  expect(pixelAt(frame, 10, 30)).toEqual([1, 1, 1, 1]);
});

test('a large photo is shrunk', async () => {
  const frame = await decodePhoto(await blank(4000, 3000).jpeg().toBuffer());
  expect(frame).toMatchObject({width: PHOTO_LONG_SIDE, height: 1200});
});

test.each([
  ['text', Buffer.from('380 baht'), /not a photo/],
  ['an empty file', Buffer.alloc(0), /not a photo/],
  ['a missing file', 'no-such-photo.jpg', /no such file/],
])('%s is refused', async (_, photo, message) => {
  await expect(decodePhoto(photo)).rejects.toThrow(message);
});

test('a cut-off JPEG is refused', async () => {
  const whole = await blank(800, 600).jpeg().toBuffer();
  const half = whole.subarray(0, whole.length >> 1);
  await expect(decodePhoto(half)).rejects.toThrow(/cut off/);
});

test('a photo over the limit is refused from its header', async () => {
  const jpeg = await blank(16, 16).jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.of(0xff, 0xc0));
  jpeg.writeUInt16BE(10000, frameHeader + 5);
  jpeg.writeUInt16BE(10001, frameHeader + 7);
  await expect(decodePhoto(jpeg)).rejects.toThrow(/over 100 megapixels/);
});
