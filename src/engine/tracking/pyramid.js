// A pyramid is a frame's brightness at full size and at each half of the last: a list of
// {width, height, data}, made by scripts/models/pyramidGraph.mjs.

export const PYRAMID_LEVELS = 5;
export const COARSEST = PYRAMID_LEVELS - 1;

/**
 * The brightness at a grid of points, row by row. The grid starts at `origin` and goes on by the
 * steps `along` and `down`, all in the frame's pixels. Points beyond the frame take its edge.
 * This is the inner loop of the live view, and is written for an interpreter.
 */
export const sampleGrid = (
  pyramid,
  level,
  {origin, along, down, columns, rows},
) => {
  const {width, height, data} = pyramid[level];
  const scale = 1 / (1 << level);
  const stepX = along[0] * scale;
  const stepY = along[1] * scale;
  const lastX = width - 1.001;
  const lastY = height - 1.001;
  const values = new Float32Array(columns * rows);
  for (let row = 0, n = 0; row < rows; row++) {
    let x = (origin[0] + row * down[0]) * scale - 0.5;
    let y = (origin[1] + row * down[1]) * scale - 0.5;
    for (const end = n + columns; n < end; n++, x += stepX, y += stepY) {
      const u = x < 0 ? 0 : x > lastX ? lastX : x;
      const v = y < 0 ? 0 : y > lastY ? lastY : y;
      const left = u | 0;
      const top = v | 0;
      const i = top * width + left;
      const a = data[i];
      const c = data[i + width];
      const upper = a + (u - left) * (data[i + 1] - a);
      const lower = c + (u - left) * (data[i + width + 1] - c);
      values[n] = upper + (v - top) * (lower - upper);
    }
  }
  return values;
};
