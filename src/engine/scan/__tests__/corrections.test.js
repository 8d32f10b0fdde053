import {applyCorrections, corrected, withCorrection} from '../corrections.js';
import {withConversions} from '../pricedItems.js';

const priceAt = (y, amount, currency = 'THB') => ({
  amount,
  currency,
  box: {x: 0, y, width: 100, height: 60},
});
const amounts = (items, corrections) =>
  applyCorrections(items, corrections).map(item => item.amount);

test('on a tilted page a correction changes its own row and no neighbour', () => {
  const rows = [priceAt(0, 10), priceAt(25, 20), priceAt(50, 30)];
  const one = withCorrection([], corrected(rows[1], {amount: 21}));
  expect(amounts(rows, one)).toEqual([10, 21, 30]);
  const two = withCorrection(one, corrected(rows[2], {removed: true}));
  expect(amounts(rows, two)).toEqual([10, 21]);
  const again = corrected(applyCorrections(rows, two)[1], {amount: 22});
  expect(amounts(rows, withCorrection(two, again))).toEqual([10, 22]);
});

test('a corrected amount follows a new source currency, and a chosen currency stays', () => {
  const chosen = corrected(priceAt(100, 20), {amount: 20, currency: 'USD'});
  const corrections = [
    corrected(priceAt(0, 10), {amount: 11, currency: 'THB'}),
    corrected(chosen, {amount: 21, currency: 'USD'}),
  ];
  const reread = [priceAt(1, 10, 'JPY'), priceAt(101, 20, 'JPY')];
  expect(applyCorrections(reread, corrections)).toMatchObject([
    {amount: 11, currency: 'JPY'},
    {amount: 21, currency: 'USD'},
  ]);
});

test('a price in the target currency needs no rate', () => {
  const items = [priceAt(0, 5, 'EUR'), priceAt(100, 5)];
  expect(withConversions(items, {}, 'EUR')).toMatchObject([
    {converted: 5, rate: 1},
    {converted: null, rate: null},
  ]);
});
