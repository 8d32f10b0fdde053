// react-native-nitro-image on sharp, with each platform's habits as its source shows them.
import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import sharp from 'sharp';

/** The images that have not been disposed of. */
export const liveImages = new Set();

const onAndroid = () => Platform.OS === 'android';
let saved = 0;

const imageOf = async pipeline => {
  const {data, info} = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  const raw = {width, height, channels: 4};
  const pixels = () => {
    if (!liveImages.has(image)) {
      throw new Error('The image has been disposed of.');
    }
    return sharp(data, {raw});
  };
  const saveToFileAsync = async path => {
    await pixels().jpeg().toFile(path);
  };
  const image = {
    width,
    height,
    dispose: () => liveImages.delete(image),
    // Android samples the nearest pixels however far it shrinks, and so drops thin strokes.
    resizeAsync: (toWidth, toHeight) =>
      imageOf(
        pixels().resize(toWidth, toHeight, {
          fit: 'fill',
          kernel: onAndroid() && width > 2 * toWidth ? 'nearest' : 'linear',
        }),
      ),
    rotateAsync: degrees => imageOf(pixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => imageOf(pixels().flop()),
    renderIntoAsync: async (other, left, top) =>
      imageOf(pixels().composite([{...sources.get(other), left, top}])),
    toRawPixelDataAsync: async () => {
      const bytes = await pixels().raw().toBuffer();
      const ordered = onAndroid()
        ? Uint8Array.from(bytes)
        : Uint8Array.from(bytes, (_, i) => bytes[i % 2 ? i : i ^ 2]);
      const pixelFormat = onAndroid() ? 'RGBA' : 'BGRA';
      return {buffer: ordered.buffer, width, height, pixelFormat};
    },
    saveToFileAsync,
    saveToTemporaryFileAsync: async format => {
      const path = `${CachesDirectoryPath}/${saved++}.${format}`;
      await saveToFileAsync(path);
      return path;
    },
  };
  sources.set(image, {input: data, raw});
  liveImages.add(image);
  return image;
};
const sources = new WeakMap();

export const Images = {
  // Both decode as much of a cut-off file as there is. Only iOS applies EXIF.
  loadFromFileAsync: uri =>
    imageOf(
      sharp(uri.replace('file://', ''), {
        failOn: 'none',
        autoOrient: !onAndroid(),
      }),
    ),
  createBlankImageAsync: (width, height, enableAlpha, {r, g, b}) => {
    const background = {r: 255 * r, g: 255 * g, b: 255 * b};
    return imageOf(sharp({create: {width, height, channels: 3, background}}));
  },
};
