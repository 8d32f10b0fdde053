import {convert, crossRate} from '../money/convert.js';

/** Items with their `converted` amount and `rate` in the currency `to`, both null without a rate. */
export const withConversions = (items, rates, to) =>
  items.map(item => {
    // A price that is in that currency already needs no rate.
    const table = item.currency === to ? {[to]: 1} : rates;
    return {
      ...item,
      converted: convert(item.amount, table, item.currency, to),
      rate: crossRate(table, item.currency, to),
    };
  });
