// A motion of the picture: a shift, with some zoom and turn. It takes the point (x, y) to
// (a x - b y + dx, b x + a y + dy).

export const STILL = {a: 1, b: 0, dx: 0, dy: 0};

export const moved = ({a, b, dx, dy}, [x, y]) => [
  a * x - b * y + dx,
  b * x + a * y + dy,
];

export const followedBy = (first, then) => {
  const [dx, dy] = moved(then, [first.dx, first.dy]);
  return {
    a: then.a * first.a - then.b * first.b,
    b: then.b * first.a + then.a * first.b,
    dx,
    dy,
  };
};

export const distance = (p, q) => Math.hypot(p[0] - q[0], p[1] - q[1]);

/** The motion that best takes each pair's `from` to its `to`. One pair gives a plain shift. */
export const fitMotion = pairs => {
  const meanOf = (end, axis) =>
    pairs.reduce((sum, pair) => sum + pair[end][axis], 0) / pairs.length;
  const [fromX, fromY] = [meanOf('from', 0), meanOf('from', 1)];
  const [toX, toY] = [meanOf('to', 0), meanOf('to', 1)];
  // Points within a few pixels of each other say nothing of zoom and turn.
  const doubt = 100;
  let [spread, along, around] = [doubt, doubt, 0];
  for (const {from, to} of pairs) {
    const [x, y] = [from[0] - fromX, from[1] - fromY];
    const [u, v] = [to[0] - toX, to[1] - toY];
    spread += x * x + y * y;
    along += x * u + y * v;
    around += x * v - y * u;
  }
  const [a, b] = [along / spread, around / spread];
  return {
    a,
    b,
    dx: toX - a * fromX + b * fromY,
    dy: toY - b * fromX - a * fromY,
  };
};
