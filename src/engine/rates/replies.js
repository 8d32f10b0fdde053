// Each reader gives the usable part of a Frankfurter reply, or null when there is none.
// `Days` is {day: {code: units per euro}}.
import * as v from 'valibot';
import {isCurrency} from '../money/currencies.js';
import {isDay} from './days.js';

const isRate = (code, rate) =>
  code !== 'EUR' && isCurrency(code) && Number.isFinite(rate) && rate > 0;

const isEmpty = object => Object.keys(object).length === 0;

const day = v.pipe(v.string(), v.check(isDay));
const table = v.pipe(
  v.record(v.string(), v.unknown()),
  v.transform(rates =>
    Object.fromEntries(
      Object.entries(rates).filter(([code, rate]) => isRate(code, rate)),
    ),
  ),
);
const perEuro = {base: v.literal('EUR'), amount: v.optional(v.literal(1))};
const LATEST = v.object({...perEuro, date: day, rates: table});
const SERIES = v.object({...perEuro, rates: v.record(day, table)});

const read = (shape, reply) => {
  const {success, output} = v.safeParse(shape, reply);
  return success && !isEmpty(output.rates) ? output : null;
};

/** /v1/latest as {date, rates}. */
export const readLatest = reply => {
  const latest = read(LATEST, reply);
  return latest && {date: latest.date, rates: latest.rates};
};

/** /v1/<start>.. as Days. */
export const readSeries = reply => read(SERIES, reply)?.rates ?? null;

/** /v2/rates as Days. Its rows are sparse, and each has its own date. */
export const readRows = reply => {
  const days = new Map();
  for (const row of Array.isArray(reply) ? reply : []) {
    if (row?.base === 'EUR' && isRate(row.quote, row.rate)) {
      if (!days.has(row.date)) {
        days.set(row.date, {});
      }
      days.get(row.date)[row.quote] = row.rate;
    }
  }
  const dated = [...days].filter(([date]) => isDay(date));
  return dated.length > 0 ? Object.fromEntries(dated) : null;
};
