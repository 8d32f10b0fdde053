// A patch is a small picture of a stretch of a line, kept from the frame in which it was read.
// Comparing it with a later frame both pins the line's place and tells whether it still says the same.
import {lengthOf, pointIn, thicknessOf} from '../ocr/quads.js';
import {centred, createFitter, dot} from './leastSquares.js';
import {COARSEST, sampleGrid} from './pyramid.js';

const ROWS = 9;
// The distance between samples, in thicknesses of the line.
const PITCH = 0.09;
const MAX_COLUMNS = 240;
// A change is sought in windows of three columns, about half a digit. These are limits on what
// is left unexplained in the worst window, as a share of the patch's own contrast.
const PLAINLY_SAME = 0.18;
const SAME = 0.26;
// With less of the picture explained than this, no distortion will make it fit.
const RELATED = 0.3;
const MAX_NOISE = 25;
const MAX_STEPS = 5;
// Ratios of sharpness, the frame's to the patch's.
const UNCLEAR = 0.75;
const BLURRED = 0.88;
const CLEARER = 1.12;
// A line that has grown by this much is worth reading again.
const NEARER = 1.35;

const look = ({start, end, columns, level}, quad, pyramid) => {
  const step = (end - start) / (columns - 1);
  const [origin, next, , below] = quad;
  return centred(
    sampleGrid(pyramid, level, {
      origin: pointIn(quad, start, 0.5 - (PITCH * (ROWS - 1)) / 2),
      along: [step * (next[0] - origin[0]), step * (next[1] - origin[1])],
      down: [PITCH * (below[0] - origin[0]), PITCH * (below[1] - origin[1])],
      columns,
      rows: ROWS,
    }),
  );
};

/** The picture filtered along its rows or down its columns, with weights for the sample before, itself and the one after. */
const filtered = (values, columns, isDown, [before, own, after]) => {
  const result = new Float32Array(values.length);
  const step = isDown ? columns : 1;
  const last = (isDown ? ROWS : columns) - 1;
  for (let row = 0, i = 0; row < ROWS; row++) {
    for (let column = 0; column < columns; column++, i++) {
      const place = isDown ? row : column;
      result[i] =
        before * values[place > 0 ? i - step : i] +
        own * values[i] +
        after * values[place < last ? i + step : i];
    }
  }
  return result;
};
const SLOPE = [-0.5, 0, 0.5];
const SMEAR = [1 / 3, 1 / 3, 1 / 3];

const sharpnessOf = (values, columns) => {
  const slopes = filtered(values, columns, false, [0, -1, 1]);
  const drops = filtered(values, columns, true, [0, -1, 1]);
  return Math.sqrt(
    (dot(slopes, slopes) + dot(drops, drops)) / (dot(values, values) + 1),
  );
};

/** `start` and `end` are fractions of the quad's length. */
export const takePatch = (quad, {start, end}, pyramid) => {
  const thickness = thicknessOf(quad);
  // Samples lie two or three of the level's pixels apart. Coarser levels blur one digit into another.
  const level = Math.min(
    COARSEST,
    Math.max(0, Math.floor(Math.log2(PITCH * thickness) - 0.5)),
  );
  const length = ((end - start) * lengthOf(quad)) / thickness;
  const columns = Math.min(
    MAX_COLUMNS,
    Math.max(ROWS, Math.round(length / PITCH)),
  );
  const grid = {start, end, columns, level};
  const values = look(grid, quad, pyramid);
  const shifts = [false, true].map(isDown =>
    filtered(values, columns, isDown, SLOPE),
  );
  return {
    ...grid,
    thickness,
    values,
    shifts,
    fitShift: createFitter([values, ...shifts]),
  };
};

// All that a hand and a lens do to a line: shift, stretch, lean, blur and uneven light.
const createFullFitter = ({values, shifts, columns}) => {
  const alongOf = i => (i % columns) / (columns - 1) - 0.5;
  const byColumn = pattern => pattern.map((value, i) => value * alongOf(i));
  const byRow = pattern =>
    pattern.map(
      (value, i) => value * (Math.floor(i / columns) / (ROWS - 1) - 0.5),
    );
  const smeared = (pattern, isDown) =>
    filtered(pattern, columns, isDown, SMEAR);
  const [sideways, upright] = [smeared(values, false), smeared(values, true)];
  return createFitter([
    values,
    sideways,
    upright,
    smeared(sideways, true),
    smeared(smeared(sideways, false), false),
    ...shifts,
    ...shifts.map(byColumn),
    ...shifts.map(byRow),
    filtered(shifts[0], columns, true, SLOPE),
    byColumn(values),
    values.map((_, i) => alongOf(i)),
  ]);
};

/** The mean square of the values in each window. */
const windowsOf = (values, columns) => {
  const windows = new Float32Array(columns - 2);
  let earlier = 0;
  let before = 0;
  for (let column = 0, count = values.length; column < columns; column++) {
    let sum = 0;
    for (let i = column; i < count; i += columns) {
      sum += values[i] * values[i];
    }
    if (column >= 2) {
      windows[column - 2] = (earlier + before + sum) / (3 * ROWS);
    }
    earlier = before;
    before = sum;
  }
  return windows;
};

/** Fits the patch to the frame at `quad`: the amounts of its patterns, and how much is left over. */
const fitAt = (patch, fit, quad, pyramid) => {
  const seen = look(patch, quad, pyramid);
  const contrast = dot(seen, seen) / seen.length + 1;
  const amounts = fit(seen);
  // The quieter windows show the sensor's noise, which matters where print is faint.
  const windows = windowsOf(seen, patch.columns).sort();
  const noise = Math.min(
    3 * windows[windows.length >> 2],
    MAX_NOISE,
    contrast / 2,
  );
  const worst = Math.max(0, windows[windows.length - 1] - noise);
  return {
    amounts,
    change: Math.sqrt(worst / contrast),
    explained: 1 - dot(seen, seen) / seen.length / contrast,
  };
};

/** Moves a quad against the picture's shift, which is in samples and may grow along and down the patch. */
const corrected = ({start, end, columns}, quad, gain, amounts) => {
  const [x, y, xAlong = 0, yAlong = 0, xDown = 0, yDown = 0] = amounts.map(
    amount => Math.max(-1.5, Math.min(1.5, amount / gain)),
  );
  return [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ].map(([u, v]) => {
    const along = (u - (start + end) / 2) / (end - start);
    const down = (v - 0.5) / (PITCH * (ROWS - 1));
    return pointIn(
      quad,
      u - ((x + xAlong * along + xDown * down) * (end - start)) / (columns - 1),
      v - (y + yAlong * along + yDown * down) * PITCH,
    );
  });
};

const seekShifted = (patch, quad, pyramid) => {
  for (let step = 0; step < 2; step++) {
    const fitted = fitAt(patch, patch.fitShift, quad, pyramid);
    const [gain, ...shift] = fitted.amounts;
    if (gain <= 0 || fitted.explained < RELATED) {
      return {isUnrelated: true};
    }
    quad = corrected(patch, quad, gain, shift);
    if (fitted.change < PLAINLY_SAME) {
      return {shifted: quad};
    }
  }
  return {};
};

const seekDistorted = (patch, quad, pyramid) => {
  patch.fitAll ??= createFullFitter(patch);
  let best = {change: Infinity};
  for (let step = 0; step < MAX_STEPS; step++) {
    const {amounts, change} = fitAt(patch, patch.fitAll, quad, pyramid);
    const gain = amounts.slice(0, 5).reduce((sum, amount) => sum + amount);
    const moves = amounts.slice(5, 11);
    if (gain <= 0 || change > 1.1 * best.change) {
      break;
    }
    quad = corrected(patch, quad, gain, moves);
    best = change < best.change ? {change, quad} : best;
    if (moves.every(amount => Math.abs(amount) < 0.1 * gain)) {
      break;
    }
  }
  return best.change < SAME ? best.quad : null;
};

/**
 * Seeks a patch near `quad`, and gives the line's new `quad` with a `verdict`. Where the line says
 * the same it is 'same', 'blurred' or 'clearer'. Otherwise it is 'changed', or 'unclear' if blur
 * may be the cause.
 */
export const comparePatch = (patch, quad, pyramid) => {
  const isNearer = thicknessOf(quad) > NEARER * patch.thickness;
  const {shifted, isUnrelated} = seekShifted(patch, quad, pyramid);
  if (shifted) {
    return {verdict: isNearer ? 'clearer' : 'same', quad: shifted};
  }
  const found = isUnrelated ? null : seekDistorted(patch, quad, pyramid);
  const sharpness =
    sharpnessOf(look(patch, found ?? quad, pyramid), patch.columns) /
    sharpnessOf(patch.values, patch.columns);
  if (!found) {
    return {verdict: sharpness < UNCLEAR ? 'unclear' : 'changed', quad};
  }
  if (sharpness < BLURRED) {
    return {verdict: 'blurred', quad: found};
  }
  return {
    verdict: isNearer || sharpness > CLEARER ? 'clearer' : 'same',
    quad: found,
  };
};
