import Big from 'big.js';
import {currencyInfo, currencySign} from './currencies.js';

export const PLAIN_SEPARATORS = {decimal: '.', group: ','};

const RATE_DIGITS = 5;
const NO_BREAK_SPACE = '\u00a0';

const decimalsOf = number => Math.max(0, number.c.length - number.e - 1);

/** Shows every decimal that the value has, and at least `minDecimals`. */
export const formatNumber = (
  value,
  separators = PLAIN_SEPARATORS,
  minDecimals = 0,
) => {
  const number = new Big(value);
  const [whole, fraction] = number
    .toFixed(Math.max(minDecimals, decimalsOf(number)))
    .split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, separators.group);
  return fraction ? grouped + separators.decimal + fraction : grouped;
};

const withSign = (text, code) => {
  const sign = currencySign(code);
  return sign + (/[\p{L}.]$/u.test(sign) ? NO_BREAK_SPACE : '') + text;
};

/** With all of the currency's minor units: €10.00, ¥1,280. Never rounds. */
export const formatMoney = (amount, code, separators) =>
  withSign(formatNumber(amount, separators, currencyInfo(code).digits), code);

/** As a tag would print it, with no decimals on a whole amount: ฿380, €4.50. */
export const formatPrice = (amount, code, separators) =>
  Number.isInteger(amount)
    ? withSign(formatNumber(amount, separators), code)
    : formatMoney(amount, code, separators);

/** Five significant digits, and never fewer than the whole part has. */
export const formatRate = (rate, separators) => {
  const number = new Big(rate);
  const decimals = Math.max(0, RATE_DIGITS - 1 - number.e);
  return formatNumber(
    number.round(decimals, Big.roundHalfUp),
    separators,
    decimals,
  );
};
