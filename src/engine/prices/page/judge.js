// Decides which numbers are prices. A sign or cents nearly settle it; a plain number must earn it.
import {lazily} from '../notation/lexicon.js';
import {median, ratio} from './layout.js';

// A reading with a digit less sure than this is not shown.
const LEAST_CONFIDENCE = 0.5;
const LEAST_PLAIN_CONFIDENCE = 0.7;
// Prices of one list are seldom further than this from its middle one.
const LIST_SPREAD = 12;
const ROW_SPREAD = 4;
const FEW_LINES = 3;
const BOTTLE_SIZES = [0.1, 0.2, 0.25, 0.3, 0.33, 0.4, 0.5, 0.7, 0.75];

const isWritten = ({form}) => form === 'signed' || form === 'money';

const isYear = ({amount, decimals, grouped, guess}) =>
  decimals === 0 && !grouped && !guess && amount >= 1900 && amount <= 2040;

const isPlausible = ({amount, form, decimals}, {habits}) =>
  form === 'money'
    ? amount <= habits.dearest * 100
    : amount >= habits.cheapest && amount <= habits.dearest && decimals <= 2;

// Where a euro buys thousands of units, nothing costs 48,213.
const isRound = ({amount}, {habits}) =>
  habits.magnitude < 1000 || amount % 50 === 0;

const countsUp = column => {
  const steps = column
    .slice(1)
    .filter((price, i) => price.printed - column[i].printed === 1);
  return column.length >= 3 && steps.length >= 0.7 * (column.length - 1);
};

const summarise = column => {
  const written = column.filter(isWritten);
  const plain = column.filter(price => !isWritten(price) && !price.named);
  const share = test => plain.filter(test).length / plain.length;
  return {
    written: written.length,
    writtenMiddle: median(written.map(({amount}) => amount)),
    withCents: written.filter(({decimals}) => decimals === 2).length,
    plain: plain.length,
    plainMiddle: median(plain.map(({amount}) => amount)),
    isLabelled: share(price => price.labelled) >= 0.5,
    isAlone: share(price => price.alone) >= 0.8,
    closes: share(price => price.closes) >= 0.5,
    // Dish numbers count up, quantities are mostly 1, and vintages are years.
    isNumbering:
      countsUp(plain) ||
      share(price => price.printed === 1) >= 0.5 ||
      share(isYear) > 0.6 ||
      share(precedesPrice) > 0.5,
  };
};

// Of the numbers in a row the price comes last, unless they are the prices of several sizes.
function precedesPrice(price) {
  const next = price.nextInRow;
  return Boolean(
    next &&
    (isWritten(next)
      ? (!next.sign?.hint &&
          (next.decimals !== 2 ||
            price.decimals > 0 ||
            ratio(next.amount, price.amount) > 1.6)) ||
        next.form === 'signed'
      : ratio(next.amount, price.amount) > ROW_SPREAD),
  );
}

const describePage = (candidates, lines, habits) => {
  const written = candidates.filter(isWritten);
  const plain = candidates.filter(
    price => !isWritten(price) && !price.named && isPlausible(price, {habits}),
  );
  const listed = plain.filter(
    price => price.closes && price.labelled && !isYear(price),
  );
  const withCents = written.filter(({decimals}) => decimals >= 2);
  const alone = plain.filter(
    price => price.alone && price.printed >= 10 && price.confidence > 0.9,
  );
  const tallest = Math.max(
    0,
    ...[...written, ...alone].map(({cell}) => cell.size),
  );
  const textSizes = lines.filter(({text}) => /\D\D/.test(text) || !text);
  return {
    habits,
    lineCount: lines.length,
    written: written.length,
    listed: listed.length,
    listedMiddle: median(listed.map(({amount}) => amount)),
    centsMiddle: median(withCents.map(({amount}) => amount)),
    // A till prints every amount alike, so where it prints cents no plain number is one.
    printsCents: withCents.length >= 3 && withCents.length > listed.length,
    isWrittenOut: written.length >= 2 && written.length >= listed.length,
    tallest,
    tallAlone: alone.filter(({cell}) => cell.size > 0.75 * tallest).length,
    textSize: median(textSizes.map(line => line.size)) ?? 0,
    columnOf: lazily(summarise),
  };
};

const isProminent = (price, page) =>
  price.alone &&
  price.cell.size >= 0.6 * page.tallest &&
  price.cell.size >= (page.tallAlone >= 3 ? 1 : 1.4) * page.textSize;

// A point is small, and lights and seven-segment displays lose it: 2667 beside 24.38.
const lostItsPoint = (price, page) =>
  price.alone &&
  price.decimals === 0 &&
  price.amount >= 100 &&
  page.habits.digits === 2 &&
  ratio(price.amount / 100, page.centsMiddle) < ROW_SPREAD &&
  isProminent(price, page) &&
  page.written < 4;

const standsInColumn = (price, page) => {
  const column = page.columnOf(price.column);
  if (column.written >= 2 && column.written >= column.plain) {
    const fits =
      price.amount === 0 ||
      (isPlausible(price, page) &&
        ratio(price.amount, column.writtenMiddle) <
          (price.priced ? Infinity : ROW_SPREAD));
    const isTill = column.withCents === column.written && page.isReceipt;
    return (
      price.closes && price.labelled && fits && !isTill && !precedesPrice(price)
    );
  }
  return (
    isPlausible(price, page) &&
    !column.isNumbering &&
    !(page.printsCents && page.isReceipt) &&
    ratio(price.amount, column.plainMiddle) <
      LIST_SPREAD * (price.priced ? 10 : 1) &&
    (price.closes || (!column.closes && price.labelled && column.plain >= 4)) &&
    (column.isLabelled
      ? column.plain >= (page.isWrittenOut ? 4 : 2)
      : column.isAlone && column.plain >= 3 && !page.isWrittenOut)
  );
};

const isPlainPrice = (price, page) => {
  if (price.named || price.confidence < LEAST_PLAIN_CONFIDENCE) {
    return false;
  }
  if (standsInColumn(price, page)) {
    return true;
  }
  const isMarked =
    price.vouched || (price.closes && (price.priced || Boolean(price.sign)));
  if (!isPlausible(price, page) || (page.printsCents && page.isReceipt)) {
    return false;
  }
  if (isMarked) {
    return !precedesPrice(price) || price.vouched;
  }
  const isUnlikely =
    !price.closes ||
    !isRound(price, page) ||
    precedesPrice(price) ||
    (isYear(price) &&
      (page.habits.magnitude < 30 || price.amount % 10 !== 0) &&
      !isProminent(price, page)) ||
    (price.column.length >= 3 && page.columnOf(price.column).isNumbering);
  if (isUnlikely) {
    return false;
  }
  const isInList =
    price.labelled &&
    !page.isWrittenOut &&
    page.listed >= 3 &&
    ratio(price.amount, page.listedMiddle) < LIST_SPREAD / 2;
  const isAllThereIs = page.lineCount <= FEW_LINES && page.written === 0;
  return (
    isInList ||
    isAllThereIs ||
    (isProminent(price, page) && !page.isReceipt && !page.printsCents)
  );
};

const isBottleSize = price =>
  BOTTLE_SIZES.includes(price.amount) &&
  price.nextInRow?.amount > 3 * price.amount;

const isPrice = (price, page) => {
  if (price.confidence < LEAST_CONFIDENCE) {
    return false;
  }
  switch (price.form) {
    case 'signed':
      return true;
    case 'money':
      return (
        isPlausible(price, page) &&
        !price.counted &&
        (page.isReceipt || !isBottleSize(price))
      );
    case 'precise':
      // A till may print the price of one to more decimals: 1 X 36.0000.
      return (
        /[x×@] ?$/.test(
          price.text.folded.slice(Math.max(0, price.start - 2), price.start),
        ) || Boolean(price.unit)
      );
    default:
      return (
        !price.counted &&
        (isPlainPrice(price, page) ||
          (Boolean(price.sign) && price.alone && page.lineCount === 1))
      );
  }
};

export const choosePrices = (candidates, lines, habits, isReceipt) => {
  const page = {...describePage(candidates, lines, habits), isReceipt};
  return candidates.flatMap(price => {
    if (price.form === 'plain' && lostItsPoint(price, page)) {
      return {
        ...price,
        amount: price.amount / 100,
        guess: {reason: 'cents', alternative: price.amount},
      };
    }
    return isPrice(price, page) ? price : [];
  });
};
