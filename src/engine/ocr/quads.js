// A quad is four [x, y] corners in reading order: start-top, end-top, end-bottom, start-bottom.
const distance = (a, b) => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const lengthOf = quad => distance(quad[0], quad[1]);

export const thicknessOf = quad => distance(quad[0], quad[3]);

export const boxAround = points => {
  const xs = points.map(point => point[0]);
  const ys = points.map(point => point[1]);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return {x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y};
};

/** The same area, read in a direction that is `quarters` right angles further clockwise. */
export const turned = (quad, quarters) =>
  quad.map((_, corner) => quad[(corner + quarters) % 4]);

/** The point at fractions of the quad's length and thickness, which may lie outside 0..1. */
export const pointIn = ([origin, end, , bottom], along, across) =>
  [0, 1].map(
    axis =>
      origin[axis] +
      along * (end[axis] - origin[axis]) +
      across * (bottom[axis] - origin[axis]),
  );

export const partOf = (quad, {start = 0, end = 1, top = 0, bottom = 1}) => [
  pointIn(quad, start, top),
  pointIn(quad, end, top),
  pointIn(quad, end, bottom),
  pointIn(quad, start, bottom),
];

export const middleOf = quad => pointIn(quad, 0.5, 0.5);

/** The inverse of pointIn: [along, across]. */
export const placeIn = ([origin, end, , bottom], point) => {
  const [along, across, to] = [end, bottom, point].map(([x, y]) => [
    x - origin[0],
    y - origin[1],
  ]);
  const cross = (a, b) => a[0] * b[1] - a[1] * b[0];
  return [cross(to, across), cross(along, to)].map(
    area => area / cross(along, across),
  );
};

export const holds = (quad, point) =>
  placeIn(quad, point).every(part => part > 0 && part < 1);

export const runsDownward = ([start, end]) =>
  end[1] - start[1] > Math.abs(end[0] - start[0]);

/** Print of the size that a tag's price has when the tag fills much of the frame. */
export const isLarge = (quad, {width, height}) =>
  Math.min(lengthOf(quad), thicknessOf(quad)) > Math.sqrt(width * height) / 18;
