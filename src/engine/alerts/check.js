import Big from 'big.js';

// Floating point errs a million times less than this, so only a nearer miss needs decimals.
const NEAR = 1e-9;

// Rounding off the float's noise gives 150 for 150.12 / 1.0008, far cheaper than long division.
const quotient = (a, b) => Number((a / b).toPrecision(14));

/** Whether the pair's rate is at or past the target, exactly. Both rates must be present. */
export const isMet = ({direction, target}, rates, {from, to}) => {
  const gap = rates[to] - target * rates[from];
  const side =
    Math.abs(gap) > NEAR * rates[to]
      ? gap
      : new Big(rates[to]).cmp(new Big(target).times(rates[from]));
  return direction === 'above' ? side >= 0 : side <= 0;
};

/**
 * The active alerts that `rates` meet, as [{id, arming, pair, rate}].
 * An alert is passed over unless `pairs` holds its pair and `rates` both of its currencies.
 */
export const findHits = (alerts, pairs, rates) => {
  const priced = new Map(
    pairs
      .filter(({from, to}) => rates[from] && rates[to])
      .map(pair => [pair.id, pair]),
  );
  return alerts
    .filter(alert => alert.state === 'active' && priced.has(alert.pairId))
    .filter(alert => isMet(alert, rates, priced.get(alert.pairId)))
    .map(({id, arming, pairId}) => {
      const pair = priced.get(pairId);
      return {
        id,
        arming,
        pair,
        rate: quotient(rates[pair.to], rates[pair.from]),
      };
    });
};
