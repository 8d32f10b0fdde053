// A number with no sign and no cents has to earn its place as a price.
import {lazily} from '../notation/lexicon.js';
import {ratio} from './layout.js';
import {isPlausible, isWritten, isYear, middleOf} from './pageStyle.js';

const LEAST_CONFIDENCE = 0.7;
// Letters of other scripts are often read as one digit, and a lone number has nothing else to go by.
const LEAST_LONE_CONFIDENCE = 0.85;
// How many times dearer or cheaper a price can be than its list's middle one, and than a neighbour.
const LIST_SPREAD = 12;
const NEIGHBOUR_SPREAD = 4;
const FEW_LINES = 3;

// Of the numbers in a row the price comes last, unless they are the prices of several sizes.
const precedesPrice = price => {
  const {nextInRow: next, sign, cell} = price;
  if (!next || sign?.start > price.start) {
    return false;
  }
  if (next.sign) {
    return !sign || next.sign.start > next.start;
  }
  const spread = ratio(next.amount, price.amount);
  if (isWritten(next)) {
    return price.decimals > 0 || next.decimals === 0 || spread > 1.6;
  }
  // A weight stays with the name, well apart from the price.
  const endsName =
    price.hasOwnWords &&
    (price.lettered || next.cell.left - cell.right > 4 * cell.size);
  return (
    next.cell.index !== cell.index && (spread > NEIGHBOUR_SPREAD || endsName)
  );
};

const describeColumn = column => {
  const written = column.filter(isWritten);
  const plain = column.filter(price => price.form === 'plain' && !price.named);
  const share = test => plain.filter(test).length / plain.length;
  const isLabelled = share(price => price.labelled) >= 0.5;
  return {
    written: written.length,
    writtenMiddle: middleOf(written),
    plain: plain.length,
    plainMiddle: middleOf(plain),
    isLabelled,
    isAlone: share(price => price.alone) >= 0.8,
    closes: share(price => price.closes) >= 0.5,
    // Quantities are mostly 1, and vintages are years.
    holdsOtherNumbers:
      share(price => price.printed === 1) >= 0.5 ||
      share(price => isYear(price) && price.amount % 10 !== 0) >= 0.5 ||
      share(precedesPrice) > 0.5,
  };
};

export const standsOut = (price, page) =>
  price.alone &&
  price.confidence >= LEAST_LONE_CONFIDENCE &&
  price.cell.size >= 0.6 * page.tallest &&
  price.cell.size >= (page.tallAlone >= 3 ? 1 : 1.4) * page.textSize;

// Postal codes and article numbers end anyhow. Prices of five digits do not.
const isRound = ({amount, grouped}, habits) =>
  habits.countsInThousands
    ? amount % 50 === 0
    : grouped || amount < 10000 || [0, 50, 80, 90, 99].includes(amount % 100);

const joinsWrittenColumn = (price, column, {habits}) =>
  price.closes &&
  price.labelled &&
  !precedesPrice(price) &&
  (price.amount === 0 ||
    (isPlausible(price, habits) &&
      (price.priced ||
        ratio(price.amount, column.writtenMiddle) < NEIGHBOUR_SPREAD)));

const joinsPlainColumn = (price, column, page) => {
  const isNear = other =>
    other?.closes && ratio(price.amount, other.amount) < NEIGHBOUR_SPREAD;
  const fits =
    price.priced ||
    // A letter at its end may be a misread digit: 5S for 55.
    ratio(price.amount, column.plainMiddle) <
      (price.lettered ? NEIGHBOUR_SPREAD : LIST_SPREAD) ||
    (price.labelled &&
      [-1, 1].some(step => isNear(price.column[price.row + step])));
  const needed =
    column.isLabelled && (page.lineCount <= 20 || page.isReceipt) ? 2 : 3;
  return (
    isPlausible(price, page.habits) &&
    !column.holdsOtherNumbers &&
    fits &&
    // Where two columns of dishes were read as one line, the first column's prices do not end it.
    (price.closes ||
      (!column.closes && price.hasOwnWords && column.plain >= 4)) &&
    (page.isWrittenOut && !price.sign
      ? column.isLabelled && column.plain >= 4 && !page.isReceipt
      : (column.isLabelled || column.isAlone) && column.plain >= needed)
  );
};

// "Rocky road 12" is a price only in the thick of others like it.
const isAmongPrices = (price, column, page) =>
  !page.isReceipt &&
  price.closes &&
  column.plain + column.written >= 2 &&
  !column.holdsOtherNumbers &&
  [-1, 1]
    .map(step => price.column[price.row + step])
    .some(
      other =>
        other &&
        !other.named &&
        ratio(price.amount, other.amount) < 2 &&
        Math.abs(other.cell.middle - price.cell.middle) < 3 * price.cell.size,
    );

const standsByItself = (price, column, page) => {
  const isUnlikely =
    !price.closes ||
    price.lettered ||
    !isRound(price, page.habits) ||
    // Along a shelf, the next number is the next tag's.
    (precedesPrice(price) && !(price.alone && page.tallAlone >= 3)) ||
    (column.plain >= 3 && column.holdsOtherNumbers) ||
    (isYear(price) &&
      (page.habits.magnitude < 30 || price.amount % 10 !== 0) &&
      !standsOut(price, page));
  if (isUnlikely) {
    return false;
  }
  const isInList =
    price.labelled &&
    !(price.alone && price.printed < 10) &&
    !page.isWrittenOut &&
    page.listed >= 3 &&
    price.cell.size >= 0.25 * page.tallest &&
    ratio(price.amount, page.listedMiddle) < LIST_SPREAD / 2 &&
    // "Till: 12" is a field of a receipt.
    !(page.isReceipt && /: ?$/.test(price.text.text.slice(0, price.start)));
  const isUnderPicture =
    price.captioned &&
    price.confidence >= LEAST_LONE_CONFIDENCE &&
    !page.isWrittenOut &&
    !page.isReceipt &&
    page.pictured >= 4 &&
    price.cell.size >= 0.7 * page.tallest &&
    ratio(price.amount, page.picturedMiddle) < NEIGHBOUR_SPREAD;
  // "4-7" or "4.5/5" with nothing else to go by is hours or a score.
  const isSmallPair =
    (price.range || price.paired || price.nextInRow?.paired) &&
    price.printed < 10;
  const isAllThereIs =
    page.lineCount <= FEW_LINES && page.written === 0 && !isSmallPair;
  // Where tags print cents, two large digits alone are the cents of a price whose start was missed.
  const mayBeCents =
    page.withCents > 0 && price.decimals === 0 && price.printed < 100;
  const isOnTag =
    standsOut(price, page) &&
    !page.isReceipt &&
    page.withCents < 3 &&
    !mayBeCents &&
    (price.printed >= 10 || page.listed < 3);
  return isInList || isUnderPicture || isAllThereIs || isOnTag;
};

/** Gives the test for the plain numbers of a page. */
export const plainPriceTest = page => {
  const columnOf = lazily(describeColumn);
  return price => {
    const leastConfidence =
      price.printed < 10 ? LEAST_LONE_CONFIDENCE : LEAST_CONFIDENCE;
    const isCounted =
      price.counted && (page.isReceipt || price.column.length > 1);
    // "B12" before a name is a dish code, though B may stand for the sign.
    const isCode =
      price.leadsWords && !price.labelled && price.sign?.start === price.start;
    if (
      price.numbering ||
      isCode ||
      isCounted ||
      price.confidence < leastConfidence ||
      page.tillPrintsCents
    ) {
      return false;
    }
    const column = columnOf(price.column);
    if (price.named) {
      return isAmongPrices(price, column, page);
    }
    const isMarked =
      (price.vouched && !price.lettered) ||
      (price.closes && (price.priced || price.sign) && !precedesPrice(price));
    const isInColumn =
      column.written >= 2 && column.written >= column.plain
        ? joinsWrittenColumn(price, column, page)
        : joinsPlainColumn(price, column, page);
    return Boolean(
      isInColumn ||
      (price.sign && price.alone && page.lineCount === 1) ||
      (isPlausible(price, page.habits) &&
        (isMarked || standsByItself(price, column, page))),
    );
  };
};
