import {toWesternDigits} from '../money/digits.js';
import {parseTypedNumber} from '../money/typedNumber.js';

export {linesFromText} from './linesFromText.js';

const PRICE = /(\p{Sc} ?)?(\d+(?:[.,]\d+)*)( ?[\p{Sc}円元원])?/gu;

export const findPrices = (lines, {currency}) => ({
  pageCurrency: null,
  items: lines.flatMap((line, lineIndex) =>
    [...toWesternDigits(line.text).matchAll(PRICE)]
      .filter(match => match[1] || match[3] || /[.,]\d\d$/.test(match[2]))
      .map(match => ({
        amount: parseTypedNumber(match[2]).value,
        currency,
        explicit: false,
        priceText: match[0],
        box: line.box,
        lineIndex,
        label: line.text.slice(0, match.index).trim() || null,
        labelLines: [lineIndex],
        qualifiers: [],
        incomplete: false,
        guess: null,
        confidence: line.confidence,
      }))
      .filter(item => item.amount >= 0),
  ),
});
