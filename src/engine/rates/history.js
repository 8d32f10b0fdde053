// History is {days: {day: {code: units per euro}}, through: {history, others}}, where `through`
// holds the last day up to which each of the two series has been fetched without a gap.
import {earlier, later, shiftDay} from './days.js';
import {horizonOf, pairStamp, rateTable} from './snapshot.js';

const HISTORY_DAYS = 90;
const FIRST_FETCH_DAYS = {history: HISTORY_DAYS, others: 30};
// Recent days are fetched again, since late sources still revise them.
const OVERLAP_DAYS = 5;

export const NO_HISTORY = {days: {}, through: {}};

/** Where the next request for a series starts. `date` is the service's, not the device's. */
export const seriesStart = ({through}, series, date) =>
  later(
    shiftDay(date, -FIRST_FETCH_DAYS[series]),
    through[series]
      ? shiftDay(earlier(through[series], date), -OVERLAP_DAYS)
      : '',
  );

const pick = (rates, codes) =>
  Object.fromEntries(
    codes.filter(code => rates[code]).map(code => [code, rates[code]]),
  );

/** Merges the `codes` of `days` in, and keeps only the days that belong with a snapshot of `date`. */
export const withDays = (history, {days, codes, series}, date, now) => {
  const first = shiftDay(date, -HISTORY_DAYS);
  const horizon = horizonOf(date, now);
  const merged = {...history.days};
  for (const [day, rates] of Object.entries(days)) {
    merged[day] = {...merged[day], ...pick(rates, codes)};
  }
  const newest = Object.keys(days).reduce(later, '');
  return {
    days: Object.fromEntries(
      Object.entries(merged).filter(([day]) => day >= first && day <= horizon),
    ),
    through:
      series && newest
        ? {...history.through, [series]: earlier(newest, date)}
        : history.through,
  };
};

/**
 * [{date, rate}] for each day on which either currency was published, ending with the current
 * rate. A currency with no row on a day is carried forward. For drawing, not for comparing.
 */
export const pairSeries = (history, snapshot, pair) => {
  const stamp = pairStamp(snapshot, pair);
  if (!stamp) {
    return [];
  }
  const {from, to} = pair;
  const end = stamp.parts.map(part => part.date).reduce(later, stamp.date);
  const known = {EUR: 1};
  const points = [];
  for (const date of Object.keys(history.days).sort()) {
    const published = stamp.parts.filter(
      part => date <= part.date && history.days[date][part.code],
    );
    published.forEach(({code}) => (known[code] = history.days[date][code]));
    if (date < end && published.length > 0 && known[from] && known[to]) {
      points.push({date, rate: known[to] / known[from]});
    }
  }
  const rates = rateTable(snapshot);
  return [...points, {date: end, rate: rates[to] / rates[from]}];
};

/** {percent, since: day} against the previous published day, or null without one. */
export const lastChange = points => {
  const [before, current] = points.slice(-2);
  return current
    ? {percent: (current.rate / before.rate - 1) * 100, since: before.date}
    : null;
};
