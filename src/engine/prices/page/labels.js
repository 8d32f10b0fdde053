import {PRICE_WORDS, QUALIFIERS, SIZES} from '../data/words.js';
import {fold, lazily, wordsIn} from '../notation/lexicon.js';
import {MAX_LINE_LENGTH} from '../notation/lineText.js';
import {overlapsAcross, partOfCell, ratio} from './layout.js';

const MAX_WRAPPED_LINES = 2;
const EDGE_CLUTTER =
  /^[\s.,:;·•…⋯_*|=/~)）\]-]+|[\s.,:;·•…⋯_*|=/~@+(（[\p{Sc}-]+$/gu;
const RUNS_ON = /[,&+/-]$/;

const tidy = text => {
  const label = text.slice(0, MAX_LINE_LENGTH).replace(EDGE_CLUTTER, '');
  const isWords =
    /[\p{L}\ufffd].*[\p{L}\p{M}\ufffd]|\p{Lo}/u.test(label) &&
    !/^([eo])\1+$/i.test(label);
  return isWords || isOneOf(SIZES, label) ? label : '';
};

function isOneOf(list, text) {
  return wordsIn(list).startingAt(fold(text), 0)?.end === text.length;
}

// "Large", "税込" or "Price" says something of a price, but not what it is for.
const isAside = text =>
  [
    SIZES,
    QUALIFIERS.withTax.before,
    QUALIFIERS.beforeTax.before,
    QUALIFIERS.from.before,
    RANGE_WORDS,
  ].some(list => isOneOf(list, text));
const RANGE_WORDS = 'to bis';

const textBetween = ({chars}, from, to) =>
  chars
    .filter(
      ({start, end}) => (start + end) / 2 > from && (start + end) / 2 < to,
    )
    .map(({char}) => char)
    .join('');

/** The label of each of a line's items, from that line alone. */
const labelsInLine = (line, items) => {
  const stretches = [...items, null].map((item, i) =>
    tidy(textBetween(line, items[i - 1]?.span[1] ?? -1, item?.span[0] ?? 2)),
  );
  const pricesLead = !stretches[0] && stretches.at(-1);
  let name = '';
  return items.map((_, i) => {
    const own = stretches[pricesLead ? i + 1 : i];
    if (own && !isAside(own)) {
      name = own;
      return own;
    }
    return [name, own].filter(Boolean).join(' ');
  });
};

const createLinker = (lines, frameOf, pricedLines) => {
  const wordsOf = lazily(index =>
    pricedLines.has(index) ? '' : tidy(lines[index].text),
  );
  const isWords = cell => cell.isAcross && wordsOf(cell.index) !== '';

  // The words on a price's left, past dot leaders, quantities and the prices of other sizes.
  const inRow = (cell, frame) => {
    const row = frame.before(cell);
    const first = row.findIndex(
      other => isWords(other) || pricedLines.get(other.index),
    );
    if (first < 0 || !isWords(row[first])) {
      return row.slice(first, first + 1).filter(() => first >= 0);
    }
    const run = [row[first]];
    for (const other of row.slice(first + 1)) {
      // Short names are spaced out to fill their column, a box for each character.
      const reach = lines[other.index].chars.length <= 2 ? 4 : 1.2;
      if (!isWords(other) || run[0].left - other.right > reach * other.size) {
        break;
      }
      run.unshift(other);
    }
    return run;
  };

  // On a tag the name is wherever there is room: the nearest long line of large words.
  const nearby = (cell, frame) => {
    const distanceTo = other =>
      Math.max(0, other.left - cell.right, cell.left - other.right) +
      Math.abs(other.middle - cell.middle) *
        (other.middle > cell.middle + cell.size / 2 ? 1.5 : 1);
    const merit = other =>
      (other.size * Math.min(12, wordsOf(other.index).length)) /
      (distanceTo(other) + cell.size);
    return frame
      .around(cell, 4 * cell.size)
      .filter(
        other =>
          isWords(other) &&
          distanceTo(other) < 6 * cell.size &&
          !isOneOf(PRICE_WORDS, wordsOf(other.index)),
      )
      .sort((a, b) => merit(b) - merit(a))
      .slice(0, 1);
  };

  const wrapsInto = (upper, lower, frame) => {
    const pitch = (lower.middle - upper.middle) / upper.size;
    const runsOn =
      RUNS_ON.test(upper.line.text.trim()) ||
      /^[\p{Ll}&(]/u.test(lower.line.text);
    // A line that fills the width to the price had to break.
    const isFull =
      upper.right - upper.left > 1.5 * (lower.right - lower.left) &&
      frame
        .after(lower)
        .some(
          other =>
            pricedLines.has(other.index) &&
            other.left - upper.right < 4 * upper.size,
        );
    return (
      pitch > 0.5 &&
      pitch < 1.5 &&
      ratio(upper.size, lower.size) < 1.25 &&
      overlapsAcross(upper, lower) &&
      Math.abs(upper.left - lower.left) < 1.5 * upper.size &&
      (runsOn || isFull)
    );
  };

  const wrapped = (cell, frame, isAbove) => {
    const found = [];
    for (let at = cell; at && found.length < MAX_WRAPPED_LINES;) {
      const from = at;
      at = frame
        .around(from, 2 * from.size)
        .find(
          other =>
            isWords(other) &&
            (isAbove
              ? wrapsInto(other, from, frame)
              : wrapsInto(from, other, frame)) &&
            !pricedLines.has(frame.after(other)[0]?.index),
        );
      found.push(...(at ? [at] : []));
    }
    return isAbove ? found.reverse() : found;
  };

  return (item, own) => {
    const frame = frameOf(lines[item.lineIndex]);
    const line = frame.cells[item.lineIndex];
    const cell = partOfCell(line, item.span);
    const isNamed = own && !isAside(own) && !isOneOf(PRICE_WORDS, own);
    const row = isNamed ? [line] : inRow(cell, frame);
    const core = row.length ? row : nearby(cell, frame);
    if (!core.length) {
      return null;
    }
    const cells = [
      ...wrapped(core[0], frame, true),
      ...core,
      ...wrapped(core[0], frame, false),
    ];
    const textOf = other =>
      other === line
        ? own
        : pricedLines.get(other.index) || other.line.text.trim();
    const parts = [...cells.map(textOf), isNamed ? '' : own];
    return {
      label: tidy(
        parts
          .filter(Boolean)
          .map((part, i) => (i < cells.length - 1 ? part : tidy(part)))
          .join(' '),
      ),
      labelLines: [
        ...cells.map(({index}) => index),
        ...(own && !isNamed ? [line.index] : []),
      ],
    };
  };
};

/** Adds `label` and `labelLines`: from the price's own line, or in premium from anywhere on the page. */
export const labelItems = (items, lines, frameOf, premium) => {
  const byLine = new Map();
  items.forEach(item =>
    byLine.set(item.lineIndex, [...(byLine.get(item.lineIndex) ?? []), item]),
  );
  const ownLabels = new Map();
  const pricedLines = new Map();
  for (const [index, inLine] of byLine) {
    const labels = labelsInLine(lines[index], inLine);
    inLine.forEach((item, i) => ownLabels.set(item, labels[i]));
    pricedLines.set(index, isAside(labels.at(-1)) ? '' : labels.at(-1));
  }
  const link = premium && createLinker(lines, frameOf, pricedLines);
  return items.map(item => {
    const own = ownLabels.get(item);
    return {
      ...item,
      label: own || null,
      labelLines: own ? [item.lineIndex] : [],
      ...(link && link(item, own)),
    };
  });
};
