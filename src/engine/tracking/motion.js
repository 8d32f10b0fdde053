// How the text moved between two frames. A few points on it are followed from the coarsest level
// down (the Lucas-Kanade method), and the motion that most of them agree on is taken.
import {COARSEST, sampleGrid} from './pyramid.js';
import {distance, fitMotion, moved} from './similarity.js';

const WINDOW = 7;
const MAX_STEPS = 6;
const MIN_LIKENESS = 0.7;
// In pixels: how far a point may be from where the common motion puts it.
const AGREEMENT = 6;
// The wide search covers this share of the frame's longer side in each direction.
const SEARCH_REACH = 0.2;
const SEARCH_POINTS = 120;

const windowAt = (pyramid, level, [x, y], size) => {
  const step = 1 << level;
  const reach = (step * (size - 1)) / 2;
  return sampleGrid(pyramid, level, {
    origin: [x - reach, y - reach],
    along: [step, 0],
    down: [0, step],
    columns: size,
    rows: size,
  });
};

/** Moves `guess` to where the window around `point` has gone. Also tells how alike the two are. */
const refine = (before, after, level, point, guess) => {
  const wide = WINDOW + 2;
  const count = WINDOW * WINDOW;
  const old = windowAt(before, level, point, wide);
  const [values, slopesX, slopesY] = [[], [], []];
  let sum = 0,
    squares = 0,
    sumX = 0,
    sumY = 0,
    xx = 0,
    xy = 0,
    yy = 0;
  for (let row = 1; row <= WINDOW; row++) {
    for (let i = row * wide + 1, end = i + WINDOW; i < end; i++) {
      const value = old[i];
      const x = (old[i + 1] - old[i - 1]) / 2;
      const y = (old[i + wide] - old[i - wide]) / 2;
      values.push(value);
      slopesX.push(x);
      slopesY.push(y);
      sum += value;
      squares += value * value;
      sumX += x;
      sumY += y;
      xx += x * x;
      xy += x * y;
      yy += y * y;
    }
  }
  // Keeps a blank window, or one with a single edge, from sliding away.
  const damping = 0.02 * (xx + yy) + count;
  xx += damping - (sumX * sumX) / count;
  yy += damping - (sumY * sumY) / count;
  xy -= (sumX * sumY) / count;
  const determinant = xx * yy - xy * xy;

  let [to, likeness] = [guess, 0];
  for (let step = 0; step < MAX_STEPS; step++) {
    const seen = windowAt(after, level, to, WINDOW);
    let seenSum = 0,
      seenSquares = 0,
      products = 0,
      pullX = 0,
      pullY = 0;
    for (let i = 0; i < count; i++) {
      const value = seen[i];
      const error = values[i] - value;
      seenSum += value;
      seenSquares += value * value;
      products += value * values[i];
      pullX += error * slopesX[i];
      pullY += error * slopesY[i];
    }
    // A change of exposure is no motion.
    pullX -= ((sum - seenSum) * sumX) / count;
    pullY -= ((sum - seenSum) * sumY) / count;
    likeness =
      (products - (sum * seenSum) / count) /
      Math.sqrt(
        (squares - (sum * sum) / count + count) *
          (seenSquares - (seenSum * seenSum) / count + count),
      );
    const x = (yy * pullX - xy * pullY) / determinant;
    const y = (xx * pullY - xy * pullX) / determinant;
    to = [to[0] + x * (1 << level), to[1] + y * (1 << level)];
    if (Math.abs(x) + Math.abs(y) < 0.2) {
      break;
    }
  }
  return {to, likeness};
};

const followPoint = (before, after, {point, size}, shift, coarsest) => {
  // The last window is about as tall as the text.
  const finest = Math.min(
    coarsest,
    Math.max(1, Math.round(Math.log2(size / WINDOW) - 0.5)),
  );
  let found = {to: [point[0] + shift[0], point[1] + shift[1]]};
  for (let level = coarsest; level >= finest; level--) {
    found = refine(before, after, level, point, found.to);
  }
  return {...found, from: point};
};

const agreedMotion = (before, after, anchors, shift, coarsest) => {
  const pairs = anchors
    .map(anchor => followPoint(before, after, anchor, shift, coarsest))
    .filter(({likeness}) => likeness >= MIN_LIKENESS);
  const agreeingWith = motion =>
    pairs.filter(({from, to}) => distance(moved(motion, from), to) < AGREEMENT);
  let best = [];
  for (let i = 0; i < pairs.length && best.length < pairs.length; i++) {
    const motion = fitMotion([
      pairs[i],
      pairs[(i + (pairs.length >> 1)) % pairs.length],
    ]);
    const agreeing =
      Math.hypot(motion.a - 1, motion.b) < 0.25 ? agreeingWith(motion) : [];
    best = agreeing.length > best.length ? agreeing : best;
  }
  return {share: best.length / anchors.length, pairs: best};
};

/** The shift that best lays the surroundings of the anchors over the new frame, by trying all. */
const searchShift = (before, after, anchors) => {
  const {width, height, data: old} = before[COARSEST];
  const {data} = after[COARSEST];
  const step = 1 << COARSEST;
  const [xs, ys, values] = [[], [], []];
  for (let i = 0; i < SEARCH_POINTS; i++) {
    // A spiral around each anchor.
    const {point} = anchors[i % anchors.length];
    const radius = (12 * i) / SEARCH_POINTS;
    const x = Math.floor(point[0] / step + radius * Math.cos(2.4 * i));
    const y = Math.floor(point[1] / step + radius * Math.sin(2.4 * i));
    if (x >= 0 && x < width && y >= 0 && y < height) {
      xs.push(x);
      ys.push(y);
      values.push(old[y * width + x]);
    }
  }
  const reach = Math.round(SEARCH_REACH * Math.max(width, height));
  let [best, least] = [[0, 0], Infinity];
  for (let down = -reach; down <= reach; down++) {
    for (let right = -reach; right <= reach; right++) {
      let [count, errors] = [0, 0];
      const hopeless = least * values.length;
      for (let i = 0; i < values.length && errors < hopeless; i++) {
        const x = xs[i] + right;
        const y = ys[i] + down;
        if (x >= 0 && x < width && y >= 0 && y < height) {
          const error = data[y * width + x] - values[i];
          errors += error * error;
          count++;
        }
      }
      if (2 * count > values.length && errors / count < least) {
        [best, least] = [[right * step, down * step], errors / count];
      }
    }
  }
  return best;
};

/**
 * The motion from one pyramid to the next, or null if the text is not found again. Each anchor is
 * a `point` on text that is `size` pixels tall.
 */
export const findMotion = (before, after, anchors) => {
  let found = agreedMotion(before, after, anchors, [0, 0], COARSEST);
  if (found.share < 0.7) {
    const shift = searchShift(before, after, anchors);
    const afar = agreedMotion(before, after, anchors, shift, COARSEST - 1);
    found = afar.share > found.share ? afar : found;
  }
  return found.share >= 0.3 ? fitMotion(found.pairs) : null;
};
