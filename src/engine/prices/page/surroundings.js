// What the lines around a number say of it.
import {
  IDENTIFIERS,
  MEASURE_HEADINGS,
  PRICE_WORDS,
  QUANTITY_HEADINGS,
} from '../data/words.js';
import {isOneOf, lazily, wordBefore} from '../notation/lexicon.js';
import {textBefore} from '../notation/lineText.js';
import {spanOf} from './items.js';
import {indexByRow, overlapsAcross, partOfCell, rowOffset} from './layout.js';

const WORDS = /[\p{L}\ufffd]/u;

// A line that gave no text is taken for words in a script that could not be read.
const holdsWords = ({text}) => text === '' || WORDS.test(text);

const endsIn = (list, {folded}) =>
  wordBefore(list, folded, folded.length, ' .:#');

// Several headings are often read as one line, so each word is tried where it stands.
const headsNonPrices = (heading, text, cell) =>
  isOneOf(MEASURE_HEADINGS, text.folded.replace(/^[( ]+|[.:) ]+$/g, '')) ||
  [...text.folded.matchAll(/[^ .:()]+/g)].some(
    ({0: word, index}) =>
      isOneOf(QUANTITY_HEADINGS, word) &&
      overlapsAcross(
        partOfCell(heading, spanOf(text, index, index + word.length)),
        cell,
      ),
  );

const isUnderHeading = ({cell, frame}, texts) =>
  frame
    .around(cell, 4 * cell.size)
    .some(
      other =>
        other.middle < cell.middle - cell.size / 2 &&
        overlapsAcross(other, cell) &&
        headsNonPrices(other, texts[other.index], cell),
    );

// The next number to the right, unless words come between, as they do before another column's price.
const nextInRow = ({cell, frame, currency}, near, texts) => {
  const [next] = near(cell, cell.size)
    .filter(
      other =>
        other.frame === frame &&
        other.currency === currency &&
        other.cell.left > cell.left &&
        other.cell.size > 0.6 * cell.size &&
        (other.closes || other.form !== 'plain') &&
        rowOffset(cell, other.cell) < 0.5,
    )
    .sort((a, b) => a.cell.left - b.cell.left);
  const isParted = other =>
    other.left < next.cell.left - cell.size &&
    texts[other.index].text.length > 2 &&
    holdsWords(texts[other.index]);
  const hasOwnName =
    next &&
    next.cell.index !== cell.index &&
    /\p{L}{3}|\p{Lo}/u.test(textBefore(next.text, next.start));
  return next && !hasOwnName && !frame.after(cell).some(isParted)
    ? next
    : undefined;
};

// On a menu of pictures the price stands centred above or below the name.
const isCaptioned = ({cell, frame}, texts) =>
  frame
    .around(cell, 2 * cell.size)
    .some(
      other =>
        holdsWords(texts[other.index]) &&
        Math.abs(other.left + other.right - cell.left - cell.right) <
          2 * cell.size,
    );

// 12 follows 11, and 7.10 follows 7.9.
const lastCount = ({numeral, decimals, printed}) =>
  decimals ? Number(numeral.slice(-decimals)) : printed;

// Dish numbers count up and stand before the names. A few prices may count up by chance.
const numbersDishes = column => {
  const steps = column
    .slice(1)
    .filter((price, i) => lastCount(price) - lastCount(column[i]) === 1);
  const leading = column.filter(
    price => price.leadsWords || !price.labelled || !price.closes,
  );
  return (
    column.length >= 3 &&
    steps.length >= 0.7 * (column.length - 1) &&
    (column.length >= 6 || leading.length > column.length / 2)
  );
};

/**
 * Adds to each candidate without a sign: `nextInRow`, and `counted` if its column is headed as
 * something else. Plain numbers also learn whether words on their left make them `labelled`,
 * `named` ("Table") or `priced` ("Total"), and whether they are `captioned`, `numbering` or `leadsWords`.
 */
export const describeSurroundings = (candidates, texts) => {
  const isCounted = lazily(([top]) => isUnderHeading(top, texts));
  const unsigned = candidates.filter(({form}) => form !== 'signed');
  for (const price of unsigned) {
    price.counted = isCounted(price.column);
    if (price.form === 'plain') {
      price.hasOwnWords = WORDS.test(price.text.text.slice(0, price.start));
      const left =
        !price.hasOwnWords &&
        price.frame
          .before(price.cell)
          .find(({index}) => holdsWords(texts[index]));
      price.labelled = price.hasOwnWords || Boolean(left);
      price.leadsWords = price.frame
        .after(price.cell)
        .some(({index}) => holdsWords(texts[index]));
      price.captioned = price.alone && isCaptioned(price, texts);
      price.named ||= Boolean(left && endsIn(IDENTIFIERS, texts[left.index]));
      price.priced = Boolean(left && endsIn(PRICE_WORDS, texts[left.index]));
    }
  }
  const isNumbering = lazily(numbersDishes);
  unsigned.forEach(price => (price.numbering = isNumbering(price.column)));
  const near = indexByRow(candidates.filter(({numbering}) => !numbering));
  unsigned.forEach(price => (price.nextInRow = nextInRow(price, near, texts)));
};
