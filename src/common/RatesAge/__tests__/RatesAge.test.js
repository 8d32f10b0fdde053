import {screen} from '@testing-library/react-native';
import {createLocalRates} from 'services/rates/local';
import {pairRecords, ratesRecord} from 'testing/records';
import {press} from 'testing/renderApp';
import {openWatchlist} from 'testing/watchlistScreen';

const openOffline = records =>
  openWatchlist({records, rates: createLocalRates({failure: 'offline'})});

test.each([
  [3, 'Rates 3 h old', 'rates-fresh'],
  [25, 'Rates 25 h old', 'rates-stale'],
  [72, 'Rates 3 days old', 'rates-stale'],
  [-5, 'Rates may be old', 'rates-stale'],
])('after %d h it reads "%s"', async (hoursOld, text, look) => {
  await openOffline({rates: ratesRecord({hoursOld})});
  expect(screen.getByTestId(look)).toHaveTextContent(text, {exact: false});
});

test('counts from the older of two rates, and names the source of each', async () => {
  const {fetchedAt} = ratesRecord({hoursOld: 30});
  const {services} = await openOffline({
    pairs: pairRecords('USD-JPY', 'USD-VND'),
    rates: {
      ...ratesRecord(),
      stamps: {VND: {date: '2026-04-11', fetchedAt, source: 'blend'}},
    },
  });
  await press(/^Rates 30 h old/);
  expect(screen.getByText('VND rate of Sat 11 Apr 2026')).toBeOnTheScreen();
  expect(screen.getAllByText(/European Central Bank/)).toHaveLength(1);
  await press('Refresh rates');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();

  services.rates.failure = null;
  await press('Refresh rates');
  expect(screen.getByText('Sample rates')).toBeOnTheScreen();
  expect(screen.queryByText(/European Central Bank/)).not.toBeOnTheScreen();
});

test('names the one currency that has no rate', async () => {
  await openOffline({pairs: pairRecords('EUR-MNT')});
  expect(
    screen.getByText(/^No rate for Mongolian Tugrik \(MNT\)$/),
  ).toBeOnTheScreen();
});
