// Where lines lie, against each other and against the frame.
import {lengthOf, pointIn, thicknessOf} from '../ocr/quads.js';

export const centreOf = quad => [
  (quad[0][0] + quad[2][0]) / 2,
  (quad[0][1] + quad[2][1]) / 2,
];

/** A line's length in its own thicknesses, which is also what reading it costs. */
export const aspectOf = quad => {
  const ratio = lengthOf(quad) / thicknessOf(quad);
  return Math.max(ratio, 1 / ratio);
};

export const sizeOf = quad => Math.min(lengthOf(quad), thicknessOf(quad));

/** The reverse of pointIn: a point as fractions of a quad's length and thickness. */
export const placeIn = ([origin, end, , below], point) => {
  const [ux, uy] = [end[0] - origin[0], end[1] - origin[1]];
  const [vx, vy] = [below[0] - origin[0], below[1] - origin[1]];
  const [x, y] = [point[0] - origin[0], point[1] - origin[1]];
  const area = ux * vy - uy * vx;
  return [(x * vy - y * vx) / area, (y * ux - x * uy) / area];
};

/** The share of `quad`'s area that `other` covers. */
export const coverOf = (quad, other) => {
  const places = other.map(corner => placeIn(quad, corner));
  const coverAlong = axis => {
    // The middles of two opposite sides, as a tilted line's corners reach too far.
    const values = places.map(place => place[axis]).sort((a, b) => a - b);
    const [from, to] = [
      (values[0] + values[1]) / 2,
      (values[2] + values[3]) / 2,
    ];
    return Math.max(0, Math.min(1, to) - Math.max(0, from));
  };
  return coverAlong(0) * coverAlong(1);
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
