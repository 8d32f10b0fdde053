import {HAN_NUMERAL, readHanNumeral} from './hanNumerals.js';
import {matchAt} from './lexicon.js';
import {RAISED_DIGITS} from './lineText.js';
import {isFirm, signAfter, signBefore} from './signs.js';
import {unitAfter} from './units.js';

const NUMBER = new RegExp(`(${HAN_NUMERAL})|\\d+(?:[.,']\\d+)*`, 'g');
const SPACED_GROUPS = /(?: \d{3}(?!\d)){1,4}(?:[.,]\d{1,3}(?!\d))?/y;
const LOOSE_TAIL = /(?:[.,] | [.,])(\d{2,3})(?![.,]?\d)/y;
const MARKED_CENTS = /([:=$-])(\d\d)(?![:\d-]|[.,]\d)/y;
const RAISED_CENTS = new RegExp(`[.,]? ?([${RAISED_DIGITS}]{1,3})`, 'y');
const NO_CENTS =
  /(?:[.,:/] ?[-=]{1,2}|-{1,2}(?=$|[\s)]))(?! ?[\d$€£¥])|[.,:]-{1,2}/y;
// In euros: a bare "120 220" is two prices, not one above this.
const DEAREST_SPACED = 400;

const spacedGroupsOf = (line, number, habits) => {
  const groups =
    /^[1-9]\d{0,2}$/.test(number.numeral) &&
    matchAt(SPACED_GROUPS, line.text, number.end)?.[0];
  if (!groups) {
    return '';
  }
  const follows = signAfter(line, number.end + groups.length, habits);
  const leads = signBefore(line, number.start, habits);
  const whole = Number(number.numeral + groups.replace(/ |[.,]\d+/g, ''));
  const isAlone = number.start === 0 && follows?.end === line.text.length;
  const isHabit = habits.spacedGroups || habits.countsInThousands;
  // "$9 650 cal" ends in a measure, and "₹120 220" gives two sizes.
  const growth = Number(groups) / Number(number.numeral);
  const isSecondSize =
    leads?.end === number.start &&
    !isHabit &&
    habits.digits > 0 &&
    growth > 1 &&
    growth < 3;
  if (
    leads &&
    !follows &&
    (isSecondSize || unitAfter(line, number.end + groups.length))
  ) {
    return '';
  }
  const joins =
    groups.startsWith(' 0') ||
    isFirm(leads) ||
    (leads && (isHabit || leads.start === 0)) ||
    isAlone ||
    (isFirm(follows) && (isHabit || groups.includes(','))) ||
    (isHabit &&
      whole <=
        DEAREST_SPACED * habits.magnitude * (groups.includes(',') ? 10 : 1));
  return joins ? groups : '';
};

// "18, 28" and "9, 000", as wide receipt fonts are read. Inside a sentence they are a list.
const looseTailOf = (line, number, habits) => {
  const match = matchAt(LOOSE_TAIL, line.text, number.end);
  if (!match || /[.,]\d\d?$/.test(number.numeral)) {
    return '';
  }
  const end = number.end + match[0].length;
  const fits =
    match[1].length === 2 ? habits.digits === 2 : habits.magnitude >= 100;
  const closes =
    /^ ?[A-Z*]?$/.test(line.text.slice(end)) &&
    !/\d[.,] ?$/.test(
      line.text.slice(Math.max(0, number.start - 3), number.start),
    );
  const isSigned =
    isFirm(signAfter(line, end, habits)) ||
    isFirm(signBefore(line, number.start, habits));
  return fits && (closes || isSigned) ? match[0] : '';
};

const extend = (number, tail, numeral = tail) => {
  number.numeral += numeral;
  number.end += tail.length;
};

// 49:90 in Sweden and 349-00 in Russia. A range such as 30-50 rises, and cents are mostly round.
const marksCents = ([, mark, cents], {numeral}, habits) =>
  habits.centsMarks.includes(mark) &&
  /^[\d ]+$/.test(numeral) &&
  (mark !== '-' ||
    Number(cents) < Number(numeral.replace(/ /g, '')) ||
    cents === '99');

export const addRaisedCents = (line, number) => {
  const raised = matchAt(RAISED_CENTS, line.text, number.end);
  if (raised) {
    const digits = raised[1].replace(/./g, digit =>
      RAISED_DIGITS.indexOf(digit),
    );
    const hasCents = /[.,]\d\d?$/.test(number.numeral);
    // One raised digit is a footnote, or the tenth of a cent on a fuel sign.
    const isFuel = digits === '9' && /^\d[.,]\d\d$/.test(number.numeral);
    number.raised = isFuel || (!hasCents && digits.length > 1) ? digits : '';
    number.end += raised[0].length;
  }
};

const addCents = (line, number, habits) => {
  const marked = matchAt(MARKED_CENTS, line.text, number.end);
  const noCents = matchAt(NO_CENTS, line.text, number.end);
  if (marked && marksCents(marked, number, habits)) {
    extend(number, marked[0], `,${marked[2]}`);
  } else if (noCents) {
    number.dashed = true;
    number.end += noCents[0].length;
  }
};

// ",89" and "-.80". A point after a word or in a row of dots is only punctuation.
const addLeadingMark = (line, number, habits) => {
  const before = line.text.slice(Math.max(0, number.start - 4), number.start);
  const mark = /(?:^|[^\p{L}\d.,…·)\ufffd-])(-{0,2}[.,])$/u.exec(before)?.[1];
  const followsDots = /[.…·] [.,]$/.test(before);
  const isFraction =
    mark &&
    !followsDots &&
    /^\d\d$/.test(number.numeral) &&
    habits.magnitude <= 10 &&
    // The point of "Fr.50" is the sign's, and ".99¢" is meant as 99 cents.
    !signBefore(line, number.start, habits) &&
    !signAfter(line, number.end, habits)?.divisor;
  if (isFraction) {
    number.start -= mark.length;
    number.numeral = `0.${number.numeral}`;
  }
};

/**
 * The numbers of a line, as {start, end} and either `value` (Han numerals) or `numeral`
 * (digits and separators) with any `raised` cents, and `dashed` for a dash in their place.
 */
export const findNumbers = (line, habits) => {
  const numbers = [];
  for (let match = matchAt(NUMBER, line.text, 0); match;) {
    const number = {
      start: match.index,
      end: match.index + match[0].length,
      numeral: match[0],
    };
    if (match[1]) {
      number.value = readHanNumeral(match[1]);
    } else {
      extend(number, spacedGroupsOf(line, number, habits));
      extend(number, looseTailOf(line, number, habits));
      addRaisedCents(line, number);
      addCents(line, number, habits);
      addLeadingMark(line, number, habits);
    }
    numbers.push(number);
    match = matchAt(NUMBER, line.text, number.end);
  }
  return numbers;
};
