// How a page as a whole writes its prices.
import {RECEIPT_WORDS} from '../data/words.js';
import {holdsWord} from '../notation/lexicon.js';
import {median} from './layout.js';

const TIME_STAMP = /\d\d[./-]\d\d?[./-]\d\d.{0,9}\d:[0-5]\d/;

export const isWritten = ({form}) => form === 'signed' || form === 'money';

export const isYear = ({amount, decimals, grouped, guess}) =>
  decimals === 0 && !grouped && !guess && amount >= 1900 && amount <= 2040;

export const isPlausible = ({amount}, {cheapest, dearest}) =>
  amount >= cheapest && amount <= dearest;

export const middleOf = prices => median(prices.map(({amount}) => amount));

export const describePage = (candidates, texts, cells, habits) => {
  const written = candidates.filter(
    price => isWritten(price) && price.currency === habits.currency,
  );
  const withCents = written.filter(({decimals}) => decimals >= 2);
  const plain = candidates.filter(
    price =>
      price.form === 'plain' && !price.named && isPlausible(price, habits),
  );
  const listed = plain.filter(
    price => price.closes && price.labelled && !isYear(price),
  );
  const pictured = plain.filter(
    price =>
      (price.captioned || (price.closes && price.labelled)) && !isYear(price),
  );
  const alone = plain.filter(
    price => price.alone && price.printed >= 10 && price.confidence > 0.9,
  );
  const tallest = [...written, ...alone].reduce(
    (size, {cell}) => Math.max(size, cell.size),
    0,
  );
  const pageText = texts.map(({folded}) => folded).join('\n');
  // Tags carry time stamps too, but not above a column of amounts.
  const isReceipt =
    holdsWord(RECEIPT_WORDS, pageText) ||
    (TIME_STAMP.test(pageText) &&
      written.some(({column}) => column.length >= 3));
  return {
    habits,
    isReceipt,
    lineCount: texts.length,
    written: written.length,
    listed: listed.length,
    listedMiddle: middleOf(listed),
    pictured: pictured.length,
    picturedMiddle: middleOf(pictured),
    withCents: withCents.length,
    centsMiddle: middleOf(withCents),
    // A till prints every amount alike, so where it prints cents no plain number is one.
    tillPrintsCents: isReceipt && withCents.length >= 3,
    isWrittenOut: written.length >= 2 && written.length >= listed.length,
    tallest,
    tallAlone: alone.filter(({cell}) => cell.size > 0.75 * tallest).length,
    textSize:
      median(
        cells
          .filter(({line}) => !/^.?[\d.,]+.?$/.test(line.text))
          .map(({size}) => size),
      ) ?? 0,
  };
};
