import {fireEvent, screen} from '@testing-library/react-native';
import {createLocalDevice} from 'services/device/local';
import {createLocalNotifier} from 'services/notifier/local';
import {createLocalRates} from 'services/rates/local';
import {storedRecord} from 'testing/alertApp';
import {alertRecord, pairRecords} from 'testing/records';
import {press} from 'testing/renderApp';
import {choose, openWatchlist} from 'testing/watchlistScreen';

const openNew = async ({records, ...options} = {}) => {
  const app = await openWatchlist({
    records: {alerts: [], ...records},
    ...options,
  });
  await press(/^Set alert/);
  return app;
};
const field = () => screen.queryByLabelText(/^Target rate/);
const type = text => fireEvent.changeText(field(), text);

test('refuses a bad target with its cause, then saves "150,5" and asks to notify', async () => {
  const notifier = createLocalNotifier({permission: 'unasked'});
  const app = await openNew({notifier});
  for (const [typed, error] of [
    ['', 'Enter a target rate.'],
    ['0', 'The target must be greater than 0.'],
    ['-150', 'The target must be greater than 0.'],
    ['150.1234567', 'Use at most 6 decimals.'],
    ['1e3', /^Use digits/],
  ]) {
    type(typed);
    await press('Save alert');
    expect(screen.getByRole('alert')).toHaveTextContent(error);
  }
  expect(notifier.requests).toBe(0);
  type('150,5');
  await press('Save alert');
  expect(field()).not.toBeOnTheScreen();
  expect(storedRecord(app, 'alerts')).toMatchObject([
    {target: 150.5, direction: 'above', state: 'active'},
  ]);

  await press(/^Set alert/);
  type('150.50');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'You already have this alert.',
  );
  await press('2% below the current rate');
  await press('Save alert');
  expect(storedRecord(app, 'alerts')[1]).toMatchObject({
    target: 145.04,
    direction: 'below',
  });
  expect(notifier.requests).toBe(1);
});

test('echoes an ambiguous target as the device reads it', async () => {
  await openNew({
    device: createLocalDevice({separators: {decimal: ',', group: '.'}}),
  });
  type('150,125');
  expect(
    screen.getByText(
      'Read as 150,125. The rate has to rise 1,44% to get there.',
    ),
  ).toBeOnTheScreen();
});

test('a target that is already met says so, and does not fire on save', async () => {
  const app = await openNew();
  type('140');
  expect(screen.getByText(/^Already met/)).toBeOnTheScreen();
  await press('Use below');
  expect(screen.getByText(/has to fall 5\.41%/)).toBeOnTheScreen();
  await choose('Above');
  await press('Save alert');
  expect(storedRecord(app, 'alerts')).toMatchObject([{state: 'active'}]);
  expect(app.services.notifier.shown).toEqual([]);
});

test('a target that looks inverted can move to the inverse pair', async () => {
  const app = await openNew();
  type('0.007');
  expect(screen.getByText(/looks like a rate for JPY → USD/)).toBeOnTheScreen();
  await press('Swap');
  await press('Save alert');
  const [, added] = storedRecord(app, 'pairs');
  expect(added).toMatchObject({from: 'JPY', to: 'USD'});
  expect(storedRecord(app, 'alerts')).toMatchObject([
    {pairId: added.id, target: 0.007},
  ]);
});

test('a tiny rate offers the inverse pair, with the same condition', async () => {
  await openNew({records: {pairs: pairRecords('VND-EUR')}});
  type('0.000033');
  expect(screen.getByText(/too small for a precise target/)).toBeOnTheScreen();
  await press('Swap');
  expect(field()).toHaveDisplayValue('30303');
  expect(screen.getByRole('radio', {name: 'Below'})).toBeChecked();
});

test('with no rates yet, an alert can still be saved', async () => {
  const app = await openNew({
    records: {rates: null},
    rates: createLocalRates({failure: 'offline'}),
  });
  expect(screen.getByText('Connect once to download rates')).toBeOnTheScreen();
  type('150');
  await press('Save alert');
  expect(storedRecord(app, 'alerts')).toHaveLength(1);
});

test.each([
  ['triggered', 'Save and reactivate', 'active'],
  ['paused', 'Save alert', 'paused'],
])(
  'editing a %s alert offers "%s" and leaves it %s',
  async (state, save, after) => {
    const app = await openWatchlist({
      records: {alerts: [alertRecord({state})]},
    });
    await choose(/^Alerts/);
    await press(/^Edit/);
    type('155');
    await press(save);
    expect(field()).not.toBeOnTheScreen();
    expect(storedRecord(app, 'alerts')).toMatchObject([
      {state: after, target: 155},
    ]);
  },
);

test('a typed target is not lost without a question', async () => {
  await openNew();
  type('155');
  await press('Back');
  await press('Cancel');
  expect(field()).toHaveDisplayValue('155');
  await press('Back');
  await press('Discard');
  expect(field()).not.toBeOnTheScreen();
});
