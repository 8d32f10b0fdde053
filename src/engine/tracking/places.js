// Where lines lie, against each other and against the frame.
import {lengthOf, placeIn, pointIn, thicknessOf} from '../ocr/quads.js';

/** A line's length in its own thicknesses, which is also what reading it costs. */
export const aspectOf = quad => {
  const ratio = lengthOf(quad) / thicknessOf(quad);
  return Math.max(ratio, 1 / ratio);
};

export const sizeOf = quad => Math.min(lengthOf(quad), thicknessOf(quad));

/** Where `other` begins and ends along `quad`, and across it. */
const extentsIn = (quad, other) => {
  const places = other.map(corner => placeIn(quad, corner));
  return [0, 1].map(axis => {
    // The middles of two opposite sides, as a tilted line's corners reach too far.
    const [a, b, c, d] = places.map(place => place[axis]).sort((x, y) => x - y);
    return [(a + b) / 2, (c + d) / 2];
  });
};

/** The share of `quad`'s area that `other` covers. */
export const coverOf = (quad, other) =>
  extentsIn(quad, other).reduce(
    (share, [from, to]) =>
      share * Math.max(0, Math.min(1, to) - Math.max(0, from)),
    1,
  );

/** Whether no side of the two is further from its fellow than about a glyph's width. */
export const haveSameExtent = (quad, other) => {
  const sides = [lengthOf(quad), thicknessOf(quad)];
  return extentsIn(quad, other).every(
    ([from, to], axis) =>
      Math.max(Math.abs(from), Math.abs(to - 1)) * sides[axis] <
      0.45 * sizeOf(quad),
  );
};

export const isInBox = ([x, y], box) =>
  x >= box.x && y >= box.y && x <= box.x + box.width && y <= box.y + box.height;

export const boxesMeet = (a, b, margin = 0) =>
  a.x - margin < b.x + b.width &&
  b.x - margin < a.x + a.width &&
  a.y - margin < b.y + b.height &&
  b.y - margin < a.y + a.height;

/** The stretch of a line, and of its continuation, in which the glyphs are inside the frame. */
export const visibleStretch = (quad, {width, height}) => {
  let [start, end] = [-Infinity, Infinity];
  for (const across of [0.25, 0.75]) {
    const [from, to] = [pointIn(quad, 0, across), pointIn(quad, 1, across)];
    [width, height].forEach((side, axis) => {
      const run = to[axis] - from[axis] || 1e-9;
      const crossings = [-from[axis] / run, (side - from[axis]) / run];
      start = Math.max(start, Math.min(...crossings));
      end = Math.min(end, Math.max(...crossings));
    });
  }
  return {start, end};
};
