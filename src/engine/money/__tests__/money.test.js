import fc from 'fast-check';
import {convert, crossRate} from '../convert.js';
import {
  CURRENCY_CODES,
  currencyInfo,
  currencySign,
  searchCurrencies,
} from '../currencies.js';
import {formatMoney, formatNumber, formatPrice, formatRate} from '../format.js';
import {parseTypedNumber, toTypedNumber} from '../typedNumber.js';

const seeded = {seed: 7, numRuns: 500};
const GERMAN = {decimal: ',', group: '.'};
const separators = fc.constantFrom(
  {decimal: '.', group: ','},
  GERMAN,
  {decimal: ',', group: '\u202f'},
  {decimal: '.', group: '’'},
  {decimal: '٫', group: '٬'},
);

describe('convert', () => {
  const rates = {EUR: 1, THB: 38, JPY: 160.8, USD: 1.0243, KWD: 0.3161};

  test.each([
    [380, 'THB', 'EUR', 10],
    [10, 'USD', 'JPY', 1570],
    [1.005, 'EUR', 'EUR', 1.01],
    [100, 'EUR', 'KWD', 31.61],
    [0, 'THB', 'EUR', 0],
    [5, 'VND', 'EUR', null],
  ])('%d %s in %s is %p', (amount, from, to, expected) => {
    expect(convert(amount, rates, from, to)).toBe(expected);
  });

  test('cross rates are exact where binary division is not', () => {
    expect(crossRate({USD: 1.0008, JPY: 150.12}, 'USD', 'JPY')).toBe(150);
  });

  test('agrees with integer arithmetic for every currency', () => {
    const tenThousandths = fc.integer({min: 1000, max: 300_000_000});
    fc.assert(
      fc.property(
        fc.constantFrom(...CURRENCY_CODES),
        fc.nat(1_000_000),
        tenThousandths,
        tenThousandths,
        (to, cents, fromRate, toRate) => {
          const unit = 10 ** currencyInfo(to).digits;
          const top = BigInt(cents) * BigInt(toRate) * BigInt(unit);
          const bottom = BigInt(fromRate) * 100n;
          const minorUnits = (2n * top + bottom) / (2n * bottom);
          const table = {XXX: fromRate / 1e4, [to]: toRate / 1e4};
          expect(convert(cents / 100, table, 'XXX', to)).toBe(
            Number(minorUnits) / unit,
          );
        },
      ),
      seeded,
    );
  });
});

describe('formatting', () => {
  test.each([
    [formatMoney(10, 'EUR'), '€10.00'],
    [formatMoney(1280, 'JPY'), '¥1,280'],
    [formatMoney(1234.5, 'CHF', GERMAN), 'CHF\u00a01.234,50'],
    [formatMoney(1.859, 'EUR'), '€1.859'],
    [formatPrice(380, 'THB'), '฿380'],
    [formatPrice(4.5, 'MXN'), 'MX$4.50'],
    [formatRate(150), '150.00'],
    [formatRate(0.0000331256), '0.000033126'],
    [formatRate(1234567.8), '1,234,568'],
  ])('gives %s', (text, expected) => expect(text).toBe(expected));

  test('no two currencies share a sign', () => {
    expect(new Set(CURRENCY_CODES.map(currencySign)).size).toBe(
      CURRENCY_CODES.length,
    );
  });
});

test.each([
  ['thai', 'THB'],
  ['usd', 'USD'],
  ['türkiye', 'TRY'],
  ['germany', 'EUR'],
  ['฿', 'THB'],
])('searching "%s" finds %s first', (query, code) => {
  expect(searchCurrencies(query)[0]).toBe(code);
});

describe('typed numbers', () => {
  test.each([
    ['150,5', 150.5],
    [' 150.5 ', 150.5],
    ['1 234,50', 1234.5],
    ['1.234,50', 1234.5],
    ["1'234.50", 1234.5],
    ['1,23,456.5', 123456.5],
    ['1.000.000', 1e6],
    ['١٢٫٥', 12.5],
    ['１２０', 120],
    ['.5', 0.5],
    ['12.', 12],
    ['0,250', 0.25],
  ])('"%s" is %d', (text, value) => {
    expect(parseTypedNumber(text)).toMatchObject({value, ambiguous: false});
  });

  test('"1,250" follows the device and says that it guessed', () => {
    expect(parseTypedNumber('1,250')).toMatchObject({
      value: 1250,
      ambiguous: true,
    });
    expect(parseTypedNumber('1,250', GERMAN).value).toBe(1.25);
  });

  test.each([
    ['', 'empty'],
    ['-3', 'negative'],
    ['1e5', 'invalid'],
    ['1.2.3', 'invalid'],
    ['1,2.3', 'invalid'],
    ['1234567890123456', 'tooLong'],
  ])('"%s" is refused as %s', (text, error) => {
    expect(parseTypedNumber(text)).toEqual({error});
  });

  test('whatever the app prints reads back', () => {
    fc.assert(
      fc.property(fc.nat(2e9), fc.nat(6), separators, (units, scale, marks) => {
        const value = units / 10 ** scale;
        expect(parseTypedNumber(formatNumber(value, marks), marks).value).toBe(
          value,
        );
        expect(parseTypedNumber(toTypedNumber(value, marks), marks).value).toBe(
          value,
        );
      }),
      seeded,
    );
  });

  test('any text gives a number of 0 or more, or an error', () => {
    const text = fc.string({unit: fc.constantFrom(...'0129.,- e٣x')});
    fc.assert(
      fc.property(text, typed => {
        const {value, error} = parseTypedNumber(typed);
        expect(error !== undefined || value >= 0).toBe(true);
      }),
      seeded,
    );
  });
});
