// Decides which prices show as chips, and keeps each chip's identity.
import {boxAround, pointIn} from '../ocr/quads.js';
import {boxesMeet, sizeOf} from './places.js';
import {isLost} from './track.js';

// One reading this sure, of a picture at rest, is shown at once. Any other waits for a second that agrees.
const SURE_AT_ONCE = 0.95;
// With this many of its last readings against it, a price is shown as a guess.
const CONTESTED = 2;

const isBare = ({priceText}) => !/[^\d ]/.test(priceText);

const isSamePrice = (a, b) =>
  a.amount === b.amount && a.currency === b.currency;

const itemOf = ({item, track, tallies, corners}) => ({
  ...item,
  box: boxAround(
    corners.map(([along, across]) => pointIn(track.quad, along, across)),
  ),
  guess:
    item.guess ??
    (tallies.some(({contra}) => contra >= CONTESTED)
      ? {reason: 'digit', alternative: null}
      : null),
});

const isCredible = ({item, tallies, mayHaveCents}, mustAgree) =>
  !mayHaveCents &&
  (tallies.every(({pro, contra}) => pro >= 2 && pro > contra) ||
    (!mustAgree &&
      item.confidence >= SURE_AT_ONCE &&
      tallies.every(({contra}) => !contra)));

/**
 * What frame `now` shows, as {chip, price}, given what the last one showed. A chip that is on
 * show stays for as long as its price does; a new one has to be credible.
 */
export const showPrices = (
  prices,
  shown,
  {isPageRead, isAtRest, now, nextId},
) => {
  const unclaimed = new Set(shown);
  // Only the whole page tells whether its bare numbers are prices.
  const takesBare = isPageRead || shown.some(({chip}) => isBare(chip));
  return prices.flatMap(price => {
    const {track, parts, isWhole} = price;
    if (!isWhole || !track.patch || parts.some(part => isLost(part, now))) {
      return [];
    }
    const item = itemOf(price);
    const here = old =>
      old.price === price ||
      (!prices.includes(old.price) &&
        boxesMeet(itemOf(old.price).box, item.box, -sizeOf(track.quad) / 3));
    const earlier = [...unclaimed].filter(here);
    const same = earlier.find(({chip}) => isSamePrice(chip, item));
    const mayAppear =
      (takesBare || !isBare(item)) &&
      isCredible(price, earlier.length > 0 || !isAtRest);
    if (!same && !mayAppear) {
      return [];
    }
    unclaimed.delete(same);
    return {price, chip: {...item, id: same?.chip.id ?? nextId()}};
  });
};
