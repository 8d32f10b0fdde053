// Separates a line's words from its prices, measures, dish numbers and dot leaders.
import {toWesternDigits} from '../money/digits.js';
import {tidy} from './spelling.js';

/** Longer lines are running text, which a glossary cannot translate. */
const MAX_LINE_LENGTH = 300;

const NOT_LETTER = '(?![a-zà-ÿа-я])';
const MONEY_WORDS =
  'eur|euros?|chf|sfr|fr|usd|gbp|jpy|yen|cny|rmb|twd|nt|ntd|hkd?|krw|won|thb|baht|vnd|vnđ|đồng|idr|rp|rm|try|tl|rub|руб|mxn|brl|ars|cop|clp|pesos|reais';
const MEASURES =
  'k|rb|ribu|đ|d|р|p|[kmcd]?[gl]|gr|grs|lt|ltr|cc|cm|oz|kcal|г|гр|кг|мл|л|см';
const UNSPACED_MARKS = '[万千]?[円元圓圆块塊]|[만천]?원|บาท|กรัม|毫升|克|グラム';
const NUMBER = new RegExp(
  `(?:(?<![a-zà-ÿа-я])(?:${MONEY_WORDS}|no|nr|[a-z]{0,2}\\$)\\.? ?)?` +
    `\\d+(?:[.,'/]\\d+)*` +
    `(?: ?(?:(?:${MONEY_WORDS}|${MEASURES})${NOT_LETTER}(?!')|${UNSPACED_MARKS}))?(?: ?/(?! ?\\d))?`,
  'gi',
);
// Dish codes and allergen marks, such as "A12" and "(a, c, g)".
const CODES = /\b[A-Z]{1,2}\d{1,3}\b|\((?:[a-z\d]{1,2}[, ]+)*[a-z\d]\)/gi;
const PAUSE = /\s[-–—]|\.{2,}|[,;:/|()[\]{}<>、。【】「」『』〈〉《》•·・\n]/;
const COUNT = /^\d{1,2}$/;

// Stands for the slash of "68/斤" while the line is cut up.
const PER = '\u0001';
// These stand for "c/" and "s/", as Spanish and Portuguese shorten them.
const WITH = '\u0002';
const WITHOUT = '\u0003';
const LINKS = {[WITH]: 'with', [WITHOUT]: 'without'};

const partOf = text => {
  if (COUNT.test(text) || text === PER) {
    return {role: 'count', text: text.replace(PER, 'per')};
  }
  if (text === WITH || text === WITHOUT) {
    return {role: 'link', text: LINKS[text]};
  }
  return /^[&+]$/.test(text) ? {role: 'and'} : {words: text};
};

/** The line as runs of {words} between pieces of role "count", "link", "and" and "pause". */
export const partsOf = line => {
  if (line.length > MAX_LINE_LENGTH) {
    return [];
  }
  return tidy(toWesternDigits(line))
    .replace(/ ([cs])\/(?= ?[a-zà-ÿ]{3})/gi, (_, letter) =>
      letter.toLowerCase() === 'c' ? WITH : WITHOUT,
    )
    .replace(CODES, ',')
    .replace(NUMBER, number => {
      if (number.endsWith('/')) {
        return `,${PER}`;
      }
      return COUNT.test(number) ? ` ${number} ` : ',';
    })
    .split(PAUSE)
    .flatMap(clause => [
      ...clause
        .split(new RegExp(`(\\d+|[&+${PER}${WITH}${WITHOUT}])`))
        .map(partOf),
      {role: 'pause'},
    ]);
};
