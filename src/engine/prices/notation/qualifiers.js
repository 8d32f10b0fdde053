import {COUNTERS, EACH, FOR, MEASURES, PER, QUALIFIERS} from '../data/words.js';
import {
  matchAt,
  skipAhead,
  skipBack,
  wordAfter,
  wordBefore,
} from './lexicon.js';
import {printedText} from './lineText.js';

const UNIT = /(?:\d{1,4}(?:[.,]\d)? ?)?[\p{L}\p{M}\ufffd]{1,12}/uy;
const COUNT = /(?:^|[^\d.,])([1-9]\d?) ?([\p{L}.]{0,12}) ?$/u;
const OPENING = ' (（[*,';

const unitAt = (line, index) => {
  const start = skipAhead(line.text, index);
  const unit = matchAt(UNIT, line.text, start);
  return (
    unit && {
      unit: printedText(line, start, start + unit[0].length),
      end: start + unit[0].length,
    }
  );
};

const isKnownUnit = (line, {end}) =>
  [MEASURES, COUNTERS, EACH].some(list =>
    wordBefore(list, line.folded, end, ''),
  );

/** "/kg", "per 100g" or "each" after a price, as {unit, end}. */
export const unitOfPrice = (line, price, next) => {
  // In "50/60฿", "45K/55K" and "3 por R$ 10" what follows is a price.
  const isUnit = found =>
    found && !(next?.start < found.end && (next.sign || next.factor));
  const slash = skipAhead(line.text, price.end);
  if (line.text[slash] === '/') {
    const found = unitAt(line, slash + 1);
    return isUnit(found) ? found : null;
  }
  const per = wordAfter(PER, line.folded, price.end);
  const found = per && unitAt(line, per.end);
  if (
    isUnit(found) &&
    (isKnownUnit(line, found) || line.folded.startsWith('per', per.start))
  ) {
    return found;
  }
  // A market sign's "1.99 lb" is a price, as no weight is meant to end in .99.
  const weight =
    /[.,]99$/.test(price.numeral) &&
    !next &&
    wordAfter('lb kg', line.folded, price.end);
  // "1,20 Stück" is the price of one, and "6 Stück" is six of them.
  const isCount =
    !price.sign &&
    !price.dashed &&
    price.decimals === 0 &&
    wordAfter(COUNTERS, line.folded, price.end);
  const each =
    weight || (!isCount && wordAfter(EACH, line.folded, price.end, OPENING));
  return each && {unit: printedText(line, each.start, each.end), end: each.end};
};

/** The count of "3 for £10", "2/$5" or "2本 380円", as {count, start}. */
export const countOfPrice = (line, price) => {
  const link = wordBefore(FOR, line.folded, price.start);
  const end = link?.start ?? price.start;
  const from = Math.max(0, end - 18);
  const match = COUNT.exec(line.folded.slice(from, end));
  if (!match || Number(match[1]) < 2) {
    return null;
  }
  const start = from + match.index + match[0].indexOf(match[1]);
  const linkText = link && line.folded.slice(link.start, link.end);
  const counter = wordAfter(COUNTERS, line.folded, start + match[1].length);
  // A count with more words after it is part of the name: "海老フライ2尾定食".
  const isCounted =
    counter &&
    match[2].length - (counter.end - counter.start) < 2 &&
    /^[^a-z]/.test(match[2]);
  // "2 x 1,50" on a receipt is two at that price, and "50/60" is two prices.
  const isLinked =
    link &&
    !/^[x×]$/.test(linkText) &&
    (linkText !== '/' ||
      (!match[2] &&
        Number(match[1]) <= 12 &&
        (price.sign?.start === price.start || price.decimals === 2)));
  return isLinked || (isCounted && !/^[人名인]/.test(match[2]))
    ? {count: Number(match[1]), start}
    : null;
};

const hasMinus = (line, price, previous) => {
  const before = line.text.slice(Math.max(0, price.start - 2), price.start);
  const leads =
    /(?:^|[\s(:])[-▲△]$/.test(before) &&
    previous?.end !== skipBack(line.text, price.start, ' -');
  const trails = price.dashed && price.decimals === 2;
  return (
    leads ||
    trails ||
    (price.start < price.digitsStart &&
      line.text[price.digitsStart - 1] === '-')
  );
};

/** The kinds of qualifier that words and signs around a price give it. */
export const kindsOfPrice = (line, price, previous, next) => {
  const kinds = Object.keys(QUALIFIERS).filter(kind => {
    const before = wordBefore(
      QUALIFIERS[kind].before,
      line.folded,
      price.start,
      ' :)-',
    );
    const after = wordAfter(
      QUALIFIERS[kind].after,
      line.folded,
      price.unitEnd,
      OPENING,
    );
    // In "680円(税込748円)" the word is about the second price.
    const leadsNext =
      after &&
      next &&
      wordBefore(QUALIFIERS[kind].before, line.folded, next.start, ' :')
        ?.end === after.end;
    return before || (after && !leadsNext);
  });
  const isOpenRange = /^ ?[~〜]\s*$/.test(line.text.slice(price.end));
  return [
    ...new Set([
      ...kinds,
      ...(hasMinus(line, price, previous) ? ['discount'] : []),
      ...(isOpenRange ? ['from'] : []),
    ]),
  ];
};
