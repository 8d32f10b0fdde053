import {PER} from '../data/words.js';
import {habitsOf} from './currencyHabits.js';
import {isSpacedLetter, skipAhead, wordAfter} from './lexicon.js';
import {addRaisedCents, findNumbers} from './numbers.js';
import {readNumeral, scaled} from './numerals.js';
import {signAfter, signBefore} from './signs.js';
import {unitAfter} from './units.js';

const CARATS =
  /(?:gold|vang|emas|oro) (?:1[048]|2[24])k|(?:1[048]|2[24])k (?:gold|emas)/;
const LEADS_ITS_NUMBER = /[$£¥₩₹₱฿]/;

const isDigits = (number, pattern) =>
  Boolean(number) && pattern.test(number.numeral);

// 45K, 1,5jt and 1tr2, where the digits after the word are its decimals.
const takeMultiplier = (line, price, next, habits) => {
  const word = habits.multipliers.startingAt(
    line.folded,
    skipAhead(line.text, price.end),
  );
  const isLetter = word?.end - word?.start === 1;
  const isInFull =
    /\d{4}|[.,]\d{3}$/.test(price.numeral) &&
    habits.signs.startingAt(line.folded, word?.start);
  const isGold =
    word &&
    CARATS.test(line.folded.slice(Math.max(0, price.start - 5), word.end + 5));
  if (
    !word ||
    isGold ||
    isInFull ||
    (isLetter &&
      !price.sign &&
      !(habits.countsInThousands && word.value === 1e3)) ||
    // After a space or before more text, M is a size.
    (isLetter &&
      word.value > 1e3 &&
      (word.start > price.end || word.end < line.text.length))
  ) {
    return false;
  }
  price.factor = word.value;
  price.end = word.end;
  const isAttached =
    next?.start === word.end ||
    (word.value > 1e3 &&
      next?.start === word.end + 1 &&
      next.end === line.text.length);
  const hasDecimals = isAttached && isDigits(next, /^\d{1,3}$/);
  if (hasDecimals) {
    price.fraction = next.numeral;
    price.end = next.end;
  }
  return hasDecimals;
};

// 12€50, 3块5 and "12 руб 50 коп".
const takeSubunits = (line, price, next, habits) => {
  const gap = next ? next.start - price.end : Infinity;
  if (
    gap > 1 ||
    /[^ ]/.test(line.text.slice(price.end, next.start)) ||
    !isDigits(next, /^\d{1,3}$/)
  ) {
    return false;
  }
  const {digits} = habitsOf(price.sign.currency);
  const word = signAfter(line, next.end, habits);
  const isHan = /[元块塊蚊]/.test(line.text[price.end - 1]);
  const isEuro = /(?:€|euros?)$/.test(
    line.folded.slice(price.sign.start, price.sign.end),
  );
  const closes =
    next.end === line.text.length || wordAfter(PER, line.folded, next.end);
  const isBare =
    !word &&
    !unitAfter(line, next.end) &&
    !/[/:-]/.test(line.text[next.end] ?? '');
  const fits = isHan
    ? gap === 0 && next.numeral.length <= 2
    : next.numeral.length === digits && (gap === 0 || (isEuro && closes));
  if (word?.divisor) {
    price.fraction = next.numeral.padStart(Math.log10(word.divisor), '0');
  } else if (isBare && fits) {
    price.fraction = next.numeral;
  } else {
    return false;
  }
  price.end = word?.end ?? next.end;
  return true;
};

// In "2 $5.00" the sign is the next number's, and in "4 € 5 €" it is not.
const belongsToNext = (line, sign, price, next, habits) => {
  if (!next || signBefore(line, next.start, habits)?.end !== sign.end) {
    return false;
  }
  const touchesThis = sign.start === price.end;
  const touchesNext = sign.end === next.start;
  if (price.sign || touchesThis !== touchesNext) {
    return Boolean(price.sign) || touchesNext;
  }
  const followsCount = isDigits(price, /^\d+$/) && isDigits(next, /\D/);
  const isSignedTwice =
    signAfter(line, next.end, habits)?.end === line.text.length;
  return (
    (LEADS_ITS_NUMBER.test(line.text[sign.end - 1]) || followsCount) &&
    !isSignedTwice
  );
};

const outranks = (sign, other) =>
  !other ||
  (other.hint && !sign.hint) ||
  (sign.explicit && !other.explicit) ||
  Boolean(sign.divisor && other.hint);

const takeSignAfter = (line, price, next, habits) => {
  const sign = signAfter(line, price.end, habits);
  const unit = sign && unitAfter(line, price.end);
  // A hint or a subunit gives way to a unit ("5 m", "99 gr"), save after cents that no bottle holds: 7.00 L.
  const followsCents =
    isDigits(price, /^(?:[2-9]|\d.+)[.,]\d\d$/) && price.numeral[0] !== '0';
  const givesWay = sign?.divisor || (sign?.hint && !followsCents);
  const isUnit =
    unit && (unit.end > sign.end || (unit.end === sign.end && givesWay));
  // "72p" is pence, while "72 p" and "2c4" are anything.
  const isStray =
    sign?.divisor &&
    /^[a-z]$/i.test(line.text.slice(sign.start, sign.end)) &&
    (sign.start > price.end ||
      sign.end === next?.start ||
      price.sign ||
      isDigits(price, /[.,]\d\d|\d{3}/));
  if (
    !sign ||
    isUnit ||
    isStray ||
    belongsToNext(line, sign, price, next, habits)
  ) {
    return;
  }
  if (outranks(sign, price.sign)) {
    price.sign = sign;
    price.end = sign.end;
  } else if (!sign.hint && !isSpacedLetter(line.text[sign.end])) {
    price.end = sign.end;
  }
};

const takeSignBefore = (line, price, taken, habits) => {
  const sign = signBefore(line, price.start, habits);
  // A lone letter before a space is a size or a word more often than a sign.
  const isLoose =
    sign?.hint &&
    sign.end < price.start &&
    /^[sml]$/.test(line.folded.slice(sign.start, sign.end)) &&
    sign.start > 0;
  if (sign && sign.start >= taken && !isLoose) {
    price.sign = sign;
    price.start = sign.start;
  }
};

const valueOf = (price, habits) => {
  if (price.value !== undefined) {
    return price.value && {amount: price.value, decimals: 0, han: true};
  }
  const read = readNumeral(
    price.numeral,
    habitsOf(price.sign?.currency ?? habits.currency),
  );
  const fraction = price.raised || price.fraction;
  if (!read || !fraction) {
    return read;
  }
  const decimals = read.decimals + fraction.length;
  const amount = Number(
    (read.amount + Number(fraction) / 10 ** decimals).toFixed(decimals),
  );
  return {...read, amount, decimals, eitherWay: null};
};

/**
 * Every number of a line with the sign, multiplier and subunits that belong to it:
 * {start, end, digitsStart, digitsEnd, amount, decimals, sign, factor, ...}.
 */
export const findAmounts = (line, habits) => {
  const numbers = findNumbers(line, habits);
  const amounts = [];
  let taken = 0;
  for (let i = 0; i < numbers.length; i++) {
    const price = {
      ...numbers[i],
      digitsStart: numbers[i].start,
      digitsEnd: numbers[i].end,
    };
    takeSignBefore(line, price, taken, habits);
    if (takeMultiplier(line, price, numbers[i + 1], habits)) {
      i++;
    }
    const signsEnd = price.end;
    takeSignAfter(line, price, numbers[i + 1], habits);
    const mayHaveSubunits =
      price.end > signsEnd &&
      !price.factor &&
      !price.raised &&
      !price.sign.divisor &&
      !/[.,]\d\d?$/.test(price.numeral);
    if (mayHaveSubunits && takeSubunits(line, price, numbers[i + 1], habits)) {
      i++;
    } else if (mayHaveSubunits) {
      addRaisedCents(line, price);
    }
    taken = price.end;
    const value = valueOf(price, habits);
    if (value) {
      const factor = (price.factor ?? 1) / (price.sign?.divisor ?? 1);
      const amount =
        price.factor > 1e3 && value.eitherWay ? value.eitherWay : value.amount;
      amounts.push({...price, ...value, amount: scaled(amount, factor)});
    }
  }
  return amounts;
};
