// Makes camera frames out of still pictures, for tests and benchmarks.
import sharp from 'sharp';
import {lettering} from './lettering.mjs';
import {seededRandom} from './random.mjs';

export const PORTRAIT = {width: 720, height: 1280};

export const pictureOf = async (svg, {blur} = {}) => {
  const {data, info} = await sharp(Buffer.from(svg))
    .blur(blur ?? false)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {width: info.width, height: info.height, data: new Uint8Array(data)};
};

/** Plain paper with `texts`: each is {text} and the options of `lettering`. */
export const paper = (texts, {width, height} = PORTRAIT) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#f3efe6"/>
    ${texts.map(({text, ...options}) => lettering(text, options)).join('')}</svg>`;

/** Paper with the lines of `text` stacked in its middle. */
export const paperTag = (text, {width, height} = PORTRAIT) => {
  const rows = text.split('\n');
  const size = Math.min(110, (0.3 * height) / rows.length);
  const texts = rows.map((row, i) => ({
    text: row,
    x: width / 2,
    y: height / 2 + size * (0.35 + 1.8 * (i - (rows.length - 1) / 2)),
    size,
    anchor: 'middle',
    within: 0.35 * Math.min(height, 1.6 * width),
  }));
  return paper(texts, {width, height});
};

const random = seededRandom(20260413);
const GRAIN = Float32Array.from(
  {length: 65521},
  () => 2 * (random() + random() + random()) - 3,
);

/**
 * The frame that a camera sees of `picture`, which fills it at rest. The pose moves it by x and y
 * pixels, enlarges it by `zoom` and turns it by `degrees` about the middle. `light` scales the
 * brightness, `noise` is the sensor's standard deviation, and `seed` picks its pattern.
 */
export const shoot = (
  picture,
  {x = 0, y = 0, zoom = 1, degrees = 0, light = 1, noise = 0, seed = 0} = {},
  {width, height} = picture,
) => {
  const scale = zoom * Math.max(width / picture.width, height / picture.height);
  const cos = Math.cos((degrees * Math.PI) / 180) / scale;
  const sin = Math.sin((degrees * Math.PI) / 180) / scale;
  const [source, stride] = [picture.data, 4 * picture.width];
  const [lastX, lastY] = [picture.width - 1.001, picture.height - 1.001];
  const [middleX, middleY] = [
    (picture.width - 1) / 2,
    (picture.height - 1) / 2,
  ];
  const {min, max, floor} = Math;
  const [grains, grainCount] = [GRAIN, GRAIN.length];
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  let grain = (seed * 7919) % grainCount;
  for (let row = 0, at = 0; row < height; row++) {
    const down = row - (height - 1) / 2 - y;
    for (let column = 0; column < width; column++, at += 4) {
      const right = column - (width - 1) / 2 - x;
      const u = min(lastX, max(0, middleX + right * cos + down * sin));
      const v = min(lastY, max(0, middleY + down * cos - right * sin));
      const across = u - floor(u);
      const below = v - floor(v);
      const speck = noise * grains[grain++ % grainCount];
      for (let c = 0, i = floor(v) * stride + 4 * floor(u); c < 3; c++, i++) {
        const upper = source[i] + across * (source[i + 4] - source[i]);
        const lower =
          source[i + stride] +
          across * (source[i + stride + 4] - source[i + stride]);
        data[at + c] = light * (upper + below * (lower - upper)) + speck;
      }
    }
  }
  return {width, height, data: new Uint8Array(data.buffer)};
};

/** The pose of a steady hand at a frame: a few pixels of shake, and sensor noise. */
export const handHeld = index => {
  const next = seededRandom(1 + (((index + 1) * 104729) ** 2 % 2147483646));
  const shake = () => 6 * next() - 3;
  return {x: shake(), y: shake(), noise: 3, seed: index};
};

/** Where a pose takes a point of the frame at rest. */
export const placeAt = (
  point,
  {x = 0, y = 0, zoom = 1, degrees = 0},
  {width, height},
) => {
  const cos = zoom * Math.cos((degrees * Math.PI) / 180);
  const sin = zoom * Math.sin((degrees * Math.PI) / 180);
  const [right, down] = [point[0] - width / 2, point[1] - height / 2];
  return [
    width / 2 + x + right * cos - down * sin,
    height / 2 + y + right * sin + down * cos,
  ];
};
