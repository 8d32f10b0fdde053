// A snapshot is {base, date, fetchedAt, source, rates, stamps}. A rate that did not come with the
// snapshot's own reply has its own {date, fetchedAt, source} in `stamps`.
import {dayOf, daysBetween, earlier, later, shiftDay} from './days.js';

// The service itself forgets a currency that has been silent this long.
const SILENT_DAYS = 14;
// Further ahead than any time zone explains.
const FUTURE_DAYS = 7;

export const rateTable = snapshot =>
  snapshot ? {...snapshot.rates, EUR: 1} : {};

const stampOf = ({stamps, date, fetchedAt, source}, code) =>
  stamps[code] ?? {date, fetchedAt, source};

/** The older date and fetch time of a pair's rates, and each one's stamp. Null if one is missing. */
export const pairStamp = (snapshot, {from, to}) => {
  const codes = [from, to].filter(code => code !== 'EUR');
  if (!snapshot || codes.some(code => !snapshot.rates[code])) {
    return null;
  }
  const parts = codes.map(code => ({code, ...stampOf(snapshot, code)}));
  const oldest = key =>
    parts.length > 0
      ? parts.map(part => part[key]).reduce(earlier)
      : snapshot[key];
  return {date: oldest('date'), fetchedAt: oldest('fetchedAt'), parts};
};

/** The last day that a rate can believably carry, even if the device's clock is behind. */
export const horizonOf = (date, now) =>
  shiftDay(later(date, dayOf(now)), FUTURE_DAYS);

// An older day never wins, unless the stored one is so far ahead that it would block all others.
const supersedes = (date, storedDate, now) => {
  const isAhead = day => daysBetween(dayOf(now), day) > FUTURE_DAYS;
  return date >= storedDate || (isAhead(storedDate) && !isAhead(date));
};

/** The snapshot after a reply of {date, rates, source}, or null if the reply is older. */
export const withLatest = (snapshot, {date, rates, source}, now) => {
  if (snapshot && !supersedes(date, snapshot.date, now)) {
    return null;
  }
  const absent = Object.keys(snapshot?.rates ?? {}).filter(
    code => !rates[code],
  );
  return {
    base: 'EUR',
    date,
    fetchedAt: new Date(now).toISOString(),
    source,
    rates: {...snapshot?.rates, ...rates},
    stamps: Object.fromEntries(
      absent.map(code => [code, stampOf(snapshot, code)]),
    ),
  };
};

/**
 * Adds the newest rate of each currency in `days` that the snapshot's own source lacks.
 * Gives the new snapshot and the `codes` that were taken.
 */
export const withOthers = (snapshot, days, now) => {
  const horizon = horizonOf(snapshot.date, now);
  const isCurrent = date => daysBetween(date, snapshot.date) <= SILENT_DAYS;
  const newest = {};
  for (const date of Object.keys(days).sort()) {
    if (isCurrent(date) && date <= horizon) {
      Object.keys(days[date]).forEach(code => (newest[code] = date));
    }
  }
  const codes = Object.keys(newest).filter(code => {
    if (!snapshot.rates[code]) {
      return true;
    }
    const {date, source} = stampOf(snapshot, code);
    return source === 'blend'
      ? supersedes(newest[code], date, now)
      : !isCurrent(date);
  });
  const fetchedAt = new Date(now).toISOString();
  const rates = {...snapshot.rates};
  const stamps = {...snapshot.stamps};
  for (const code of codes) {
    rates[code] = days[newest[code]][code];
    stamps[code] = {date: newest[code], fetchedAt, source: 'blend'};
  }
  return {snapshot: {...snapshot, rates, stamps}, codes};
};
