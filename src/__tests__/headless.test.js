// The real index.js, as Android runs it with no screen: the real services over native doubles.
import {createLocalStorage} from 'services/storage/local';
import {installPhone} from 'testing/phoneAlerts';
import {
  alertRecord,
  pairRecords,
  settingsRecord,
  storedRecords,
} from 'testing/records';
import {startRateServer} from '../../e2e/support/rateServer';

let server;
let storage;
beforeEach(async () => {
  server = await startRateServer({USD: 1, JPY: 151});
  storage = createLocalStorage();
});
afterEach(() => server.close());

const seed = records =>
  storage.records.setMany(
    storedRecords({
      rates: null,
      pairs: pairRecords('USD-JPY'),
      alerts: [alertRecord()],
      ...records,
    }),
  );

/** Runs the task in a new process, and gives the outside world as it was at `finish`. */
const wakeCold = async () => {
  const phone = installPhone('android');
  const widgets = require('services/widgets/local').createLocalWidgets();
  const App = jest.fn();
  jest.doMock('../App', () => ({App}));
  jest.doMock('../services/widgets', () => ({createWidgets: () => widgets}));
  jest.doMock('@dr.pogodin/react-native-fs', () => ({}));
  jest.doMock('react-native-localize', () =>
    require('react-native-localize/mock/jest'),
  );
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: name =>
      name.endsWith('scans') ? storage.scans : storage.records,
  }));
  jest.doMock('network/addresses', () => ({
    ...jest.requireActual('network/addresses'),
    RATE_SERVICE: server.url,
  }));
  let atFinish;
  phone.backgroundFetch.finish.mockImplementation(() => {
    atFinish = {
      alerts: JSON.parse(storage.records.entries.get('alerts') ?? 'null'),
      shown: phone.notifee.displayNotification.mock.calls.flat(),
      widgets: JSON.stringify(widgets.published),
    };
  });
  require('../../index');
  await phone.runHeadless('BackgroundFetch', {taskId: 'job', timeout: false});
  expect(phone.backgroundFetch.finish.mock.calls).toEqual([['job']]);
  expect(App).not.toHaveBeenCalled();
  return atFinish;
};

test('fetches, notifies, stores and updates the widgets before it finishes', async () => {
  await seed();
  const slowly = () => new Promise(resolve => setTimeout(resolve, 20));
  Object.assign(storage.records, {beforeRead: slowly, beforeWrite: slowly});
  const first = await wakeCold();
  expect(first.shown).toMatchObject([{id: 'a1:0', data: {alertId: 'a1'}}]);
  expect(first.alerts).toMatchObject([
    {state: 'triggered', noticePending: false, unseen: true},
  ]);
  expect(first.widgets).toContain('151.00');

  const second = await wakeCold();
  expect(second.shown).toEqual([]);
  expect(second.alerts).toEqual(first.alerts);
});

test.each([
  ['background refresh is off', {settings: settingsRecord({bgRefresh: false})}],
  ['onboarding is unfinished', {settings: null}],
])('fetches nothing when %s', async (_, records) => {
  await seed(records);
  expect((await wakeCold()).shown).toEqual([]);
  expect(server.requests).toEqual([]);
});

test('writes nothing when storage cannot be read', async () => {
  await seed();
  storage.records.beforeRead = () => Promise.reject(new Error('locked'));
  storage.records.beforeWrite = jest.fn();
  expect((await wakeCold()).shown).toEqual([]);
  expect(storage.records.beforeWrite).not.toHaveBeenCalled();
});
