import {
  COUNTERS,
  IDENTIFIERS,
  PRICE_WORDS,
  RANGE,
  SIZES,
} from '../data/words.js';
import {findAmounts, unitAfter} from './amounts.js';
import {isSpacedLetter, wordAfter, wordBefore, wordsIn} from './lexicon.js';
import {findNotPrices} from './notPrices.js';
import {scaled} from './numerals.js';
import {countOfPrice, kindsOfPrice, unitOfPrice} from './qualifiers.js';

const LOOK_AROUND = 24;
const LEADER = /(?:[.·_-] ?){3}\s*$|[…⋯‥]\.*\s*$/;
// Two prices of one range or one row of sizes are seldom further apart than this.
const WIDEST_SPREAD = 8;

const textBefore = (line, index) =>
  line.text.slice(Math.max(0, index - LOOK_AROUND), index);

const isFirm = ({sign}) => Boolean(sign) && !sign.hint;

const isWhole = (list, text) =>
  wordsIn(list).startingAt(text, 0)?.end === text.length;

/** How a number is written, from the most like a price to the least. */
const formOf = (price, habits) => {
  if (isFirm(price)) {
    return 'signed';
  }
  const hasMinorUnits =
    price.decimals >= 2 && price.decimals === Math.max(2, habits.digits);
  const isWrittenAsMoney =
    hasMinorUnits ||
    price.factor ||
    (price.dashed && price.decimals === 0) ||
    (price.grouped && habits.magnitude >= 30) ||
    (price.decimals === 2 && habits.digits === 3);
  if (isWrittenAsMoney) {
    return 'money';
  }
  return price.decimals > 2 ? 'precise' : 'plain';
};

// "22-25 €", "45/55K" and "$5-8" print the sign or the multiplier once.
const shareAcrossRange = (line, low, high) => {
  const link = line.folded.slice(low.end, high.start).trim();
  const isRange =
    isWhole(RANGE, link) ||
    (low.dashed && link === '' && /\d-$/.test(textBefore(line, low.end)));
  if (
    (!isRange && link !== '/') ||
    (unitAfter(line, high.end)?.start === high.end && !high.sign)
  ) {
    return;
  }
  const lowAmount =
    high.factor && !low.factor && low.amount < 1000
      ? scaled(low.amount, high.factor)
      : low.amount;
  if (lowAmount >= high.amount || high.amount > lowAmount * WIDEST_SPREAD) {
    return;
  }
  if (lowAmount !== low.amount) {
    Object.assign(low, {amount: lowAmount, factor: high.factor});
  }
  if (!low.sign && high.sign?.start >= high.digitsEnd) {
    low.sign = high.sign;
  } else if (
    !high.sign &&
    low.sign?.end <= low.digitsStart &&
    !unitAfter(line, high.end)
  ) {
    high.sign = low.sign;
  }
  if (isRange) {
    low.range = 'from';
    high.range = 'upTo';
  }
  high.paired = true;
};

const isMeasured = (line, price) => {
  const unit = !price.dashed && unitAfter(line, price.end);
  if (!unit || price.unit) {
    return false;
  }
  const isLetter =
    unit.end - unit.start === 1 && isSpacedLetter(line.text[unit.start]);
  const isSizeRow =
    isLetter &&
    wordBefore(SIZES, line.folded, price.start, ' :') &&
    wordAfter(SIZES, line.folded, price.end);
  // A receipt closes a price with a tax letter, and "2,49 x 3" gives the price of one.
  const isTaxed =
    isLetter && price.decimals === 2 && /[RWVXH]/.test(line.text[unit.start]);
  const isMultiplied =
    /[x×]/.test(line.folded[unit.start]) &&
    isLetter !== null &&
    price.form === 'money' &&
    /^ ?\d{1,3}(?![.,]\d\d(?!\d))(?:\D|$)/.test(
      line.text.slice(unit.end, unit.end + 8),
    );
  const isNextLabel =
    price.form === 'money' &&
    price.grouped &&
    wordAfter(COUNTERS, line.folded, price.end);
  return !(isSizeRow || isTaxed || isMultiplied || isNextLabel);
};

const isInCode = (line, price) => {
  const before = textBefore(line, price.start);
  const after = line.text.slice(price.unitEnd, price.unitEnd + 4);
  if (price.form === 'money') {
    return (
      /(?:\d[A-Za-z]|\d[:/]\d{0,2}[A-Z])$/.test(before) && !/[xX]$/.test(before)
    );
  }
  // A reader drops the space after a word, but a short run of letters is a code: A4, B12, SR06.
  const followsLetters =
    isSpacedLetter(before.at(-1)) && !/\p{L}\p{Ll}{3}$/u.test(before);
  return (
    followsLetters ||
    (/[A-Z\d]-$/.test(before) !==
      Boolean(price.paired && /\d-$/.test(before)) &&
      !price.paired) ||
    (/^[A-Za-z]\d|^-[A-Za-z\d]/.test(after) && !price.range) ||
    (price.sign?.hint && /\d$/.test(before))
  );
};

const isNamed = (line, price) =>
  price.form === 'money' && !price.grouped
    ? wordBefore('# № tel kl version qty', line.folded, price.start, ' .:')
    : wordBefore(IDENTIFIERS, line.folded, price.start, ' .:#');

// 八百円 is a price; 三元豚 is a breed of pig and 一品 a dish.
const isHanWord = (line, price) => {
  const continues = /\p{L}/u.test(line.text[price.unitEnd] ?? '');
  if (/^\d/.test(price.numeral)) {
    return false;
  }
  return isFirm(price)
    ? price.numeral.length === 1 && continues && price.amount < 100
    : price.numeral.length < 2 ||
        price.amount < 100 ||
        price.amount % 10 !== 0 ||
        continues;
};

const isRuledOut = (line, price, isNotPrice) => {
  if (price.han && isHanWord(line, price)) {
    return true;
  }
  if (isFirm(price)) {
    return /^ ?%/.test(line.text.slice(price.digitsEnd, price.digitsEnd + 2));
  }
  return Boolean(
    (isNotPrice(price.digitsStart) && !price.sign) ||
    price.padded ||
    /(?:^|[^\d ]|\D )%$/.test(textBefore(line, price.start)) ||
    isMeasured(line, price) ||
    isInCode(line, price) ||
    isNamed(line, price),
  );
};

// Whether only prices, sizes and asides follow: a menu line ends in its price.
const closesLine = (line, price, next) => {
  const rest = line.folded.slice(price.unitEnd, next?.start);
  const words = rest.replace(/\([^()]*\)?|[^\p{L}\p{M}\d]/gu, ' ').trim();
  if (!next) {
    return words.length <= 1 || price.kinds.length > 0 || isWhole(SIZES, words);
  }
  const spread = next.amount / price.amount;
  return (
    next.closes &&
    (words === '' || isWhole(SIZES, words) || Boolean(price.range)) &&
    next.form === price.form &&
    spread < WIDEST_SPREAD / 2 &&
    spread > 2 / WIDEST_SPREAD
  );
};

/**
 * The numbers of a prepared line that may be prices, with what the line alone tells of each:
 * `form` is signed, money, plain or precise, `closes` says that it ends the line, and `vouched`
 * that a word, a unit or a dot leader marks it as a price.
 */
export const findCandidates = (line, habits) => {
  const amounts = findAmounts(line, habits);
  if (!amounts.length) {
    return [];
  }
  const isNotPrice = findNotPrices(line.folded);
  amounts.forEach(
    (price, i) => i > 0 && shareAcrossRange(line, amounts[i - 1], price),
  );
  amounts.forEach((price, i) => {
    const per = unitOfPrice(line, price, amounts[i + 1]);
    price.unit = per?.unit;
    price.unitEnd = per?.end ?? price.end;
    price.multiBuy = countOfPrice(line, price);
    price.form = formOf(price, habits);
    price.kinds = kindsOfPrice(line, price, amounts[i - 1], amounts[i + 1]);
  });
  const candidates = amounts.filter(
    (price, i) =>
      !(price.start < amounts[i - 1]?.unitEnd) &&
      !(amounts[i + 1]?.multiBuy?.start === price.start) &&
      !isRuledOut(line, price, isNotPrice),
  );
  for (let i = candidates.length - 1; i >= 0; i--) {
    const price = candidates[i];
    price.closes = closesLine(line, price, candidates[i + 1]);
    price.vouched = Boolean(
      LEADER.test(textBefore(line, price.start)) ||
      wordBefore(PRICE_WORDS, line.folded, price.start, ' :.=') ||
      price.kinds.some(kind => kind.endsWith('Tax')) ||
      (price.unit && !/^\d+$/.test(price.unit)),
    );
  }
  return candidates;
};
