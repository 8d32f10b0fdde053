import {foreignSigns} from './currencyHabits.js';
import {isSpacedLetter, skipAhead, skipBack} from './lexicon.js';

const GAP = ' \t';
const ALWAYS_FOLLOWS = /[円圓元块塊蚊원]/;

/** Whether a sign is more than a hint. */
export const isFirm = sign => Boolean(sign) && !sign.hint;

const sizeOf = match => (match ? match.end - match.start : 0);

// Indic and South-East Asian scripts run words together, so one letter of them must stand apart.
const RUN_ON_SCRIPT = /[\u0900-\u0e3a\u0e40-\u109f\u1780-\u17d3]/;

const isPartOfWord = (text, {start, end}) =>
  RUN_ON_SCRIPT.test(text[start]) &&
  text.slice(start, end).replace(/[.\p{M}]/gu, '').length === 1 &&
  RUN_ON_SCRIPT.test((text[start - 1] ?? '') + (text[end] ?? ''));

// The source currency has the first claim on a sign, unless it is only a hint of it.
const choose = (text, local, foreign) => {
  const localWins =
    sizeOf(local) > sizeOf(foreign) ||
    (sizeOf(local) === sizeOf(foreign) && !local?.value.hint);
  const match = localWins ? local : foreign;
  return match && !isPartOfWord(text, match)
    ? {start: match.start, end: match.end, ...match.value}
    : null;
};

// A reader drops the space in "Total$5" and "PizzaRM12" more often than a word ends in a sign.
const gluedSymbol = ({text}, end, habits) => {
  const symbol = /(?:RM|Rp|Rs)\.?$/.exec(text.slice(Math.max(0, end - 3), end));
  const start = end - (symbol?.[0].length ?? 0);
  const match = symbol && habits.signs.startingAt(symbol[0].toLowerCase(), 0);
  return match && /[a-z]/.test(text[start - 1] ?? '')
    ? {start, end, ...match.value}
    : null;
};

/** The currency sign that ends just before `index`: {start, end, currency, explicit, ...}. */
export const signBefore = (line, index, habits) => {
  // A till may print a discount as "RM-2.00".
  const end = skipBack(
    line.text,
    line.text[index - 1] === '-' ? index - 1 : index,
    GAP,
  );
  const sign = choose(
    line.text,
    habits.signs.endingAt(line.folded, end),
    foreignSigns().endingAt(line.text, end),
  );
  const isCode = sign?.hint && line.text[index - 1] === '-';
  const onlyFollows =
    sign &&
    (sign.divisor ||
      sign.wordy ||
      sign.spelled ||
      isCode ||
      ALWAYS_FOLLOWS.test(line.text[end - 1]));
  return onlyFollows ? null : (sign ?? gluedSymbol(line, end, habits));
};

/** The currency sign that starts just after `index`. */
export const signAfter = (line, index, habits) => {
  const start = skipAhead(line.text, index, GAP);
  const sign = choose(
    line.text,
    habits.signs.startingAt(line.folded, start),
    foreignSigns().startingAt(line.text, start),
  );
  const startsPhrase =
    sign?.wordy && isSpacedLetter(line.text[skipAhead(line.text, sign.end)]);
  return startsPhrase ? null : sign;
};
