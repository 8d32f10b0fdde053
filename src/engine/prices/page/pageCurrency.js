import {median, ratio} from './layout.js';

// Unsigned prices this far from the signed ones are in another currency: "120 (€3)".
const SAME_MONEY_SPREAD = 6;

// Many receipts sign only their total, which then speaks for the amounts that add up to it.
const totalsTheUnsigned = (prices, currency) => {
  const index = prices.findIndex(({form}) => form === 'signed');
  const total = prices[index];
  const sum = prices
    .slice(0, index)
    .reduce((all, {printed}) => all + printed, 0);
  return (
    index >= 2 &&
    total.currency === currency &&
    total.sign.explicit &&
    Math.abs(sum - total.printed) < 0.0005
  );
};

/**
 * The currency that a page is plainly in, when that is not the source currency.
 * `headings` are the currencies of signs that stand alone, as above a receipt's column.
 */
export const findPageCurrency = (prices, headings, source) => {
  const signed = prices.filter(({form}) => form === 'signed');
  const unsigned = prices.filter(({form}) => form !== 'signed');
  const counts = new Map();
  for (const currency of [
    ...signed.map(price => price.currency),
    ...headings,
  ]) {
    counts.set(currency, (counts.get(currency) ?? 0) + 1);
  }
  const [currency, count] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [
    source,
  ];
  if (currency === source || !prices.length) {
    return null;
  }
  const middleOf = some => median(some.map(({printed}) => printed));
  const inIt = signed.filter(price => price.currency === currency);
  const localSigns =
    (counts.get(source) ?? 0) + unsigned.filter(({sign}) => sign).length;
  const coversUnsigned =
    !unsigned.length ||
    totalsTheUnsigned(prices, currency) ||
    (count >= 2 &&
      count * 4 >= unsigned.length &&
      !(ratio(middleOf(inIt), middleOf(unsigned)) > SAME_MONEY_SPREAD));
  return count > 3 * localSigns && coversUnsigned ? currency : null;
};
