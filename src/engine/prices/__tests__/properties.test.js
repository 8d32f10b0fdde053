import fc from 'fast-check';
import {availableLocales} from 'cldr-core/availableLocales.json';
import {CURRENCY_CODES, currencyInfo} from '../../money/currencies.js';
import {toWesternDigits} from '../../money/digits.js';
import {formatMoney} from '../../money/format.js';
import {findPrices, linesFromText} from '../index.js';
import {MAX_LINE_LENGTH} from '../notation/lineText.js';
import {at, itemsOf} from './pages.js';

const SEED = 20;

// Cape Verde writes $ for the point in every currency, and Toki Pona groups digits in twos.
const ODD_LOCALES = /^(?:pt-CV|kea|tok)/;
// Every other locale whose digits are Western or of a script that the engine knows.
const LOCALES = Intl.NumberFormat.supportedLocalesOf(
  availableLocales.full,
).filter(
  locale =>
    toWesternDigits((7).toLocaleString(locale)) === '7' &&
    !ODD_LOCALES.test(locale),
);

// 0,75 L is a bottle as well as Moldovan lei, and 5 K five thousand as well as five kyat.
const ALSO_A_MEASURE = /^(?:[01][.,]\d\d\s(?:L|G|Kg\.)|\d{1,3}\sK)$/;

const money = fc
  .record({
    currency: fc.constantFrom(...CURRENCY_CODES),
    minorUnits: fc.oneof(fc.nat(2000), fc.nat(2e6), fc.nat(2e9)),
  })
  .map(({currency, minorUnits}) => ({
    currency,
    amount: minorUnits / 10 ** currencyInfo(currency).digits,
  }));

const readBack = (text, source) =>
  itemsOf(text, source).map(({amount, currency}) => ({amount, currency}));

test('any amount formatted for any currency and locale parses back', () => {
  const written = (price, locale, currencyDisplay) => {
    const {digits} = currencyInfo(price.currency);
    return price.amount.toLocaleString(locale, {
      style: 'currency',
      currency: price.currency,
      currencyDisplay,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  };
  fc.assert(
    fc.property(
      money,
      fc.constantFrom(...LOCALES),
      fc.constantFrom('symbol', 'code'),
      (price, locale, display) => {
        const text = written(price, locale, display);
        fc.pre(!ALSO_A_MEASURE.test(toWesternDigits(text)));
        expect(readBack(text, price.currency)).toEqual([price]);
      },
    ),
    {seed: SEED, numRuns: 2500},
  );
});

test("the app's own way of writing an amount parses back", () => {
  fc.assert(
    fc.property(money, price => {
      expect(
        readBack(formatMoney(price.amount, price.currency), price.currency),
      ).toEqual([price]);
    }),
    {seed: SEED, numRuns: 1000},
  );
});

test('any text gives well-formed items', () => {
  const pieces = fc.constantFrom(
    ..."0 1 7 50 000 999 . , ' - / : ( ) % $ € ¥ ฿ ¢ 円 元 万 千 十 〇 만 원 k tr x for per kg ⁹ ⁵⁰ ٣ ๕ Rp Total 😀 \u200f \u0301 İ".split(
      ' ',
    ),
    ' ',
    '\n',
  );
  const text = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: pieces, size: 'medium'}),
  );
  fc.assert(
    fc.property(
      text,
      fc.constantFrom(...CURRENCY_CODES, 'JPY', 'VND'),
      fc.boolean(),
      (page, currency, premium) => {
        for (const item of itemsOf(page, currency, premium)) {
          const numbers = [
            item.amount,
            item.guess?.alternative ?? 0,
            ...Object.values(item.box),
          ];
          expect(
            numbers.every(number => Number.isFinite(number) && number >= 0),
          ).toBe(true);
          expect(CURRENCY_CODES).toContain(item.currency);
          expect(item.priceText).not.toBe('');
        }
      },
    ),
    {seed: SEED, numRuns: 2500},
  );
});

describe('work', () => {
  test('on a line is bounded, as one longer than any printed line is passed over', () => {
    const padded = length => '$5'.padStart(length, 'a ');
    expect(itemsOf(padded(MAX_LINE_LENGTH), 'USD')).toHaveLength(1);
    expect(itemsOf(padded(MAX_LINE_LENGTH + 2), 'USD')).toEqual([]);
  });

  // Every comparison of two places or amounts goes through one of these.
  const comparisonsFor = lines => {
    const originals = {abs: Math.abs, max: Math.max, min: Math.min};
    let count = 0;
    for (const [name, original] of Object.entries(originals)) {
      Math[name] = (...values) => {
        count++;
        return original(...values);
      };
    }
    try {
      findPrices(lines, {currency: 'THB', premium: true});
    } finally {
      Object.assign(Math, originals);
    }
    return count;
  };

  test.each([
    ['a long menu', count => linesFromText('Fried rice 60\n'.repeat(count))],
    [
      'one long row',
      count =>
        Array.from({length: count}, (_, i) =>
          at(i % 2 ? '60' : 'Rice', i * 60, 0),
        ),
    ],
    [
      'lines in one spot',
      count =>
        Array.from({length: count}, (_, i) => at(i % 2 ? '฿60' : '60', 0, 0)),
    ],
  ])('grows in step with the lines of %s', (_, pageOf) => {
    expect(
      comparisonsFor(pageOf(1200)) / comparisonsFor(pageOf(300)),
    ).toBeLessThan(4.6);
  });
});
