// What can serve as a label.
import {PRICE_WORDS, QUALIFIERS, SIZES} from '../data/words.js';
import {fold, isOneOf} from '../notation/lexicon.js';
import {MAX_LINE_LENGTH} from '../notation/lineText.js';

const LEADING_CLUTTER = /^[\s.,:：;·•…⋯_*|=/~)）\]-]+/;
const TRAILING_CLUTTER = /[\s.,:：;·•…⋯_*|=/~@+(（[\p{Sc}-]/u;
const ASIDES = [
  SIZES,
  ...['beforeTax', 'withTax', 'from', 'upTo'].flatMap(kind =>
    Object.values(QUALIFIERS[kind]),
  ),
  'to 税 外 内',
];

/** Without dot leaders, stray punctuation and glyphs that could not be read. */
export const tidy = text => {
  const label = text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[\s\ufffd]+/g, ' ')
    .replace(LEADING_CLUTTER, '');
  let end = label.length;
  while (end > 0 && TRAILING_CLUTTER.test(label[end - 1])) {
    end--;
  }
  return /\p{L}/u.test(label) ? label.slice(0, end) : '';
};

const bare = label => fold(label).replace(/^[(（+]+|[)）]+$/g, '');

/** "Large" or "税込" says something of a price, but not what it is for. */
export const isAside = label => ASIDES.some(list => isOneOf(list, bare(label)));

export const isPriceWord = label => isOneOf(PRICE_WORDS, bare(label));

// Three letters, or one ideograph. A dot leader may be read as a row of e or o.
const NAME = /\p{L}.*\p{L}.*[\p{L}\p{M}]|\p{Lo}/u;
const LEADER_AS_LETTERS = /^[eo0. ]+$/i;

export const isName = label =>
  NAME.test(label) && !LEADER_AS_LETTERS.test(label) && !isAside(label);
