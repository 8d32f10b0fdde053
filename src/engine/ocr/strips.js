// Lays lines end to end in one strip, as scripts/models/cutterGraph.mjs wants them.
import {boxAround, lengthOf, thicknessOf} from './quads.js';

export const LINE_HEIGHT = 48;
export const COLUMN_BYTES = LINE_HEIGHT * 3;
// The recognisers take one step per eight columns.
export const STEP = 8;
const MIN_COLUMNS = 16;
const MAX_COLUMNS = 2400;
// The cutter holds about 1 kB a column while it runs.
const BATCH_COLUMNS = 12000;

export const stepsIn = strip => strip.length / (STEP * COLUMN_BYTES);

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

const columnsFor = quad => {
  const natural = (LINE_HEIGHT * lengthOf(quad)) / thicknessOf(quad);
  return clamp(STEP * Math.round(natural / STEP), MIN_COLUMNS, MAX_COLUMNS);
};

/** The quads in batches that one run of the cutter takes. */
export const batchesOf = quads => {
  const batches = [];
  let room = 0;
  for (const quad of quads) {
    room -= columnsFor(quad);
    if (room < 0) {
      batches.push([]);
      room = BATCH_COLUMNS - columnsFor(quad);
    }
    batches[batches.length - 1].push(quad);
  }
  return batches;
};

/** The whole pixels of the frame that cover a box, at least one: [top, left, bottom, right]. */
const windowOn = (frame, {x, y, width, height}) => {
  const left = clamp(Math.floor(x) - 1, 0, frame.width - 1);
  const top = clamp(Math.floor(y) - 1, 0, frame.height - 1);
  const right = clamp(Math.ceil(x + width) + 1, left + 1, frame.width);
  const bottom = clamp(Math.ceil(y + height) + 1, top + 1, frame.height);
  return Int32Array.of(top, left, bottom, right);
};

export const planStrip = (frame, quads) => {
  const window = windowOn(frame, boxAround(quads.flat()));
  const [top, left, bottom, right] = window;
  const [xUnit, yUnit] = [2 / (right - left), 2 / (bottom - top)];

  const widths = quads.map(columnsFor);
  const owners = new Int32Array(widths.reduce((sum, width) => sum + width));
  const pieces = new Float32Array(7 * quads.length);
  let first = 0;
  const spans = quads.map(([origin, end, , below], i) => {
    const width = widths[i];
    pieces.set(
      [
        first,
        (origin[0] - left) * xUnit - 1,
        (origin[1] - top) * yUnit - 1,
        ((end[0] - origin[0]) * xUnit) / width,
        ((end[1] - origin[1]) * yUnit) / width,
        (below[0] - origin[0]) * xUnit,
        (below[1] - origin[1]) * yUnit,
      ],
      7 * i,
    );
    owners.fill(i, first, first + width);
    first += width;
    return [first - width, first];
  });
  return {window, pieces, owners, spans};
};
