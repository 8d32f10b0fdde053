import {toWesternDigits} from '../../money/digits.js';
import {fold} from './lexicon.js';

// Several times the longest line that a camera can resolve. It bounds the work on a line.
export const MAX_LINE_LENGTH = 1000;

export const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const PLAIN_FORMS = [
  [/[\u2000-\u200a\u00a0\u202f\u3000]/g, ' '],
  [/[‐‑‒–—―−﹣]/g, '-'],
  [/[’‘ʼ´`′]/g, "'"],
  [/[\uff01-\uff5e]/g, wide => wide.normalize('NFKC')],
  [/[￠￡￥￦﹩]/g, wide => wide.normalize('NFKC')],
  [/[₀-₉]/g, low => RAISED_DIGITS[low.charCodeAt(0) - 0x2080]],
  [/(?<=\d)[·٫‚](?=\d\d(?!\d))/g, '.'],
  [/(?<=\d)[、،](?=\d{3}(?!\d))/g, ','],
  // Letter O for zero, save for a tax letter after cents.
  [
    /(?<=\d[.,]?)(?<![.,]\d\d)(?:O+|oo+)(?![A-Za-z])/g,
    letters => '0'.repeat(letters.length),
  ],
];

const INVISIBLE = /[\u200b-\u200f\u061c\u202a-\u202e\u2066-\u2069\ufeff]/;
const MAY_BE_UNUSUAL = /[^ -~]|\d[.,]?[Oo]/;

/**
 * A line ready for parsing. `text` has plain digits and punctuation, `folded` is also in lower
 * case without accents, and both have one UTF-16 unit for each of the `chars`.
 */
export const prepareLine = line => {
  const chars =
    line.chars.length > MAX_LINE_LENGTH
      ? []
      : line.chars.filter(({char}) => !INVISIBLE.test(char));
  const read = chars
    .map(({char}) => (char.length === 1 ? char : '\ufffd'))
    .join('');
  const text = MAY_BE_UNUSUAL.test(read)
    ? PLAIN_FORMS.reduce(
        (plain, [pattern, form]) => plain.replace(pattern, form),
        toWesternDigits(read),
      )
    : read;
  return {text, folded: fold(text), chars};
};

const LOOK_BACK = 24;

export const textBefore = ({text}, index) =>
  text.slice(Math.max(0, index - LOOK_BACK), index);

/** A stretch of a prepared line as it was read. */
export const printedText = ({chars}, start, end) =>
  chars
    .slice(start, end)
    .map(({char}) => char)
    .join('');
