import Big from 'big.js';
import {formatNumber} from '../money/format.js';

export const TARGET_DECIMALS = 6;
const QUICK_PERCENTS = [-5, -2, -1, 1, 2, 5];
const SHOWN_DIGITS = 5;
// Below this, six decimals hold fewer than four digits of a rate.
const TINY_RATE = 0.001;

const decimalsFor = number => Math.max(0, SHOWN_DIGITS - 1 - number.e);

/** Why a number cannot be a target: 'zero', 'decimals' or null. */
export const targetError = target => {
  if (!(Number.isFinite(target) && target > 0)) {
    return 'zero';
  }
  return new Big(target).round(TARGET_DECIMALS).eq(target) ? null : 'decimals';
};

/** Another alert that would give the very same notification. */
export const findTwin = (alerts, {id, pairId, direction, target}) =>
  alerts.find(
    alert =>
      alert.id !== id &&
      alert.pairId === pairId &&
      alert.direction === direction &&
      alert.target === target,
  );

/** How far `rate` must move to reach `target`, in percent. Positive is up. */
export const percentTo = (rate, target) => (target / rate - 1) * 100;

/** [{percent, direction, target}], without the steps that six decimals would distort. */
export const quickTargets = rate =>
  QUICK_PERCENTS.map(percent => {
    const exact = new Big(rate).times(100 + percent).div(100);
    return {
      percent,
      direction: percent > 0 ? 'above' : 'below',
      target: exact
        .round(Math.min(TARGET_DECIMALS, decimalsFor(exact)))
        .toNumber(),
    };
  }).filter(
    ({percent, target}) => Math.abs(percentTo(rate, target) - percent) < 0.25,
  );

export const isTinyRate = rate => rate < TINY_RATE;

/** Whether a target is implausibly far from the rate, yet close to the rate upside down. */
export const looksInverted = (rate, target) => {
  const fromRate = Math.abs(Math.log(target / rate));
  const fromInverse = Math.abs(Math.log(target * rate));
  return fromRate > 0.12 && fromInverse < Math.min(0.25, fromRate / 3);
};

export const opposite = direction =>
  direction === 'above' ? 'below' : 'above';

/** The same condition on the inverse pair, or a null target where six decimals cannot hold it. */
export const invertCondition = ({direction, target}) => {
  const inverse = target > 0 && new Big(1).div(target);
  const rounded =
    inverse &&
    inverse.round(Math.min(TARGET_DECIMALS, decimalsFor(inverse))).toNumber();
  return {
    direction: opposite(direction),
    target: rounded || null,
  };
};

/** A rate with as many decimals as it takes to stay on its true side of the target. */
export const formatRateBeside = (rate, target, separators) => {
  const number = new Big(rate);
  let decimals = decimalsFor(number);
  while (number.round(decimals).cmp(target) !== number.cmp(target)) {
    decimals += 1;
  }
  return formatNumber(number.round(decimals), separators, decimals);
};

/** The size of a move. A small one keeps its first digit, so that it never reads as zero. */
export const formatPercent = (percent, separators) => {
  const size = new Big(Math.abs(percent));
  const rounded = size.lt(0.1) ? size.prec(1) : size.round(size.lt(10) ? 2 : 0);
  return `${formatNumber(rounded, separators)}%`;
};

/** The points of a pair's series on which the condition held. */
export const daysMeeting = (points, {direction, target}) =>
  points.filter(({rate}) => {
    const published = Number(rate.toPrecision(14));
    return direction === 'above' ? published >= target : published <= target;
  });
