import {PRICE_WORDS, RANGE, SIZES} from '../data/words.js';
import {findAmounts} from './amounts.js';
import {isOneOf, wordBefore} from './lexicon.js';
import {textBefore} from './lineText.js';
import {findNotPrices} from './notPrices.js';
import {scaled} from './numerals.js';
import {countOfPrice, kindsOfPrice, unitOfPrice} from './qualifiers.js';
import {isRuledOut} from './rulingOut.js';
import {isFirm} from './signs.js';
import {unitAfter} from './units.js';

// Too short for a dish: a currency or a unit in a script that could not be read.
const UNREAD_WORD = /^\ufffd{1,4}$/;
const LEADER = /(?:(?:[.·_-] ?){3}|[…⋯‥]\.*|\|)\s*$/;
// How many times dearer the top of a range, and the largest of a dish's sizes, can be.
const RANGE_SPREAD = 8;
const SIZE_SPREAD = 3;
const BOTTLE_SPREAD = 5;

/** How a number is written, from the most like a price to the least. */
const formOf = (price, habits) => {
  if (isFirm(price.sign)) {
    return 'signed';
  }
  const isWrittenAsMoney =
    price.decimals === 2 ||
    (price.decimals === 3 && habits.digits === 3) ||
    price.raised ||
    price.factor ||
    (price.dashed && price.decimals === 0) ||
    (price.grouped && habits.magnitude >= 30);
  if (isWrittenAsMoney) {
    return 'money';
  }
  return price.decimals > 2 ? 'precise' : 'plain';
};

// "22-25 €", "45/55K" and "$5-8" print the sign or the multiplier once.
const shareAcrossRange = (line, low, high, habits) => {
  const link = line.folded.slice(low.end, high.start).trim();
  const isRange = isOneOf(RANGE, link);
  const isNextSize =
    link === '' &&
    low.sign?.start === low.start &&
    high.end === line.text.length &&
    high.amount < low.amount * SIZE_SPREAD;
  if (!isRange && link !== '/' && !isNextSize) {
    return;
  }
  if (!high.sign && unitAfter(line, high.end)) {
    low.sharesUnit = !low.sign && low.decimals !== 2;
    return;
  }
  const factor =
    high.factor ?? (habits.countsInThousands && high.grouped && 1000);
  const takesFactor = factor && !low.factor && low.amount < 1000;
  const lowAmount = takesFactor ? scaled(low.amount, factor) : low.amount;
  high.paired = link === '/';
  if (lowAmount >= high.amount || high.amount > lowAmount * RANGE_SPREAD) {
    return;
  }
  if (takesFactor) {
    Object.assign(low, {amount: lowAmount, factor});
  }
  if (!low.sign && high.sign?.start >= high.digitsEnd) {
    low.sign = high.sign;
  } else if (!high.sign && low.sign?.end <= low.digitsStart) {
    high.sign = low.sign;
  }
  if (isRange) {
    low.range = 'from';
    high.range = 'upTo';
    high.paired = true;
  }
};

// Whether only prices, sizes and asides follow: a menu line ends in its price.
const closesLine = (line, price, next, {currency}) => {
  const rest = line.folded.slice(price.unitEnd, next?.start);
  const words = rest.replace(/\([^()]*\)?|[^\p{L}\p{M}\d\ufffd]/gu, ' ').trim();
  if (!next) {
    return (
      words.length <= 1 ||
      UNREAD_WORD.test(words) ||
      price.kinds.length > 0 ||
      isOneOf(SIZES, words)
    );
  }
  // "120 (€3)" gives one price in two currencies.
  if (
    words === '' &&
    /[(/|]/.test(rest) &&
    isFirm(next.sign) &&
    next.sign.currency !== currency
  ) {
    return true;
  }
  const spread = next.amount / price.amount;
  const isAlike =
    next.form === price.form &&
    Boolean(next.sign) === Boolean(price.sign) &&
    // A bottle costs four or five glasses, where a mark or a word shows that both are prices.
    spread <= (/[^ ]/.test(rest) ? BOTTLE_SPREAD : SIZE_SPREAD) &&
    spread >= 1 / SIZE_SPREAD;
  const isNextSize =
    /[ /|(]/.test(rest) && (words === '' || isOneOf(SIZES, words));
  // Two dishes side by side are often read as one line.
  const isNextDish =
    words.length > 1 &&
    price.start > 1 &&
    spread < 2 &&
    spread > 0.5 &&
    (price.vouched || price.amount >= 20);
  return (
    next.closes && isAlike && (isNextSize || isNextDish || Boolean(price.range))
  );
};

const touchesLetters = ({text}, {start, unitEnd}) =>
  /^(?:[A-Za-z+]| ?\ufffd)/.test(text.slice(unitEnd, unitEnd + 2)) ||
  text[start - 1] === '\ufffd';

const isVouchedFor = (line, price) =>
  Boolean(
    LEADER.test(textBefore(line, price.start)) ||
    wordBefore(PRICE_WORDS, line.folded, price.start, ' :.=') ||
    price.kinds.some(kind => kind.endsWith('Tax')) ||
    price.unit,
  );

/**
 * The numbers of a prepared line that may be prices, with what the line alone tells of each:
 * `form` is signed, money, plain or precise, `closes` says that it ends the line, and `vouched`
 *  that a word, a unit or a dot leader marks it as a price. A `lettered` one runs into a letter.
 */
export const findCandidates = (line, habits) => {
  const amounts = findAmounts(line, habits);
  if (!amounts.length) {
    return [];
  }
  amounts
    .slice(1)
    .forEach((high, i) => shareAcrossRange(line, amounts[i], high, habits));
  const isNotPrice = findNotPrices(line.folded);
  amounts.forEach((price, i) => {
    const per = unitOfPrice(line, price, amounts[i + 1]);
    price.unit = per?.unit;
    price.unitEnd = per?.end ?? price.end;
    price.form = formOf(price, habits);
    price.ruledOut = isRuledOut(
      line,
      price,
      amounts[i - 1],
      isNotPrice,
      habits,
    );
    price.multiBuy = !price.ruledOut && countOfPrice(line, price);
  });
  const candidates = amounts.filter(
    (price, i) =>
      !price.ruledOut &&
      amounts[i + 1]?.multiBuy?.start !== price.start &&
      // "3 for 2" is an offer with no price in it.
      !(price.form === 'plain' && price.multiBuy?.count === price.amount + 1),
  );
  for (let i = candidates.length - 1; i >= 0; i--) {
    const price = candidates[i];
    price.kinds = kindsOfPrice(
      line,
      price,
      candidates[i - 1],
      candidates[i + 1],
    );
    price.vouched = isVouchedFor(line, price);
    price.lettered = touchesLetters(line, price) && !price.kinds.length;
    price.closes = closesLine(line, price, candidates[i + 1], habits);
  }
  return candidates;
};
