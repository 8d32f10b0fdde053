// On a tightly set receipt the detector may join digits downward, so that "2.96" over "4.98"
// comes out as the columns "24" and "9968". A column's glyphs show where the rows are.
import {holds, lengthOf, placeIn, pointIn, thicknessOf} from './quads.js';

const LEAST_ROWS = 3;
// In pitches of the rows.
const JOINING_GAP = 0.8;
const ROW_HEIGHT = 1.1;
const ROW_MARGIN = 0.15;

const medianOf = values =>
  [...values].sort((a, b) => a - b)[values.length >> 1];

const isColumn = ({quad, text, box}) =>
  box.height > 2 * box.width &&
  lengthOf(quad) > thicknessOf(quad) &&
  text.replace(/\D/g, '').length >= LEAST_ROWS &&
  !/[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}¥￥]/u.test(text);

/** The middles of the rows as fractions of the column, if its glyphs are evenly spaced. */
const rowsOf = ({chars}) => {
  const middles = chars
    .filter(({char}) => char.trim())
    .map(({start, end}) => (start + end) / 2);
  const pitch = medianOf(
    middles.slice(1).map((middle, i) => middle - middles[i]),
  );
  return {middles, pitch};
};

/** Gives the quads of the rows, and the lines that they replace. */
export const rowsOfColumns = lines => {
  const replaced = new Set();
  const quads = [];
  const columns = lines
    .filter(line => line.vertical && isColumn(line))
    .sort((a, b) => thicknessOf(a.quad) - thicknessOf(b.quad));
  const covered = point => quads.some(quad => holds(quad, point));
  for (const column of columns) {
    const {middles, pitch} = rowsOf(column);
    const pitchAcross =
      (pitch * lengthOf(column.quad)) / thicknessOf(column.quad);
    const pieces = lines
      .filter(
        line =>
          (line.vertical || line.text.length <= 4) &&
          line.box.width < 3 * column.box.width + line.box.height / 4,
      )
      .map(line => {
        const corners = line.quad.map(corner => placeIn(column.quad, corner));
        const [along, across] = [0, 1].map(axis =>
          corners.map(corner => corner[axis]),
        );
        return {
          line,
          start: Math.min(...along),
          end: Math.max(...along),
          near: Math.min(...across),
          far: Math.max(...across),
        };
      });
    for (const middle of middles.filter(
      at => !covered(pointIn(column.quad, at, 0.5)),
    )) {
      const inRow = pieces.filter(
        ({start, end}) => start < middle && end > middle,
      );
      let [near, far] = [0, 1];
      const joined = new Set();
      for (const piece of [...inRow].sort(
        (a, b) => Math.abs(a.near + a.far - 1) - Math.abs(b.near + b.far - 1),
      )) {
        if (
          piece.near - far < JOINING_GAP * pitchAcross &&
          near - piece.far < JOINING_GAP * pitchAcross
        ) {
          [near, far] = [Math.min(near, piece.near), Math.max(far, piece.far)];
          joined.add(piece.line);
        }
      }
      if (joined.size > 1) {
        joined.forEach(line => replaced.add(line));
        const [top, bottom] = [-1, 1].map(
          side => middle + (side * ROW_HEIGHT * pitch) / 2,
        );
        const [left, right] = [
          far + ROW_MARGIN * pitchAcross,
          near - ROW_MARGIN * pitchAcross,
        ];
        quads.push(
          [
            [top, left],
            [top, right],
            [bottom, right],
            [bottom, left],
          ].map(place => pointIn(column.quad, ...place)),
        );
      }
    }
  }
  return {quads, replaced};
};
