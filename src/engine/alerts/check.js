import Big from 'big.js';
import {crossRate} from '../money/convert.js';

// Floating point errs a million times less than this, so only a nearer miss needs decimals.
const NEAR = 1e-9;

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
  const pairRates = new Map();
  const hits = [];
  for (const alert of alerts) {
    const pair = alert.state === 'active' && priced.get(alert.pairId);
    if (pair && isMet(alert, rates, pair)) {
      if (!pairRates.has(pair)) {
        pairRates.set(pair, crossRate(rates, pair.from, pair.to));
      }
      const {id, arming} = alert;
      hits.push({id, arming, pair, rate: pairRates.get(pair)});
    }
  }
  return hits;
};
