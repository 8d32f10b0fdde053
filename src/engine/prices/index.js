import {labelItems} from './labels/labelItems.js';
import {prepareLine} from './notation/lineText.js';
import {toItem} from './page/items.js';

import {layOut} from './page/layout.js';
import {findPageCurrency} from './page/pageCurrency.js';
import {readPage} from './page/pagePrices.js';

export {linesFromText} from './linesFromText.js';

/**
 * The prices on a page of recognised lines, in the order of the lines; see docs/prices.md.
 * `pageCurrency` is set when the page is plainly in another currency than the source `currency`.
 */
export const findPrices = (lines, {currency, premium}) => {
  const frameOf = layOut(lines);
  const texts = lines.map(prepareLine);
  const asSource = readPage(lines, texts, frameOf, currency);
  const pageCurrency = findPageCurrency(
    asSource.prices,
    asSource.headings,
    currency,
  );
  // On such a page the prices that have no sign are in its currency too.
  const {prices} = pageCurrency
    ? readPage(lines, texts, frameOf, pageCurrency)
    : asSource;
  const items = prices.map(price => toItem(price, lines, premium));
  return {items: labelItems(items, lines, frameOf, premium), pageCurrency};
};

/** The same prices with labels taken afresh, once the same lines have been read better. */
export const relabelPrices = (items, lines, {premium}) =>
  labelItems(items, lines, layOut(lines), premium);
