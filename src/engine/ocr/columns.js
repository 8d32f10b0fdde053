// On a tightly set receipt the detector may join digits downward, so that "2.96" over "4.98"
// comes out as the columns "24", "99" and "68". A column's glyphs show where the rows are.
import {
  boxAround,
  holds,
  lengthOf,
  partOf,
  placeIn,
  pointIn,
  thicknessOf,
  turned,
} from './quads.js';

const LEAST_ROWS = 3;
const LONGEST_SCRAP = 4;
// In pitches of the rows.
const JOINING_GAP = 0.8;
const ROW_HEIGHT = 1.1;
const ROW_MARGIN = 0.15;

const isDigitColumn = ({vertical, text, box}) =>
  vertical &&
  box.height > 2 * box.width &&
  text.replace(/\D/g, '').length >= LEAST_ROWS &&
  !/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}¥￥]/u.test(text);

/** The middles of the rows and the usual distance between them, as fractions of the column. */
const rowsOf = ({chars}) => {
  const middles = chars
    .filter(({char}) => char.trim())
    .map(({start, end}) => (start + end) / 2);
  const pitches = middles.slice(1).map((middle, i) => middle - middles[i]);
  return {middles, pitch: pitches.sort((a, b) => a - b)[pitches.length >> 1]};
};

/** Other columns and scraps, nearest first, each boxed in the column's terms: x down it, y across. */
const piecesAround = (column, lines) => {
  const offset = ({y, height}) => Math.abs(y + height / 2 - 0.5);
  return lines
    .filter(({vertical, text}) => vertical || text.length <= LONGEST_SCRAP)
    .filter(({box}) => box.width < 3 * column.box.width + box.height / 4)
    .map(line => ({
      line,
      ...boxAround(line.quad.map(corner => placeIn(column.quad, corner))),
    }))
    .sort((a, b) => offset(a) - offset(b));
};

/** The pieces that follow one another across the column at `middle`, and how far they reach. */
const rowAt = (pieces, middle, gap) => {
  const row = {top: 0, bottom: 1, parts: []};
  for (const {line, x, y, width, height} of pieces) {
    if (
      x < middle &&
      middle < x + width &&
      y - row.bottom < gap &&
      row.top - y - height < gap
    ) {
      row.top = Math.min(row.top, y);
      row.bottom = Math.max(row.bottom, y + height);
      row.parts.push(line);
    }
  }
  return row;
};

/** Gives the quads of the rows, and the lines that they replace. */
export const rowsOfColumns = lines => {
  const replaced = new Set();
  const quads = [];
  const columns = lines
    .filter(isDigitColumn)
    .sort((a, b) => thicknessOf(a.quad) - thicknessOf(b.quad));
  for (const column of columns) {
    const {middles, pitch} = rowsOf(column);
    const pitchAcross =
      (pitch * lengthOf(column.quad)) / thicknessOf(column.quad);
    const pieces = piecesAround(column, lines);
    for (const middle of middles) {
      const {top, bottom, parts} = rowAt(
        pieces,
        middle,
        JOINING_GAP * pitchAcross,
      );
      const isKnown = quads.some(quad =>
        holds(quad, pointIn(column.quad, middle, 0.5)),
      );
      if (parts.length < 2 || isKnown) {
        continue;
      }
      parts.forEach(line => replaced.add(line));
      const row = partOf(column.quad, {
        start: middle - (ROW_HEIGHT * pitch) / 2,
        end: middle + (ROW_HEIGHT * pitch) / 2,
        top: top - ROW_MARGIN * pitchAcross,
        bottom: bottom + ROW_MARGIN * pitchAcross,
      });
      quads.push(turned(row, 3));
    }
  }
  return {quads, replaced};
};
