import {areaOf, sharedArea} from '../overlay/boxes.js';

const samePrice = (a, b) =>
  sharedArea(a.box, b.box) > Math.min(areaOf(a.box), areaOf(b.box)) / 2;

/** The item as the user says it is. `change` holds an amount, a currency or `removed`. */
export const corrected = (
  {amount, currency, box, priceText, qualifiers},
  change,
) => ({
  amount,
  currency,
  box,
  priceText,
  qualifiers,
  ...change,
  edited: true,
  guess: null,
  incomplete: false,
});

/** Adds a corrected item, in place of an earlier correction of the same printed price. */
export const withCorrection = (corrections, item) => [
  ...corrections.filter(other => !samePrice(other, item)),
  item,
];

/**
 * Corrections are matched by position, so they outlive a second reading of the photo,
 * even one that no longer finds their price.
 */
export const applyCorrections = (items, corrections) => {
  const unmatched = new Set(corrections);
  const matched = items.map(item => {
    const correction = [...unmatched].find(other => samePrice(other, item));
    unmatched.delete(correction);
    return correction ? {...item, ...correction} : item;
  });
  const alone = [...unmatched].map(item => ({
    label: null,
    labelLines: [],
    ...item,
  }));
  return [...matched, ...alone].filter(item => !item.removed);
};
