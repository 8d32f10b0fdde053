// The premium search for a label: along the row, over wrapped lines, or around a tag's price.
import {isCurrency} from '../../money/currencies.js';
import {PRICE_WORDS} from '../data/words.js';
import {fold, lazily, wordAfter, wordBefore} from '../notation/lexicon.js';
import {overlapsAcross, partOfCell, ratio, rowOffset} from '../page/layout.js';
import {isName, isPriceWord, tidy} from './wording.js';

const MAX_WRAPPED_LINES = 2;
const LEAST_CONFIDENCE = 0.6;
const RUNS_ON =
  /(?:[,&+/-]| (?:and|or|with|und|oder|mit|et|ou|avec|de|y|con|e|com))$/;
const CARRIES_ON = /^[\p{Ll}&]/u;

const widthOf = cell => cell.right - cell.left;

const isCaption = name => {
  const folded = fold(name);
  return (
    /^per /.test(folded) ||
    wordAfter(PRICE_WORDS, folded, 0) ||
    wordBefore(PRICE_WORDS, folded, folded.length)
  );
};

const wrapsInto = (upper, lower, priceCell) => {
  const upperText = upper.line.text.trim();
  const isNextLine =
    lower.middle - upper.middle < 1.6 * upper.size &&
    ratio(upper.size, lower.size) < 1.3 &&
    Math.abs(upper.left - lower.left) < 1.5 * upper.size;
  // A name breaks when it has filled its width, while a description below it is longer than it.
  const isLonger = widthOf(upper) > widthOf(lower) && !/[.!]$/.test(upperText);
  const reachesPrice =
    priceCell.left - upper.right < 4 * upper.size &&
    widthOf(upper) > 1.5 * widthOf(lower);
  const isLastRow =
    lower.index !== priceCell.index &&
    upper.right < priceCell.left &&
    rowOffset(lower, priceCell) < 0.5;
  return (
    isNextLine &&
    (RUNS_ON.test(upperText) ||
      (isLonger &&
        (CARRIES_ON.test(lower.line.text) || (reachesPrice && isLastRow))))
  );
};

/**
 * `pricedLines` maps each line that holds a price to the name that it holds too.
 * Gives a function from an item and its own name to its label's parts, as {index, text}.
 */
export const createLinker = (items, lines, frameOf, pricedLines) => {
  const nameOf = lazily(index => {
    const name = pricedLines.get(index) ?? tidy(lines[index].text);
    return isName(name) &&
      !isCurrency(name) &&
      lines[index].confidence >= LEAST_CONFIDENCE
      ? name
      : '';
  });
  const isFreeName = cell =>
    cell.isAcross && !pricedLines.has(cell.index) && nameOf(cell.index) !== '';
  const placeOf = ({lineIndex, span}) => {
    const frame = frameOf(lines[lineIndex]);
    return {frame, cell: partOfCell(frame.cells[lineIndex], span)};
  };

  // The name on a price's left, past dot leaders, quantities and the prices of other sizes.
  const inRow = lazily(item => {
    const {frame, cell} = placeOf(item);
    const row = frame.before(cell).filter(other => nameOf(other.index));
    const stacked = row.filter(other => overlapsAcross(other, row[0]));
    const run = stacked
      .sort((a, b) => rowOffset(a, cell) - rowOffset(b, cell))
      .slice(0, 1);
    for (const other of row.filter(
      some => some.right < run[0].left + some.size / 2,
    )) {
      // Short names are spaced out to fill their column, a box for each character.
      const reach = other.line.chars.length <= 2 ? 4 : 1.2;
      if (
        !isFreeName(other) ||
        run[0].left - other.right > reach * other.size ||
        other.right > run[0].left + other.size / 2
      ) {
        break;
      }
      run.unshift(other);
    }
    return run;
  });
  const taken = new Set(
    items.flatMap(item =>
      pricedLines.get(item.lineIndex)
        ? []
        : inRow(item).map(({index}) => index),
    ),
  );
  const isSpare = cell => isFreeName(cell) && !taken.has(cell.index);

  // Elsewhere the name is wherever there was room: a near, long line of large words, most often above.
  const nearby = (cell, frame) => {
    const distanceTo = other =>
      Math.max(0, other.left - cell.right, cell.left - other.right) / 2 +
      Math.abs(other.middle - cell.middle) *
        (other.middle > cell.middle + cell.size / 2 ? 1.5 : 1);
    const lettersOf = other =>
      nameOf(other.index)
        .replace(/\P{L}/gu, '')
        .replace(/\p{Lo}/gu, '..').length;
    const meritOf = lazily(
      other =>
        (other.size *
          Math.min(12, lettersOf(other)) *
          other.line.confidence ** 4) /
        (distanceTo(other) + cell.size / 2),
    );
    return frame
      .around(cell, 4 * cell.size)
      .filter(
        other =>
          isSpare(other) &&
          distanceTo(other) < 6 * cell.size &&
          !isCaption(nameOf(other.index)),
      )
      .sort((a, b) => meritOf(b) - meritOf(a))
      .slice(0, 1);
  };

  const wrapped = (from, direction, cell, frame, left = MAX_WRAPPED_LINES) => {
    const stepTo = other => (other.middle - from.middle) * direction;
    const [next] = frame
      .around(from, 2 * from.size)
      .filter(
        other => stepTo(other) > from.size / 2 && overlapsAcross(other, from),
      )
      .sort((a, b) => stepTo(a) - stepTo(b));
    const wraps =
      left > 0 &&
      next &&
      isSpare(next) &&
      (direction > 0
        ? wrapsInto(from, next, cell)
        : wrapsInto(next, from, cell));
    return wraps
      ? [next, ...wrapped(next, direction, cell, frame, left - 1)]
      : [];
  };

  return (item, ownName) => {
    const {frame, cell} = placeOf(item);
    const own = frame.cells[item.lineIndex];
    const row = ownName ? [own] : inRow(item);
    // "Price" alone beside a tag's price leaves the name to be found, while "Total" is a label.
    const isUnnamed =
      !row.length ||
      (items.length <= 3 &&
        row.length === 1 &&
        isPriceWord(nameOf(row[0].index)) &&
        cell.size > 1.5 * row[0].size);
    // A row whose words could not be read has its name all the same, and must not borrow another's.
    const isUnread =
      !row.length &&
      items.length > 3 &&
      frame.before(cell).some(({line}) => /^$|[\p{Lo}\ufffd]/u.test(line.text));
    const core = isUnnamed && !isUnread ? nearby(cell, frame) : row;
    if (!core.length) {
      return [];
    }
    const above = wrapped(core[0], -1, cell, frame).reverse();
    // Words under a line that ends in its price are a description.
    const below = pricedLines.has(core[0].index)
      ? []
      : wrapped(core[0], 1, cell, frame);
    const textOf = ({index, line}, isWrapped) =>
      isWrapped && !pricedLines.has(index) ? line.text.trim() : nameOf(index);
    return [...above, ...core, ...below].map((part, i, parts) => ({
      index: part.index,
      text: part === own ? ownName : textOf(part, i < parts.length - 1),
    }));
  };
};
