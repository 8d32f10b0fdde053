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

const stamp = {
  date: day,
  fetchedAt: instant,
  source: v.optional(v.picklist(['ecb', 'blend', 'sample']), 'ecb'),
};

const rateSnapshot = v.object({
  base: code,
  ...stamp,
  rates: v.record(code, rate),
  stamps: v.optional(v.record(code, v.object(stamp)), {}),
});

// Thousands of numbers, read at each launch, so they skip the cost of a schema each.
const dayRates = v.custom(
  rates =>
    rates &&
    Object.values(rates).every(value => Number.isFinite(value) && value > 0),
);

const rateHistory = v.object({
  days: v.record(day, dayRates),
  through: v.object({history: v.optional(day), others: v.optional(day)}),
});

const lastRefresh = v.object({
  at: instant,
  outcome: v.picklist([
    'complete',
    'partial',
    'outdated',
    'offline',
    'timeout',
    'refused',
    'malformed',
  ]),
});

const pair = v.object({
  id,
  from: code,
  to: code,
  order: count,
  createdAt: instant,
});

const flag = v.optional(v.boolean(), false);

const alert = v.object({
  id,
  pairId: id,
  direction: v.picklist(['above', 'below']),
  target: rate,
  state: v.picklist(['active', 'triggered', 'paused']),
  lastTriggeredAt: v.nullable(instant),
  trigger: v.nullish(v.object({rate, date: day}), null),
  pausedBy: v.nullish(v.picklist(['user', 'lapse']), null),
  arming: v.optional(count, 0),
  locked: flag,
  noticePending: flag,
  unseen: flag,
});

const entitlement = v.object({
  premium: v.boolean(),
  expiresAt: v.nullable(instant),
  renews: flag,
  checkedAt: instant,
});

const usageCounter = v.object({day, scansUsed: count});

/**
 * One storage key each, with the part of the state that it holds.
 * A `list` is checked item by item, so that one damaged item does not take the others.
 * A record that `needs` a damaged one may lose items with it, so a copy is set aside too.
 * A record that is absent or unreadable leaves its slice's initial value.
 */
export const RECORDS = {
  settings: {shape: settings, select: state => state.settings},
  rates: {shape: rateSnapshot, select: state => state.rates.snapshot},
  rateHistory: {shape: rateHistory, select: state => state.rates.history},
  lastRefresh: {shape: lastRefresh, select: state => state.rates.lastRefresh},
  pairs: {list: pair, select: state => state.watchlist},
  alerts: {list: alert, needs: 'pairs', select: state => state.alerts.items},
  entitlement: {shape: entitlement, select: state => state.premium.entitlement},
  usage: {list: usageCounter, select: state => state.usage},
};

const box = v.object({
  x: v.number(),
  y: v.number(),
  width: amount,
  height: amount,
});

const qualifier = v.variant('kind', [
  v.object({kind: v.literal('per'), unit: v.string()}),
  v.object({kind: v.literal('for'), count}),
  v.object({
    kind: v.picklist(['beforeTax', 'withTax', 'discount', 'from', 'upTo']),
  }),
]);

const scanItem = v.object({
  originalText: v.string(),
  label: v.nullable(v.string()),
  translatedText: v.nullable(v.string()),
  amount,
  currency: code,
  converted: v.nullable(amount),
  rate: v.nullable(rate),
  qualifiers: v.array(qualifier),
  box,
  edited: v.boolean(),
  incomplete: v.boolean(),
  guess: v.nullable(
    v.object({reason: v.string(), alternative: v.nullable(amount)}),
  ),
});

/** One key per scan, in a database of its own. Boxes are in pixels of `width` by `height`. */
export const SCAN = v.object({
  format: v.literal(1),
  id,
  createdAt: instant,
  sourceCurrency: code,
  targetCurrency: code,
  rateUsed: v.nullable(rate),
  rateDate: v.nullable(day),
  imageThumbPath: v.nullable(v.string()),
  width: count,
  height: count,
  unreadable: flag,
  items: v.array(scanItem),
  lines: v.array(
    v.object({
      text: v.string(),
      translatedText: v.nullable(v.string()),
      box,
      inItem: v.boolean(),
    }),
  ),
});
