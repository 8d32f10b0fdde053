import {createLocalDevice} from 'services/device/local';
import {createLocalRates} from 'services/rates/local';
import {createLocalStorage} from 'services/storage/local';
import {pairRecords, premiumRecords, ratesRecord} from 'testing/records';
import {settle, startApp} from 'testing/startApp';
import {pairDeleted, pairMoved, pairSubmitted} from '../../watchlist/slice';
import {syncWidgets} from '../saga';

const RATES = {USD: 1.25, JPY: 187.5, THB: 38, GBP: 0.8};
const stored = {...ratesRecord({rates: RATES}), date: '2026-03-02'};

const start = async (records, services) => {
  const app = await startApp({
    records: {rates: stored, ...records},
    ...services,
  });
  const {published} = app.services.widgets;
  return {
    ...app,
    published,
    shown: panel => {
      const {rows, note} = published.at(-1)[panel];
      return [...rows.map(({pair, rate}) => `${pair} ${rate}`), note];
    },
    act: async action => {
      app.store.dispatch(action);
      await settle();
    },
  };
};

test('acceptance 12: after saving two pairs, the snapshot holds both rates', async () => {
  const {act, shown} = await start();
  expect(shown('home')).toEqual(['Add a pair in the app']);
  await act(pairSubmitted({from: 'USD', to: 'JPY'}));
  await act(pairSubmitted({from: 'EUR', to: 'THB'}));
  expect(shown('home')).toEqual([
    'USD → JPY 150.00',
    'EUR → THB 38.000',
    'Rates of 2 Mar 2026',
  ]);
  expect(shown('lock')).toEqual(['USD → JPY 150.00', 'Rates of 2 Mar 2026']);
});

test('shows the first three pairs as the watchlist changes', async () => {
  const {act, published} = await start({
    ...premiumRecords(),
    pairs: pairRecords('USD-JPY', 'EUR-THB', 'GBP-USD', 'EUR-GBP'),
  });
  const pairs = () => published.at(-1).home.rows.map(({pair}) => pair);
  await act(pairMoved({id: 'EUR-GBP', index: 0}));
  expect(pairs()).toEqual(['EUR → GBP', 'USD → JPY', 'EUR → THB']);
  await act(pairDeleted('USD-JPY'));
  expect(pairs()).toEqual(['EUR → GBP', 'EUR → THB', 'GBP → USD']);
});

test('each widget names the oldest day among its own rates', async () => {
  const {fetchedAt} = stored;
  const stamps = {THB: {date: '2026-02-27', fetchedAt, source: 'blend'}};
  const {shown} = await start({
    rates: {...stored, stamps},
    pairs: pairRecords('USD-JPY', 'EUR-THB', 'EUR-VND'),
  });
  expect(shown('home').slice(2)).toEqual([
    'EUR → VND –',
    'Rates of 27 Feb 2026',
  ]);
  expect(shown('lock').at(-1)).toBe('Rates of 2 Mar 2026');
});

test('says what to do before there are rates', async () => {
  const {shown} = await start(
    {rates: null, pairs: pairRecords('USD-JPY')},
    {rates: createLocalRates({failure: 'offline'})},
  );
  expect(shown('home')).toEqual(['USD → JPY –', 'Open the app to get rates']);
});

test('writes rates with the device’s separators', async () => {
  const separators = {decimal: ',', group: '.'};
  const {shown} = await start(
    {pairs: pairRecords('USD-JPY')},
    {device: createLocalDevice({separators})},
  );
  expect(shown('lock')[0]).toBe('USD → JPY 150,00');
});

test('has the new rates by the time a background check ends', async () => {
  const snapshot = {date: '2026-03-03', rates: {...RATES, JPY: 190}};
  const {services, shown} = await start(
    {pairs: pairRecords('USD-JPY')},
    {
      device: createLocalDevice({foreground: false}),
      rates: createLocalRates({snapshot}),
    },
  );
  await services.background.wake();
  expect(shown('lock')).toEqual(['USD → JPY 152.00', 'Rates of 3 Mar 2026']);
});

test('writes again on return only after a write has failed', async () => {
  const {act, services, published, shown} = await start();
  const leaveAndReturn = async () => {
    services.device.setForeground(false);
    services.device.setForeground(true);
    await settle();
  };
  await leaveAndReturn();
  expect(published).toHaveLength(1);

  services.widgets.failing = true;
  await act(pairSubmitted({from: 'USD', to: 'JPY'}));
  services.widgets.failing = false;
  await leaveAndReturn();
  expect(shown('lock')[0]).toBe('USD → JPY 150.00');
});

test('leaves the widgets alone while storage cannot be read', async () => {
  const storage = createLocalStorage();
  storage.records.beforeRead = () => Promise.reject(new Error('Locked'));
  const {store, published} = await start({}, {storage});
  await store.run(syncWidgets).toPromise();
  expect(published).toEqual([]);
});
