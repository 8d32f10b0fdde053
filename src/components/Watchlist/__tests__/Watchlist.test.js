import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {createLocalRates} from 'services/rates/local';
import {storedRecord} from 'testing/alertApp';
import {pairRecords} from 'testing/records';
import {press} from 'testing/renderApp';
import {openWatchlist} from 'testing/watchlistScreen';

const order = () =>
  screen.getAllByTestId(/^pair-[A-Z]/).map(card => card.props.testID);

test('shows the change since the previous published day, by name', async () => {
  jest.setSystemTime(Date.parse('2026-04-13T18:00Z'));
  const rates = createLocalRates({
    snapshot: {date: '2026-04-13', rates: {USD: 1, JPY: 147}},
  });
  rates.history = async () => ({'2026-04-10': {USD: 1, JPY: 150}});
  await openWatchlist({records: {rates: null}, rates});
  expect(screen.getByTestId('pair-USD-JPY')).toHaveTextContent(/147\.00/);
  expect(screen.getByLabelText('Down 2% since Fri')).toBeOnTheScreen();
});

test('a pair moves without dragging, and can be made active', async () => {
  const app = await openWatchlist({
    records: {pairs: pairRecords('GBP-EUR', 'USD-JPY')},
  });
  await press('Chart and options for USD to JPY');
  expect(screen.getByRole('button', {name: 'Move down'})).toBeDisabled();
  await press('Move up');
  await press('Make active');
  expect(order()).toEqual(['pair-USD-JPY', 'pair-GBP-EUR']);
  expect(storedRecord(app, 'settings').activePair).toEqual({
    from: 'USD',
    to: 'JPY',
  });
});

test('equal currencies are refused, and the inverse of a favorite is not', async () => {
  await openWatchlist({records: {pairs: pairRecords('THB-EUR'), alerts: []}});
  await press('Add pair');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  await press('Swap');
  await press('Add to watchlist');
  expect(order()).toEqual(['pair-THB-EUR', 'pair-EUR-THB']);

  await press('Add pair');
  await press('To');
  fireEvent.changeText(screen.getByLabelText(/^Search/), 'thai');
  await press('Thai Baht (THB)');
  await press('Add to watchlist');
  expect(
    screen.getByText('Choose two different currencies.'),
  ).toBeOnTheScreen();
});

test('a pair beyond a lapsed plan can only be looked at or deleted', async () => {
  await openWatchlist({
    records: {pairs: pairRecords('USD-JPY', 'THB-EUR', 'GBP-EUR', 'CHF-EUR')},
  });
  expect(
    screen.queryByLabelText('Set alert for CHF to EUR'),
  ).not.toBeOnTheScreen();
  await press('Chart and options for CHF to EUR');
  expect(screen.queryByText('Make active')).not.toBeOnTheScreen();
  await press('Delete pair');
  expect(screen.getByText('It has no alerts.')).toBeOnTheScreen();
  // iOS would leave the lower of two sheets on screen when both close.
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await press('Delete');
  expect(order()).toHaveLength(3);
});
