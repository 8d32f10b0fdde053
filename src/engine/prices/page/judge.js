// Decides which numbers are prices. A sign or cents nearly settle it.
import {textBefore} from '../notation/lineText.js';
import {SURE} from './items.js';
import {mended} from './misreadings.js';
import {isWritten} from './pageStyle.js';
import {plainPriceTest} from './plainNumbers.js';

const LEAST_FOREIGN_SIGN_CONFIDENCE = 0.7;
// Cents or thousands marks vouch for a number well above what a plain one may be.
const MONEY_HEADROOM = 100;
const BOTTLE_SIZES = [0.1, 0.2, 0.25, 0.3, 0.33, 0.4, 0.5, 0.7, 0.75];

const isBottleSize = price =>
  BOTTLE_SIZES.includes(price.amount) &&
  !/^ ?[x×]/.test(price.text.folded.slice(price.end, price.end + 2)) &&
  price.nextInRow?.amount > 3 * price.amount;

// Some tills print quantities like money. They show as a factor of the row's total: 2.00 3.50 7.00.
const quantitiesAmong = candidates =>
  candidates.flatMap(first => {
    const second = first.nextInRow;
    const total = second?.nextInRow;
    if (!total || !isWritten(second)) {
      return [];
    }
    const isQuantity = (count, price) =>
      price.amount > 0 &&
      Math.abs(
        (count.eitherWay ?? count.amount) * price.amount - total.amount,
      ) < 0.011;
    const secondCounts =
      second.amount === 1 ||
      second.eitherWay === 1 ||
      (Number.isInteger(second.amount) && !Number.isInteger(first.amount));
    if (secondCounts && isQuantity(second, first) && isWritten(first)) {
      return second;
    }
    return isQuantity(first, second) ? first : [];
  });

// Words are misread as signs too: a doubtful foreign one, digits that run on into letters, or
// "2 won" among real prices.
const isMisreadWord = (price, {habits, written}) =>
  (price.currency !== habits.currency
    ? price.text.chars[price.sign.start].confidence <
      LEAST_FOREIGN_SIGN_CONFIDENCE
    : written > 1 &&
      habits.countsInThousands &&
      price.amount > 0 &&
      price.amount < 10) ||
  (price.lettered &&
    price.end === price.digitsEnd &&
    price.decimals === 0 &&
    price.confidence < SURE);

export const choosePrices = (candidates, page) => {
  const {dearest} = page.habits;
  const quantities = new Set(page.isReceipt ? quantitiesAmong(candidates) : []);
  const tests = {
    signed: price => !isMisreadWord(price, page),
    money: price =>
      (price.amount <= dearest * MONEY_HEADROOM || Boolean(price.sign)) &&
      (page.isReceipt
        ? !price.counted &&
          !quantities.has(price) &&
          !(page.tillPrintsCents && price.dashed && price.decimals === 0)
        : !isBottleSize(price) && !price.numbering),
    // A till may print the price of one to more decimals: 1 X 36.0000.
    precise: price =>
      Boolean(price.unit) ||
      /(?:\d ?[x×]|@) ?$/i.test(textBefore(price.text, price.start)),
    plain: plainPriceTest(page),
  };
  return candidates.flatMap(
    price => mended(price, page) ?? (tests[price.form](price) ? price : []),
  );
};
