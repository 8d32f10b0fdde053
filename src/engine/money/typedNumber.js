import {toWesternDigits} from './digits.js';
import {formatNumber, PLAIN_SEPARATORS} from './format.js';

// More digits than this do not survive as a JavaScript number.
export const MAX_TYPED_DIGITS = 15;
const MAX_TYPED_LENGTH = 64;

const INVISIBLE_OR_GROUPING = /[\s'’\u200b-\u200f\u061c]/g;
// Western groups of three, or Indian groups of two before the last three.
const GROUPED = /^[1-9]\d{0,2}(?:(?:[.,]\d{3})+|(?:[.,]\d{2})+[.,]\d{3})$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

const decimalMarkOf = (text, separators) => {
  const marks = text.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  if (EITHER_WAY.test(text)) {
    return last === toWesternDigits(separators.decimal) ? last : null;
  }
  return marks.filter(mark => mark === last).length === 1 ? last : null;
};

/**
 * Reads a number as people type it: comma or point, spaces, any script's digits.
 * "1,250" follows `separators` and is marked `ambiguous`, so that it can be echoed back.
 * Returns {value, decimals, ambiguous} or {error: 'empty' | 'negative' | 'invalid' | 'tooLong'}.
 */
export const parseTypedNumber = (typed, separators = PLAIN_SEPARATORS) => {
  if (typed.length > MAX_TYPED_LENGTH) {
    return {error: 'tooLong'};
  }
  const text = toWesternDigits(typed).replace(INVISIBLE_OR_GROUPING, '');
  if (/^[.,]?$/.test(text)) {
    return {error: 'empty'};
  }
  if (/^[-−–][\d.,]*$/.test(text)) {
    return {error: 'negative'};
  }
  const mark = decimalMarkOf(text, separators);
  const [whole, fraction = ''] = mark ? text.split(mark) : [text];
  const wholeIsValid =
    /^\d*$/.test(whole) ||
    (GROUPED.test(whole) && new Set(whole.match(/[.,]/g)).size === 1);
  if (!wholeIsValid || !/^\d*$/.test(fraction)) {
    return {error: 'invalid'};
  }
  const wholeDigits = whole.replace(/[.,]/g, '').replace(/^0+/, '');
  const fractionDigits = fraction.replace(/0+$/, '');
  if (wholeDigits.length + fractionDigits.length > MAX_TYPED_DIGITS) {
    return {error: 'tooLong'};
  }
  return {
    value: Number(`0${wholeDigits}.${fractionDigits}0`),
    decimals: fractionDigits.length,
    ambiguous: EITHER_WAY.test(text),
  };
};

/** Text for an input field that `parseTypedNumber` reads back as the same value. */
export const toTypedNumber = (
  value,
  separators = PLAIN_SEPARATORS,
  minDecimals,
) => formatNumber(value, {...separators, group: ''}, minDecimals);
