import {daysBetween, isWeekend, shiftDay} from './days.js';

// [days per radian, share of the rate]: a slow swing, a weekly one and daily jitter.
const WAVES = [
  [19, 0.018],
  [4.3, 0.006],
  [0.7, 0.0015],
];

const drift = (code, daysBack) => {
  const phase = parseInt(code, 36);
  return WAVES.reduce(
    (sum, [period, share], index) =>
      sum +
      share *
        (Math.sin(phase * (index + 1) + daysBack / period) -
          Math.sin(phase * (index + 1))),
    0,
  );
};

/** Made-up working days from `start` that end exactly on the snapshot's rates. */
export const sampleHistory = ({date, rates}, start) => {
  const days = {};
  for (let day = start; day < date; day = shiftDay(day, 1)) {
    if (!isWeekend(day)) {
      const daysBack = daysBetween(day, date);
      days[day] = Object.fromEntries(
        Object.entries(rates).map(([code, rate]) => [
          code,
          Number((rate * (1 + drift(code, daysBack))).toPrecision(5)),
        ]),
      );
    }
  }
  return {...days, [date]: rates};
};
