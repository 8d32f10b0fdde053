import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {failure} from '../failure';
import {fitWithin} from './pixels';

const WHITE = {r: 1, g: 1, b: 1};

// By EXIF orientation: whether to mirror, and then how far to turn clockwise.
const TURNS = {
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 90],
  7: [true, 90],
  8: [false, 270],
};

/**
 * Gives `work` the file's picture: upright, on white, within `longSide` and without metadata.
 * Every image made on the way is freed afterwards, since each can hold hundreds of megabytes.
 */
export const withPicture = async (uri, {longSide, orientation}, work) => {
  const made = [];
  let image;
  const step = async making => {
    image = await making;
    made.push(image);
  };
  // iOS applies EXIF and averages pixels as it draws. Android does neither.
  const byHand = Platform.OS === 'android';
  try {
    await step(
      Images.loadFromFileAsync(uri).catch(() => {
        throw failure('cutOff');
      }),
    );
    const size = fitWithin(image, longSide);
    while (byHand && image.width > 2 * size.width) {
      const [width, height] = [image.width, image.height].map(side =>
        Math.ceil(side / 2),
      );
      await step(image.resizeAsync(width, height));
    }
    await step(image.resizeAsync(size.width, size.height));

    const [mirrored, degrees] = (byHand && TURNS[orientation]) || [];
    if (mirrored) {
      await step(image.mirrorHorizontallyAsync());
    }
    if (degrees) {
      await step(image.rotateAsync(degrees, false));
    }

    const upright = image;
    const {width, height} = upright;
    // Without alpha, Android would keep only 16 bits of colour.
    await step(Images.createBlankImageAsync(width, height, true, WHITE));
    await step(image.renderIntoAsync(upright, 0, 0, width, height));
    return await work(image);
  } finally {
    made.forEach(each => each.dispose());
  }
};
