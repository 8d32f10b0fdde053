// The whole stored shape. After a release, a change here needs an entry in migrations.js.
import * as v from 'valibot';

const code = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
const id = v.pipe(v.string(), v.nonEmpty());
const day = v.pipe(v.string(), v.isoDate());
const instant = v.pipe(v.string(), v.isoTimestamp());
const amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const rate = v.pipe(amount, v.gtValue(0));
const count = v.pipe(amount, v.integer());

const settings = v.object({
  homeCurrency: code,
  defaultSourceCurrency: code,
  activePair: v.object({from: code, to: code}),
  translationLang: v.string(),
  translateOn: v.boolean(),
  bgRefresh: v.boolean(),
  onboarded: v.boolean(),
});

const rateSnapshot = v.object({
  base: code,
  date: day,
  fetchedAt: instant,
  rates: v.record(code, rate),
});

const usage = v.object({day, scansUsed: count});

/**
 * One storage key each, with the part of the state that it holds.
 * A `list` is checked item by item, so that one damaged item does not take the others.
 * A record that is absent or unreadable leaves its slice's initial value.
 */
export const RECORDS = {
  settings: {shape: settings, select: state => state.settings},
  rates: {shape: rateSnapshot, select: state => state.rates.snapshot},
  usage: {shape: usage, select: state => state.usage},
};

const box = v.object({
  x: v.number(),
  y: v.number(),
  width: amount,
  height: amount,
});

const scanItem = v.object({
  originalText: v.string(),
  label: v.nullable(v.string()),
  translatedText: v.nullable(v.string()),
  amount,
  currency: code,
  converted: v.nullable(amount),
  rate: v.nullable(rate),
  qualifiers: v.array(v.looseObject({kind: v.string()})),
  box,
  edited: v.boolean(),
  incomplete: v.boolean(),
  guess: v.nullable(
    v.object({reason: v.string(), alternative: v.nullable(amount)}),
  ),
});

/** One key per scan, in a database of its own. Boxes are in pixels of `width` by `height`. */
export const SCAN = v.object({
  id,
  createdAt: instant,
  sourceCurrency: code,
  targetCurrency: code,
  rateUsed: v.nullable(rate),
  rateDate: v.nullable(day),
  imageThumbPath: v.nullable(v.string()),
  width: count,
  height: count,
  items: v.array(scanItem),
  lines: v.array(
    v.object({text: v.string(), translatedText: v.nullable(v.string()), box}),
  ),
});
