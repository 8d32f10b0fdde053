// What a number's own line shows it to be instead of a price.
import {
  IDENTIFIERS,
  SIZES,
  STREETS,
  STRICT_IDENTIFIERS,
} from '../data/words.js';

import {fold, isSpacedLetter, wordAfter, wordBefore} from './lexicon.js';
import {textBefore} from './lineText.js';
import {unitAfter} from './units.js';

const STREET_ENDING =
  /(?:stra(?:ss|ß)e|str\.|gasse|platz|straat|gracht|gatan|vagen|veien|gade|utca|nummer|nr\.?)[ :]*$/;
const OPENING_HOURS =
  /\b(?:open|opens|closed|closes|geoffnet|ouvert|abierto|aperto|horario|orario)(?: (?:at|from|until|ab|bis|des|a|de|dalle))?:? $/;
const CLOCK_TIME = /^(?:1?\d|2[0-4])\.(?:00|15|30|45)$/;
const TIMES_A_COUNT = /^ ?\d{1,3}(?![.,]\d\d(?!\d))(?:\D|$)/;

const isMeasured = (line, price, habits) => {
  const unit =
    !price.dashed && !price.unit && !price.sign && unitAfter(line, price.end);
  if (!unit) {
    return Boolean(price.sharesUnit);
  }
  const word = line.text.slice(unit.start, unit.end);
  // "S 3.50 M 4.25" is no length.
  const isSize =
    wordBefore(SIZES, line.folded, price.start, ' :') &&
    wordAfter(SIZES, line.folded, price.end);
  // A till closes a price with a tax letter, and "2,49 x 3" gives the price of one.
  const isTaxed =
    price.decimals === 2 &&
    /^[HRVWX]$/.test(word) &&
    unit.end === line.text.length;
  const isPriceOfOne =
    price.form === 'money' &&
    /^[x×]$/i.test(word) &&
    TIMES_A_COUNT.test(line.text.slice(unit.end, unit.end + 8));
  // Nothing is counted in thousands, so "8,000" and an ideograph is a price and its misread sign.
  const isMisreadSign =
    price.grouped && habits.magnitude >= 100 && /^[\u3040-\u9fff]$/.test(word);
  return !(isSize || isTaxed || isPriceOfOne || isMisreadSign);
};

const isInCode = (line, price) => {
  const before = textBefore(line, price.start);
  const after = line.text.slice(price.unitEnd, price.unitEnd + 2);
  if (price.form === 'money') {
    const isJoined =
      /\d[A-WYZ]$|[A-Z]{2}-$/.test(before) ||
      (/^-\d/.test(after) && !price.range);
    return isJoined && (price.grouped || price.factor > 0);
  }
  // A reader drops the space after a word, but a short run of letters makes a code: A4, SR06.
  const followsLetters =
    isSpacedLetter(before.at(-1)) &&
    !/\p{L}\p{Ll}{3}$|\p{Lu}{5}$/u.test(before);
  return (
    followsLetters ||
    (price.amount < 10 &&
      (before.at(-1) === '\ufffd' || after[0] === '\ufffd')) ||
    /\d\+$/.test(before) ||
    (/[A-Z\d]-$/.test(before) && !price.paired) ||
    (/^(?:[A-Za-z]\d|-[A-Za-z\d])/.test(after) && !price.range) ||
    (Boolean(price.sign) && /\d$/.test(before))
  );
};

const isNamed = (line, price, previous) => {
  const continuesName =
    (previous?.identifies ||
      (previous?.named && previous.end - previous.start > 1)) &&
    /^[ /-]$/.test(line.text.slice(previous.end, price.start));
  if (price.form === 'money') {
    const isTime =
      CLOCK_TIME.test(price.numeral) &&
      OPENING_HOURS.test(fold(textBefore(line, price.start)));
    return (
      isTime || wordBefore(STRICT_IDENTIFIERS, line.folded, price.start, ' .:')
    );
  }
  return (
    continuesName ||
    wordBefore(STRICT_IDENTIFIERS, line.folded, price.start, ' .:#') ||
    STREET_ENDING.test(
      line.folded.slice(Math.max(0, price.start - 12), price.start),
    ) ||
    (price.decimals === 0 && wordAfter(STREETS, line.folded, 0))
  );
};

// 八百円 is a price; 三元豚 is a breed of pig and 一品 a dish.
const isHanWord = (line, price) => {
  if (!price.han || /^\d/.test(price.numeral)) {
    return false;
  }
  const continues = /\p{L}/u.test(line.text[price.unitEnd] ?? '');
  return price.form === 'signed'
    ? price.numeral.length === 1 && continues && price.amount < 100
    : price.numeral.length < 2 ||
        price.amount < 100 ||
        price.amount % 10 !== 0 ||
        continues;
};

// "(1,12)" after a dish lists its allergens. In brackets a second price follows a first.
const isFootnote = (line, price, previous) =>
  line.text[price.start - 1] === '(' &&
  line.text[price.end] === ')' &&
  price.start > 1 &&
  !(previous && !previous.ruledOut) &&
  (price.form === 'plain'
    ? price.amount < 100
    : price.mark === ',' && /^\d\d?,1[0-4]$/.test(price.numeral));

export const isRuledOut = (line, price, previous, isNotPrice, habits) => {
  const isPercentage =
    /^ ?%/.test(line.text.slice(price.digitsEnd, price.digitsEnd + 2)) ||
    (!price.sign && /(?:^|[^\d ]|\D )%$/.test(textBefore(line, price.start)));
  if (
    isPercentage ||
    price.start < previous?.unitEnd ||
    isHanWord(line, price)
  ) {
    return true;
  }
  if (price.form === 'signed') {
    // A zero in front is what is left of a longer number, and "¥2992個" is a price run into a count.
    const runsIntoCount =
      price.end === price.digitsEnd &&
      /[個点本枚]/.test(line.text[price.end] ?? '');
    return (price.padded && price.decimals === 0) || runsIntoCount;
  }
  price.identifies = Boolean(isNamed(line, price, previous));
  // Such words also end the names of dishes, so the page has the last word.
  const name = wordBefore(IDENTIFIERS, line.folded, price.start, ' .:#');
  const isUnitOfPrevious =
    previous &&
    name?.start <= previous.end + 1 &&
    unitAfter(line, previous.end);
  price.named = price.form === 'plain' && Boolean(name) && !isUnitOfPrevious;
  return Boolean(
    price.identifies ||
    price.padded ||
    (isNotPrice(price.digitsStart) && !price.sign) ||
    isMeasured(line, price, habits) ||
    isInCode(line, price) ||
    isFootnote(line, price, previous),
  );
};
