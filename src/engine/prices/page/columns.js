import {indexByRow, ratio} from './layout.js';

// In heights of the text: how far apart two rows of one column can be, and how far out of line.
const ROW_REACH = 9;
const EDGE_TOLERANCE = 0.7;

const isInsideLine = ({form, closes, start}) =>
  !closes && (form === 'plain' || (form === 'money' && start === 0));

const isAligned = (a, b) => {
  const rows = Math.abs(a.middle - b.middle);
  // Seen at an angle, a column leans.
  const tolerance = EDGE_TOLERANCE * Math.min(a.size, b.size) + 0.06 * rows;
  const left = Math.abs(a.left - b.left);
  const right = Math.abs(a.right - b.right);
  const centre = Math.abs(a.left + a.right - b.left - b.right) / 2;
  return (
    rows > 0.4 * Math.min(a.size, b.size) &&
    ratio(a.size, b.size) < 1.8 &&
    Math.min(left, right, centre) < tolerance
  );
};

/** Gives each candidate its `column`: the candidates in line with it, itself included,
 * from the top, and its `row` among them. */
export const findColumns = candidates => {
  const near = indexByRow(candidates);
  for (const candidate of [...candidates].sort(
    (a, b) => a.cell.middle - b.cell.middle,
  )) {
    const above = near(
      candidate.cell,
      ROW_REACH * candidate.cell.size,
    ).findLast(
      other =>
        other.column &&
        other.frame === candidate.frame &&
        isInsideLine(other) === isInsideLine(candidate) &&
        isAligned(other.cell, candidate.cell),
    );
    candidate.column = above?.column ?? [];
    candidate.row = candidate.column.push(candidate) - 1;
  }
};
