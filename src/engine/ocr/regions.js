// Turns the detector's runs of text pixels into a quad around each line.
const MIN_SCORE = 0.4;
const MIN_THICKNESS = 2;
// The detector marks a line's core. This is the publisher's ratio for growing it back.
const GROWTH = 1.4;
// A stubbier blob does not show which way it runs, so it takes the page's tilt.
const TELLING_ASPECT = 2.5;
const QUARTER = Math.PI / 2;

/** Groups runs that touch. `edges` is described in scripts/models/detectorGraph.mjs. */
const blobsOf = edges => {
  const runs = [];
  const rootOf = run => {
    while (run.parent !== run) {
      run = run.parent = run.parent.parent;
    }
    return run;
  };
  let above = 0;
  for (let i = 3; i < edges.length; i += 6) {
    const run = {
      y: edges[i],
      left: edges[i + 1],
      right: edges[i + 4],
      sum: edges[i + 5] - edges[i + 2],
    };
    run.parent = run;
    runs.push(run);
    while (
      runs[above].y < run.y - 1 ||
      (runs[above].y < run.y && runs[above].right < run.left)
    ) {
      above++;
    }
    for (let j = above; runs[j].y < run.y && runs[j].left <= run.right; j++) {
      rootOf(runs[j]).parent = rootOf(run);
    }
  }
  const blobs = new Map();
  for (const run of runs) {
    const root = rootOf(run);
    if (!blobs.has(root)) {
      blobs.set(root, {points: [], area: 0, sum: 0});
    }
    const blob = blobs.get(root);
    blob.points.push(
      [run.left + 0.5, run.y + 0.5],
      [run.right - 0.5, run.y + 0.5],
    );
    blob.area += run.right - run.left;
    blob.sum += run.sum;
  }
  return [...blobs.values()];
};

/** The convex hull of points that are sorted by row, then by column. */
const hullOf = points => {
  const half = sorted => {
    const chain = [];
    for (const point of sorted) {
      while (chain.length > 1) {
        const a = chain[chain.length - 2];
        const b = chain[chain.length - 1];
        if (
          (b[0] - a[0]) * (point[1] - a[1]) <
          (b[1] - a[1]) * (point[0] - a[0])
        ) {
          break;
        }
        chain.pop();
      }
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  return [...half(points), ...half([...points].reverse())];
};

const rectangleAt = (hull, angle) => {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of hull) {
    const along = point[0] * cos + point[1] * sin;
    const across = point[1] * cos - point[0] * sin;
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, across);
    bottom = Math.max(bottom, across);
  }
  return {hull, angle, left, top, width: right - left, height: bottom - top};
};

const nearestTo = (target, angle) =>
  angle - QUARTER * Math.round((angle - target) / QUARTER);

const areaOf = ({width, height}) => width * height;
const longSide = ({width, height}) => Math.max(width, height);
const shortSide = ({width, height}) => Math.min(width, height);
const isTelling = shape => longSide(shape) >= TELLING_ASPECT * shortSide(shape);

const smallestRectangle = hull =>
  hull
    .map((from, i) => {
      const to = hull[(i + 1) % hull.length];
      const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
      return rectangleAt(hull, nearestTo(0, angle));
    })
    .reduce((best, next) => (areaOf(next) < areaOf(best) ? next : best));

/** The mean tilt by length. Angles are taken four times over, as a right angle changes nothing. */
const tiltOf = rectangles => {
  const total = part =>
    rectangles
      .filter(isTelling)
      .reduce((sum, shape) => sum + longSide(shape) * part(4 * shape.angle), 0);
  return Math.atan2(total(Math.sin), total(Math.cos)) / 4;
};

const grownQuad = ({angle, left, top, width, height}) => {
  const margin = (GROWTH * width * height) / (2 * (width + height)) + 0.5;
  const [start, end] = [left - margin, left + width + margin];
  const [upper, lower] = [top - margin, top + height + margin];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [
    [start, upper],
    [end, upper],
    [end, lower],
    [start, lower],
  ].map(([along, across]) => [
    along * cos - across * sin,
    along * sin + across * cos,
  ]);
};

/** Quads run as near to left-to-right as the page's tilt allows. */
export const quadsFromEdges = edges => {
  const rectangles = blobsOf(edges)
    .filter(({sum, area}) => sum / area >= MIN_SCORE)
    .map(({points}) => smallestRectangle(hullOf(points)))
    .filter(shape => shortSide(shape) >= MIN_THICKNESS);
  const tilt = tiltOf(rectangles);
  return rectangles.map(shape => {
    const angle = isTelling(shape) ? nearestTo(tilt, shape.angle) : tilt;
    return grownQuad(rectangleAt(shape.hull, angle));
  });
};
