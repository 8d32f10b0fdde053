import {convert, crossRate} from '../money/convert.js';

/** Items with their `converted` amount and `rate` in the currency `to`, both null without a rate. */
export const withConversions = (items, rates, to) =>
  items.map(item => ({
    ...item,
    converted: convert(item.amount, rates, item.currency, to),
    rate: crossRate(rates, item.currency, to),
  }));
