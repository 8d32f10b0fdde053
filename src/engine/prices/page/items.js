import {boxAround, partOf} from '../../ocr/quads.js';
import {printedText} from '../notation/lineText.js';

// A digit less sure than this is shown as a guess.
export const SURE = 0.8;

/** The fractions of its line that a stretch of a prepared text covers. */
export const spanOf = ({chars}, start, end) => {
  const own = chars.slice(start, end).filter(({role}) => !role);
  return own.length ? [own[0].start, own.at(-1).end] : [0, 1];
};

export const digitsOf = ({text, digitsStart, digitsEnd}) =>
  text.chars
    .slice(digitsStart, digitsEnd)
    .filter(({char}) => /[\p{N}\p{Lo}]/u.test(char));

const qualifiersOf = ({unit, multiBuy, kinds, range}) => [
  ...(unit ? [{kind: 'per', unit}] : []),
  ...(multiBuy ? [{kind: 'for', count: multiBuy.count}] : []),
  ...[...new Set([...kinds, ...(range ? [range] : [])])].map(kind => ({kind})),
];

// The amount with its least sure digit replaced by the reader's second choice.
const alternativeOf = price => {
  const digits = digitsOf(price);
  const unsure = digits.find(({confidence}) => confidence === price.confidence);
  const numberWith = choose => Number(digits.map(choose).join(''));
  const read = numberWith(({char}) => char);
  const other = numberWith(digit =>
    digit === unsure ? digit.alternative : digit.char,
  );
  return unsure?.alternative && read > 0
    ? Number(((price.amount * other) / read).toPrecision(12))
    : null;
};

const guessOf = price =>
  price.guess ??
  (price.confidence < SURE
    ? {reason: 'digit', alternative: alternativeOf(price)}
    : null);

export const toItem = (price, lines, premium) => {
  const {text, lineIndex} = price;
  const chars = text.chars.slice(price.start, price.end);
  const pieces = (text.pieces ?? []).filter(({role}) =>
    chars.some(char => char.role === role),
  );
  // Joining a whole part to its cents is the premium pass. Without it the price shows as "199+".
  const incomplete = !premium && pieces.some(({role}) => role === 'cents');
  const [start, end] = spanOf(text, price.start, price.end);
  const whole = {chars: chars.filter(({role}) => role !== 'cents')};
  const splitText = chars
    .map(({char, role}, i) =>
      role === 'cents' && /\d/.test(char) ? text.text[price.start + i] : char,
    )
    .join('');
  const wholeAmount =
    price.grouped && price.decimals === 0
      ? Math.floor(price.amount / 1000) * 1000
      : Math.floor(price.amount);
  return {
    amount: incomplete ? wholeAmount : price.amount,
    currency: price.currency,
    explicit: Boolean(price.sign?.explicit),
    priceText: (incomplete ? printedText(whole) : splitText).trim(),
    box: boxAround([
      ...partOf(lines[lineIndex].quad, {start, end}),
      ...pieces.flatMap(({index}) => lines[index].quad),
    ]),
    lineIndex,
    span: spanOf(text, price.multiBuy?.start ?? price.start, price.unitEnd),
    qualifiers: qualifiersOf(price),
    incomplete,
    guess: incomplete ? null : guessOf(price),
    confidence: price.confidence,
  };
};
