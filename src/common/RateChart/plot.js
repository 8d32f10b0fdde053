import {daysBetween} from 'engine/rates/days';

// Room for the dot at the line's end.
const MARGIN = 6;
// A target further out than this share of the rate would flatten the line.
const MAX_STRETCH = 0.12;

export const rangeOf = points => {
  const rates = points.map(point => point.rate);
  return {low: Math.min(...rates), high: Math.max(...rates)};
};

/** Places two or more points in a box, by date. A target out of reach lies on the box's edge. */
export const plot = (points, {width, height}, target) => {
  let {low, high} = rangeOf(points);
  if (target) {
    low = Math.min(low, Math.max(target, low * (1 - MAX_STRETCH)));
    high = Math.max(high, Math.min(target, high * (1 + MAX_STRETCH)));
  }
  const yOf = rate => {
    const share = high - low > high * 1e-9 ? (high - rate) / (high - low) : 0.5;
    return MARGIN + Math.min(1, Math.max(0, share)) * (height - 2 * MARGIN);
  };
  const first = points[0].date;
  const perDay = (width - MARGIN) / daysBetween(first, points.at(-1).date);
  const spots = points.map(point => ({
    ...point,
    x: daysBetween(first, point.date) * perDay,
    y: yOf(point.rate),
  }));
  const line = `M${spots.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return {
    spots,
    line,
    area: `${line}V${height}H0Z`,
    targetY: target ? yOf(target) : null,
    targetFits: target >= low && target <= high,
  };
};
