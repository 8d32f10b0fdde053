import {createLocalNotifier} from 'services/notifier/local';
import {createLocalRates} from 'services/rates/local';
import {
  alertOptions,
  comeBack,
  hold,
  send,
  shownIds,
  storedRecord,
  yenAt,
} from 'testing/alertApp';
import {settle, startApp} from 'testing/startApp';
import {saveRetried} from '../../app/slice';
import {refreshRequested} from '../../rates/slice';
import {pairDeleted} from '../../watchlist/slice';
import {
  alertActivated,
  alertDeleted,
  alertPaused,
  alertsSeen,
  alertSubmitted,
} from '../slice';

const DONE = [{state: 'triggered', trigger: {rate: 151}, noticePending: false}];
const forever = () => new Promise(() => {});

const edit = target =>
  alertSubmitted({
    id: 'a1',
    pair: {from: 'USD', to: 'JPY'},
    direction: 'above',
    target,
  });

test('an alert fires once, and again only after it is reactivated', async () => {
  const app = await startApp(alertOptions());
  await send(app, refreshRequested());
  for (const rate of [140, 151]) {
    app.services.rates.snapshot = yenAt(rate);
    await send(app, refreshRequested());
  }
  expect(storedRecord(app, 'alerts')).toMatchObject(DONE);
  await send(app, alertActivated('a1'));
  expect(shownIds(app)).toEqual(['a1:0']);
  await send(app, refreshRequested());
  expect(shownIds(app)).toEqual(['a1:0', 'a1:1']);
});

test('background and foreground refreshes together notify once', async () => {
  const app = await startApp(alertOptions());
  const {background} = app.services;
  const first = background.wake();
  app.store.dispatch(refreshRequested());
  await Promise.all([first, background.wake(), comeBack(app)]);
  expect(shownIds(app)).toEqual(['a1:0']);
  expect(storedRecord(app, 'alerts')).toMatchObject(DONE);
});

test('replies cannot overtake each other, and a late old one undoes nothing', async () => {
  const app = await startApp(alertOptions());
  const {rates, background} = app.services;
  const waiting = hold(rates, 'latest');
  rates.snapshot = yenAt(151, '2026-04-15');
  await send(app, refreshRequested());
  rates.snapshot = yenAt(155, '2026-04-14');
  const task = background.wake();
  await send(app, refreshRequested());
  expect(waiting).toHaveLength(1);
  waiting[0]();
  await settle();
  await send(app, alertActivated('a1'));
  waiting[1]();
  await task;
  expect(shownIds(app)).toEqual(['a1:0']);
  expect(storedRecord(app, 'rates')).toMatchObject({
    date: '2026-04-15',
    rates: {JPY: 151},
  });
  expect(storedRecord(app, 'alerts')).toMatchObject([{state: 'active'}]);
});

describe.each([
  ['the fetch', ({rates}) => hold(rates, 'latest')],
  [
    'the check of the subscription',
    ({billing}) => hold(billing, 'getEntitlement'),
  ],
])('during %s', (_, holdUp) => {
  test.each([
    ['paused', alertPaused('a1'), [{state: 'paused'}]],
    ['deleted', alertDeleted('a1'), []],
    ['deleted with its pair', pairDeleted('USD-JPY'), []],
    ['given a higher target', edit(160), [{state: 'active', target: 160}]],
  ])('an alert that is %s gives nothing', async (__, action, stored) => {
    const app = await startApp(alertOptions());
    const waiting = holdUp(app.services);
    await send(app, refreshRequested());
    await send(app, action);
    while (waiting.length > 0) {
      waiting.shift()();
      await settle();
    }
    expect(storedRecord(app, 'rates').rates.JPY).toBe(151);
    expect(storedRecord(app, 'alerts')).toMatchObject(stored);
    expect(shownIds(app)).toEqual([]);
  });
});

/** Refreshes in a process that dies at its `fatal`th step. Gives that step, or nothing if it lived. */
const refreshUntilKilled = async (app, fatal) => {
  const {storage, notifier} = app.services;
  const steps = [];
  const step = name => (steps.push(name) >= fatal ? forever() : null);
  const mortal = (service, method) => {
    const original = service[method];
    service[method] = async (...args) => {
      await step(`before ${method}`);
      await original(...args);
      await step(`after ${method}`);
    };
    return () => (service[method] = original);
  };
  const undo = [mortal(storage.records, 'setMany'), mortal(notifier, 'show')];
  await send(app, refreshRequested());
  undo.forEach(restore => restore());
  return steps[fatal - 1];
};

test('a process killed at any write, or around the notification, ends with one id', async () => {
  const killedAt = [];
  while (true) {
    const app = await startApp(alertOptions());
    const step = await refreshUntilKilled(app, killedAt.length + 1);
    if (!step) {
      break;
    }
    killedAt.push(step);
    // Once 151 has been stored the notification is owed, even if the rate falls back.
    const stored = storedRecord(app, 'rates').rates.JPY === 151;
    const {storage, notifier} = app.services;
    const restarted = await startApp({
      storage,
      notifier,
      rates: createLocalRates({snapshot: yenAt(stored ? 140 : 151)}),
    });
    await send(restarted, refreshRequested());
    expect([...new Set(shownIds(restarted))]).toEqual(['a1:0']);
    expect(storedRecord(restarted, 'alerts')).toMatchObject(DONE);
  }
  expect(new Set(killedAt)).toEqual(
    new Set(['before setMany', 'after setMany', 'before show', 'after show']),
  );
});

test('a notification waits until its trigger has been stored', async () => {
  const app = await startApp(alertOptions());
  const {records} = app.services.storage;
  records.beforeWrite = () => Promise.reject(new Error('full'));
  await send(app, refreshRequested());
  expect(shownIds(app)).toEqual([]);
  records.beforeWrite = () => {};
  await send(app, saveRetried());
  expect(shownIds(app)).toEqual(['a1:0']);
  expect(storedRecord(app, 'alerts')).toMatchObject(DONE);
});

test('a notification that the system refused is shown at the next chance, offline too', async () => {
  const app = await startApp(alertOptions());
  jest.spyOn(app.services.notifier, 'show').mockRejectedValueOnce('busy');
  await send(app, refreshRequested());
  expect(shownIds(app)).toEqual([]);
  app.services.rates.failure = 'offline';
  await app.services.background.wake();
  expect(shownIds(app)).toEqual(['a1:0']);
});

test.each([
  ['is shown once allowed', [], ['a1:0']],
  ['is dropped if the alert was seen first', [alertsSeen(['a1'])], []],
])('a notification that was denied %s', async (_, actions, ids) => {
  const notifier = createLocalNotifier({permission: 'denied'});
  const app = await startApp(alertOptions({notifier}));
  await send(app, refreshRequested());
  expect(storedRecord(app, 'alerts')).toMatchObject([{state: 'triggered'}]);
  expect(shownIds(app)).toEqual([]);
  await send(app, ...actions);
  notifier.permission = 'granted';
  await comeBack(app);
  expect(shownIds(app)).toEqual(ids);
});

test('the notification that started the app is not shown again', async () => {
  const first = await startApp(
    alertOptions({notifier: {...createLocalNotifier(), show: forever}}),
  );
  await send(first, refreshRequested());
  const app = await startApp({
    storage: first.services.storage,
    notifier: createLocalNotifier({launchedBy: 'a1'}),
  });
  expect(shownIds(app)).toEqual([]);
  expect(storedRecord(app, 'alerts')).toMatchObject(DONE);
});
