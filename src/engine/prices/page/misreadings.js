// Slips of the reader that show only against the rest of the page.
import {ratio} from './layout.js';
import {middleOf} from './pageStyle.js';
import {standsOut} from './plainNumbers.js';

const ROWS_AROUND = 4;
// How far from the prices around it a mended one may be.
const SPREAD = 4;

const rowsAround = price =>
  price.column.slice(
    Math.max(0, price.row - ROWS_AROUND),
    price.row + ROWS_AROUND + 1,
  );

// A point is small: 1450€ in a column of 12.50€, or 2667 beside 24.38 on a sign of lights.
const lostItsPoint = (price, page) => {
  if (
    price.decimals > 0 ||
    price.grouped ||
    price.dashed ||
    price.amount < 100 ||
    page.habits.digits !== 2
  ) {
    return false;
  }
  const fits = middle => ratio(price.amount / 100, middle) < SPREAD;
  if (price.form === 'plain') {
    return (
      page.written < 4 &&
      page.pictured < 6 &&
      fits(page.centsMiddle) &&
      standsOut(price, page)
    );
  }
  const rows = rowsAround(price);
  const withCents = rows.filter(({decimals}) => decimals === 2);
  // A round hundred is as likely a voucher or a banknote.
  const isRound = price.amount % 100 === 0 && page.isReceipt;
  return (
    !isRound &&
    withCents.length >= Math.max(3, 0.6 * rows.length) &&
    fits(middleOf(withCents))
  );
};

// One £ in a column of lira prices of its own size is a misread ₺.
const hasMisreadSign = (price, currency) => {
  const rows = rowsAround(price);
  const local = rows.filter(other => other.currency === currency);
  return (
    price.sign.end - price.sign.start === 1 &&
    local.length >= 3 * (rows.length - local.length) &&
    ratio(price.amount, middleOf(local)) < SPREAD
  );
};

/** The price as the page shows it must have been printed, or null if nothing is amiss. */
export const mended = (price, page) => {
  const {currency} = page.habits;
  if (price.currency !== currency) {
    return hasMisreadSign(price, currency)
      ? {...price, currency, sign: null}
      : null;
  }
  return lostItsPoint(price, page)
    ? {
        ...price,
        amount: price.amount / 100,
        guess: {reason: 'cents', alternative: price.amount},
      }
    : null;
};
