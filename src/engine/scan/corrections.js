import {areaOf, sharedArea} from '../overlay/boxes.js';

/** From 0 for boxes of different prices to 1 for the same box. */
const likeness = (a, b) => {
  const shared = sharedArea(a, b);
  return shared > Math.min(areaOf(a), areaOf(b)) / 2
    ? shared / (areaOf(a) + areaOf(b) - shared)
    : 0;
};

/** The item as the user says it is. `change` holds an amount, a currency or `removed`. */
export const corrected = (
  {amount, currency, currencyChosen, box, priceText, qualifiers},
  change,
) => ({
  amount,
  currency,
  box,
  priceText,
  qualifiers,
  ...change,
  currencyChosen: currencyChosen || (change.currency ?? currency) !== currency,
  edited: true,
  guess: null,
  incomplete: false,
});

/** Adds a corrected item, in place of an earlier correction, whose box it has kept. */
export const withCorrection = (corrections, item) => [
  ...corrections.filter(({box}) =>
    Object.keys(box).some(key => box[key] !== item.box[key]),
  ),
  item,
];

// Best fit first, since the boxes of neighbouring rows overlap on a tilted page.
const matchCorrections = (items, corrections) => {
  const fits = corrections
    .flatMap(correction =>
      items.map(item => [likeness(correction.box, item.box), item, correction]),
    )
    .filter(([fit]) => fit > 0)
    .sort(([a], [b]) => b - a);
  const byItem = new Map();
  const unmatched = new Set(corrections);
  for (const [, item, correction] of fits) {
    if (!byItem.has(item) && unmatched.delete(correction)) {
      byItem.set(item, correction);
    }
  }
  return {byItem, unmatched};
};

/**
 * Corrections are matched by position, so they outlive a second reading of the photo,
 * even one that no longer finds their price. A currency that the user left alone follows
 * that reading.
 */
export const applyCorrections = (items, corrections) => {
  const {byItem, unmatched} = matchCorrections(items, corrections);
  const matched = items.map(item => {
    const correction = byItem.get(item);
    const {currency} = correction?.currencyChosen ? correction : item;
    return {...item, ...correction, currency};
  });
  const alone = [...unmatched].map(item => ({
    label: null,
    labelLines: [],
    ...item,
  }));
  return [...matched, ...alone].filter(item => !item.removed);
};
