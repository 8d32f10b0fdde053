import {NOTATIONS} from './notationCases.js';
import {amountsOf, itemsOf} from './pages.js';

const cases = Object.entries(NOTATIONS).flatMap(([currency, table]) =>
  table
    .trim()
    .split('\n')
    .map(row => [currency, ...row.split('=>').map(part => part.trim())]),
);

test.each(cases)('%s: "%s" holds [%s]', (source, text, expected) => {
  const found = itemsOf(text, source, false).map(({amount, currency}) =>
    currency === source ? amount : `${amount} ${currency}`,
  );
  expect(found.join(' ')).toBe(expected);
});

describe('the currency of a sign', () => {
  test.each([
    ['$5', 'MXN', 'MXN', false],
    ['$5', 'THB', 'USD', false],
    ['¥500', 'CNY', 'CNY', false],
    ['¥500', 'EUR', 'JPY', false],
    ['£5', 'EGP', 'EGP', false],
    ['50 kr', 'NOK', 'NOK', false],
    ['€5', 'USD', 'EUR', true],
    ['฿380', 'THB', 'THB', true],
    ['HK$50', 'TWD', 'HKD', true],
    ['$20.00 CAD', 'USD', 'CAD', true],
    ['Soup 4.50', 'GBP', 'GBP', false],
  ])('%s under %s is in %s', (text, source, currency, explicit) => {
    expect(itemsOf(text, source)).toMatchObject([{currency, explicit}]);
  });
});

describe('qualifiers', () => {
  test.each([
    ['2,99 €/kg', 'EUR', [[{kind: 'per', unit: 'kg'}]]],
    ['£1.10 per 100g', 'GBP', [[{kind: 'per', unit: '100g'}]]],
    ['48元/斤', 'CNY', [[{kind: 'per', unit: '斤'}]]],
    ['$2 each', 'USD', [[{kind: 'per', unit: 'each'}]]],
    ['3 for $10', 'USD', [[{kind: 'for', count: 3}]]],
    ['3個 500円', 'JPY', [[{kind: 'for', count: 3}]]],
    ['2 x 1,50', 'EUR', [[]]],
    ['450++', 'THB', [[{kind: 'beforeTax'}]]],
    ['20 € HT', 'EUR', [[{kind: 'beforeTax'}]]],
    ['500円(税込550円)', 'JPY', [[], [{kind: 'withTax'}]]],
    ['550円(税込)', 'JPY', [[{kind: 'withTax'}]]],
    ['Coupon -1.50', 'USD', [[{kind: 'discount'}]]],
    ['-€2', 'EUR', [[{kind: 'discount'}]]],
    ['€-2,00', 'EUR', [[{kind: 'discount'}]]],
    ['$5 off', 'USD', [[{kind: 'discount'}]]],
    ['Soup - $5', 'USD', [[]]],
    ['ab 9 €', 'EUR', [[{kind: 'from'}]]],
    ['$10-$15', 'USD', [[{kind: 'from'}], [{kind: 'upTo'}]]],
  ])('%s', (text, currency, expected) => {
    expect(itemsOf(text, currency).map(({qualifiers}) => qualifiers)).toEqual(
      expected,
    );
  });
});

describe('three digits after one mark', () => {
  test('follow the currency', () => {
    expect(amountsOf('1.250 TL', 'TRY')).toEqual([1250]);
    expect(amountsOf('1.250 KD', 'KWD')).toEqual([1.25]);
    expect(amountsOf('1.250 KWD', 'TRY')).toEqual([1.25]);
  });

  test('are a weight where the page puts that mark before cents', () => {
    expect(amountsOf('Mango 1.250 56.25\nLime 12.00', 'THB')).toEqual([
      56.25, 12,
    ]);
  });

  test('are marked as a guess when written against the habit', () => {
    expect(itemsOf('$1.250', 'USD')).toMatchObject([
      {amount: 1250, guess: {alternative: 1.25}},
    ]);
    expect(itemsOf('$1,250', 'USD')).toMatchObject([
      {amount: 1250, guess: null},
    ]);
  });
});

describe('thousands left out', () => {
  test('are supplied as a marked guess', () => {
    expect(itemsOf('Kopi 18\nTeh 12,5', 'IDR')).toMatchObject([
      {amount: 18000, guess: {reason: 'thousands', alternative: 18}},
      {amount: 12500, guess: {reason: 'thousands', alternative: 12.5}},
    ]);
  });

  test('are no guess when a multiplier is printed', () => {
    expect(itemsOf('18K', 'IDR')).toMatchObject([{amount: 18000, guess: null}]);
  });

  test('are not supplied beside prices written in full', () => {
    expect(amountsOf('Kopi 18.000\nTeh 12.000\nLevel pedas 5', 'IDR')).toEqual([
      18000, 12000,
    ]);
  });
});
