import {CURRENCY_CODES, currencyInfo} from '../../money/currencies.js';
import {
  HABITS,
  MAGNITUDES,
  NEVER_FOREIGN_CODES,
  WORD_CODES,
} from '../data/habits.js';
import CLDR from '../generated/signs.js';
import {createLexicon, fold, lazily} from './lexicon.js';

// In euros: what a number with no currency sign may cost and still be taken for a price.
const CHEAPEST = 0.04;
const DEAREST = 5000;
// Where a euro buys this many units, menus leave out the thousands or write them as K.
const THOUSANDS_MAGNITUDE = 1000;

const listed = list => (list ? list.split('|') : []);

const entriesOf = (groups = {}, describe) =>
  Object.entries(groups).flatMap(([words, size]) =>
    listed(words).map(word => [fold(word), describe(size)]),
  );

/** Signs that hold abroad, in their exact case, each with its owners, the commonest first. */
const worldSigns = lazily(() => {
  const owners = new Map();
  for (const code of new Set([...Object.keys(HABITS), ...CURRENCY_CODES])) {
    const signs = [
      ...listed(CLDR[code]?.symbols).filter(sign =>
        /[$£¤¥֏؋৳฿៛\u20a0-\u20cf]/.test(sign),
      ),
      ...listed(HABITS[code]?.abroad),
      ...(NEVER_FOREIGN_CODES.includes(code)
        ? []
        : [code, `${code}$`, `${code} $`]),
    ];
    for (const sign of new Set(signs)) {
      owners.set(sign, [...(owners.get(sign) ?? []), code]);
    }
  }
  return owners;
});

// Many currencies answer to these, though the table gives each to one.
const SHARED = ['kr', 'Rs', 'Rs.', '元', 'lei'];

const namesOneCurrency = sign =>
  (worldSigns().get(sign)?.length ?? 1) === 1 && !SHARED.includes(sign);

export const foreignSigns = lazily(() =>
  createLexicon([
    ...[...worldSigns()].map(([sign, [currency]]) => [
      sign,
      {
        currency,
        explicit: namesOneCurrency(sign),
        wordy: WORD_CODES.split(' ').includes(sign),
      },
    ]),
    ['¢', {currency: 'USD', explicit: false, divisor: 100}],
  ]),
);

const localSignsOf = (currency, cldr, habits) => {
  const hint = sign => [fold(sign), {currency, explicit: false, hint: true}];
  const firm = sign =>
    /^[a-z]\.?$/i.test(sign)
      ? hint(sign)
      : [fold(sign), {currency, explicit: namesOneCurrency(sign)}];
  return createLexicon([
    // Another language's short symbol may be a unit here: LT is the lira in French, a litre in Turkey.
    ...listed(cldr.rareSymbols).map(sign =>
      (/^[a-z]{1,2}\.?$/i.test(sign) ? hint : firm)(sign),
    ),
    ...listed(cldr.names).map(name => [
      fold(name),
      {currency, explicit: false, spelled: true},
    ]),
    ...entriesOf(habits.subunits, divisor => ({
      currency,
      explicit: false,
      divisor,
    })),
    ...listed(habits.hints).map(hint),
    ...[
      currency,
      ...listed(cldr.symbols),
      ...listed(habits.signs),
      ...listed(habits.abroad),
    ].map(firm),
  ]);
};

/** All that is known of how a currency is written and what its prices come to. */
export const habitsOf = lazily(currency => {
  const cldr = CLDR[currency] ?? {};
  const habits = HABITS[currency] ?? {};
  const magnitude = Number(
    Object.keys(MAGNITUDES).find(size => MAGNITUDES[size].includes(currency)) ??
      1,
  );
  const countsInThousands = magnitude >= THOUSANDS_MAGNITUDE;
  return {
    currency,
    digits: currencyInfo(currency).digits,
    decimal: habits.decimal ?? cldr.decimal ?? '.',
    spacedGroups: habits.spacedGroups ?? cldr.spacedGroups,
    centsMarks: habits.centsMarks ?? '',
    magnitude,
    countsInThousands,
    cheapest: CHEAPEST * magnitude,
    dearest: DEAREST * magnitude,
    signs: localSignsOf(currency, cldr, habits),
    multipliers: createLexicon(
      entriesOf(
        {k: 1e3, 'm|million|mio|mln': 1e6, ...habits.multipliers},
        factor => factor,
      ),
    ),
  };
});
