// Settles amounts that only the page can: 1.250 as thousands or decimals, and thousands left out.
import {FUELS} from '../data/words.js';
import {habitsOf} from '../notation/currencyHabits.js';
import {holdsWord} from '../notation/lexicon.js';
import {scaled} from '../notation/numerals.js';

const BY_VOLUME = /^(?:l|lt|ltr|lit(?:er|re|ro)|gal|gallon|kwh)$/i;

const decimalMarkOf = candidates => {
  const marks = candidates
    .filter(({decimals, raised}) => decimals === 2 && !raised)
    .map(({mark}) => mark);
  const commas = marks.filter(mark => mark === ',').length;
  const points = marks.filter(mark => mark === '.').length;
  return commas === points ? null : commas > points ? ',' : '.';
};

const settleThreeDigits = (price, pageMark, sellsFuel) => {
  const {magnitude, decimal} = habitsOf(price.currency);
  if (magnitude > 30 || price.factor) {
    return;
  }
  const thousands = price.amount;
  const isSmall = magnitude <= 3 && price.eitherWay < 10;
  const isFuel = isSmall && (BY_VOLUME.test(price.unit ?? '') || sellsFuel());
  const isDecimalMark = price.mark === (pageMark ?? decimal);
  // Euro prices with the sign in front are also written the English way.
  const couldBeEnglish =
    price.mark === ',' && price.sign?.start === price.start && !pageMark;
  const looksLikeFuel =
    isSmall && isDecimalMark && !couldBeEnglish && thousands % 10 === 9;
  const isMeasure = price.form !== 'signed' && price.mark === pageMark;
  if (isFuel || looksLikeFuel || isMeasure) {
    Object.assign(price, {
      amount: price.eitherWay,
      decimals: 3,
      grouped: false,
    });
    if (price.form !== 'signed') {
      price.form = isFuel ? 'money' : 'precise';
    }
    price.guess = isFuel ? null : {reason: 'cents', alternative: thousands};
  } else if (isDecimalMark && !couldBeEnglish && price.eitherWay < 10) {
    price.guess = {reason: 'thousands', alternative: price.eitherWay};
  }
};

const supplyThousands = (candidates, habits) => {
  const local = candidates.filter(({currency}) => currency === habits.currency);
  const isShort = ({amount, factor}) =>
    !factor && amount > 0 && amount < Math.min(1000, habits.magnitude / 5);
  const inFull = local.filter(
    price =>
      price.form !== 'plain' &&
      !price.factor &&
      !isShort(price) &&
      price.amount > 0,
  );
  const short = local.filter(isShort);
  const signed = short.filter(({sign}) => sign);
  if (
    inFull.length > 0 &&
    inFull.length * 4 >= short.filter(({closes}) => closes).length
  ) {
    return;
  }
  // One small amount with its sign may well be meant: a bag for Rp 200.
  for (const price of short.filter(
    ({sign}) => !sign || signed.length > inFull.length + 1,
  )) {
    price.guess = {reason: 'thousands', alternative: price.amount};
    price.amount = scaled(price.amount, 1000);
  }
};

// Where there are no decimals, a fourth digit after the mark is a misread sign: 8,0009 for 8,000원.
const dropMisreadSign = price => {
  if (
    price.form === 'precise' &&
    /^[1-9]\d{0,2}[.,]\d\d0\d$/.test(price.numeral)
  ) {
    const amount = Number(price.numeral.slice(0, -1).replace(/\D/, ''));
    Object.assign(price, {
      amount,
      form: 'money',
      decimals: 0,
      guess: {reason: 'digit', alternative: null},
    });
  }
};

export const settleAmounts = (candidates, texts, habits) => {
  const pageMark = decimalMarkOf(candidates);
  let sellsFuel;
  const findFuel = () =>
    (sellsFuel ??= texts.some(({folded}) => holdsWord(FUELS, folded)));
  candidates
    .filter(({eitherWay}) => eitherWay)
    .forEach(price => settleThreeDigits(price, pageMark, findFuel));
  if (habits.digits === 0) {
    candidates.forEach(dropMisreadSign);
  }
  if (habits.countsInThousands) {
    supplyThousands(candidates, habits);
  }
};
