// Both run on the camera's thread too.

/** The size shrunk to fit `longSide`, and never enlarged. */
export const fitWithin = ({width, height}, longSide) => {
  'worklet';
  const scale = Math.min(1, longSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

/** An opaque image's raw pixels in RGBA order. Android's already are; iOS mostly gives BGRA. */
export const rgbaBuffer = ({buffer, pixelFormat}) => {
  'worklet';
  if (pixelFormat === 'RGBA') {
    return buffer;
  }
  if (pixelFormat.length !== 4) {
    throw new Error(`Pixels in the format ${pixelFormat} cannot be read.`);
  }
  const red = 8 * pixelFormat.indexOf('R');
  const green = 8 * pixelFormat.indexOf('G');
  const blue = 8 * pixelFormat.indexOf('B');
  const pixels = new Int32Array(buffer);
  for (let i = 0, count = pixels.length; i < count; i++) {
    const pixel = pixels[i];
    pixels[i] =
      ((pixel >> red) & 0xff) |
      (((pixel >> green) & 0xff) << 8) |
      (((pixel >> blue) & 0xff) << 16) |
      0xff000000;
  }
  return buffer;
};
