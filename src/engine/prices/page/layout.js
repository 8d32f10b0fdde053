import {lengthOf, thicknessOf} from '../../ocr/quads.js';

// How many lines on either side, in order down the page, can be neighbours. It keeps a page's
// cost in step with its number of lines.
const NEIGHBOURS = 40;

export const median = values =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

export const ratio = (a, b) => Math.max(a, b) / Math.min(a, b);

// The angle of upright rows that a line implies. Vertical text runs a right angle from them.
const angleOf = ({quad, vertical}) =>
  Math.atan2(quad[1][1] - quad[0][1], quad[1][0] - quad[0][0]) -
  (vertical ? Math.PI / 2 : 0);

const turn = (from, to) => Math.atan2(Math.sin(to - from), Math.cos(to - from));

// Long lines show their direction best. A second look leaves out those that run another way.
const pageAngleOf = lines => {
  const meanOf = some => {
    let x = 0;
    let y = 0;
    for (const line of some) {
      const weight = (lengthOf(line.quad) / (thicknessOf(line.quad) || 1)) ** 2;
      x += weight * Math.cos(angleOf(line));
      y += weight * Math.sin(angleOf(line));
    }
    return Math.atan2(y, x);
  };
  const rough = meanOf(lines);
  const agreeing = lines.filter(
    line => Math.abs(turn(rough, angleOf(line))) < Math.PI / 4,
  );
  return agreeing.length ? meanOf(agreeing) : rough;
};

const cellOf = (line, index, angle) => {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const points = line.quad.map(([x, y]) => [
    x * cos + y * sin,
    y * cos - x * sin,
  ]);
  const side = (a, b) => [
    (points[a][0] + points[b][0]) / 2,
    (points[a][1] + points[b][1]) / 2,
  ];
  const [from, to] = [side(0, 3), side(1, 2)];
  const size = thicknessOf(line.quad) || 1;
  const run = to[0] - from[0];
  const isAcross = run > Math.abs(to[1] - from[1]);
  return {
    index,
    line,
    size,
    isAcross,
    left: isAcross ? from[0] : Math.min(...points.map(point => point[0])),
    right: isAcross ? to[0] : Math.max(...points.map(point => point[0])),
    middle: (from[1] + to[1]) / 2,
    // A curled or foreshortened page tilts each row by itself. Short lines do not show it.
    slope: isAcross && run > 4 * size ? (to[1] - from[1]) / run : 0,
  };
};

/** The stretch of a cell between two fractions of its length. */
export const partOfCell = (cell, [start, end]) => ({
  ...cell,
  left: cell.left + start * (cell.right - cell.left),
  right: cell.left + end * (cell.right - cell.left),
  middle:
    cell.middle +
    cell.slope * (cell.right - cell.left) * ((start + end) / 2 - 0.5),
});

const centreOf = cell => (cell.left + cell.right) / 2;

/** How far two cells are from sharing a row, in heights of the taller. */
export const rowOffset = (a, b) => {
  const longer = a.right - a.left > b.right - b.left ? a : b;
  const drift = longer.slope * (centreOf(b) - centreOf(a));
  return Math.abs(b.middle - a.middle - drift) / Math.max(a.size, b.size);
};

export const overlapsAcross = (a, b) => a.left < b.right && b.left < a.right;

/** Gives each entry's neighbours up and down the page. Entries have a `cell`. */
export const indexByRow = entries => {
  const sorted = [...entries].sort((a, b) => a.cell.middle - b.cell.middle);
  return (cell, reach) => {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
      const half = (low + high) >> 1;
      if (sorted[half].cell.middle < cell.middle) {
        low = half + 1;
      } else {
        high = half;
      }
    }
    return sorted
      .slice(Math.max(0, low - NEIGHBOURS), low + NEIGHBOURS)
      .filter(entry => Math.abs(entry.cell.middle - cell.middle) <= reach);
  };
};

const frameOf = (lines, angle) => {
  const cells = lines.map((line, index) => cellOf(line, index, angle));
  const near = indexByRow(cells.map(cell => ({cell})));
  const around = (cell, reach) =>
    near(cell, reach)
      .map(entry => entry.cell)
      .filter(other => other.index !== cell.index);
  const inRow = cell =>
    around(cell, 2 * cell.size).filter(
      other => other.isAcross && rowOffset(cell, other) < 0.55,
    );
  return {
    cells,
    around,
    /** The cells of a cell's row on its left, the nearest first. */
    before: cell =>
      inRow(cell)
        .filter(
          other =>
            centreOf(other) < cell.left &&
            other.right < centreOf(cell) + cell.size / 2,
        )
        .sort((a, b) => b.right - a.right),
    after: cell =>
      inRow(cell)
        .filter(other => centreOf(other) > cell.right)
        .sort((a, b) => a.left - b.left),
  };
};

/**
 * Places lines in the page's own frame, whatever its tilt. Gives a function from a line to the
 * frame in which it runs from left to right, so that rules for rows also serve vertical text.
 */
export const layOut = lines => {
  const angle = pageAngleOf(lines);
  const frames = [];
  return line => {
    const direction = angleOf(line) + (line.vertical ? Math.PI / 2 : 0);
    const quarters = Math.round(turn(angle, direction) / (Math.PI / 2)) & 3;
    frames[quarters] ??= frameOf(lines, angle + (quarters * Math.PI) / 2);
    return frames[quarters];
  };
};
