import {createLocalBackground} from 'services/background/local';
import {createLocalDevice} from 'services/device/local';
import {
  alertOptions,
  comeBack,
  hold,
  send,
  shownIds,
  storedRecord,
} from 'testing/alertApp';
import {alertRecord, pairRecords, premiumRecords} from 'testing/records';
import {settle, startApp} from 'testing/startApp';
import {bgRefreshSet} from '../../settings/slice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startOffScreen = options =>
  startApp(
    alertOptions({device: createLocalDevice({foreground: false}), ...options}),
  );

test('the schedule follows the setting, from a launch off screen too', async () => {
  const app = await startOffScreen();
  const {background} = app.services;
  expect(background.scheduled).toBe(true);
  await send(app, bgRefreshSet(false));
  expect(background.scheduled).toBe(false);
  await send(app, bgRefreshSet(true));
  expect(background.scheduled).toBe(true);
});

test('scheduling is tried again once the system allows it', async () => {
  const background = createLocalBackground({state: 'denied'});
  const app = await startApp({background});
  expect(background.scheduled).toBe(false);
  background.state = 'available';
  await comeBack(app);
  expect(background.scheduled).toBe(true);
});

test.each([
  ['the latest rates', services => hold(services.rates, 'latest'), []],
  ['v2', services => hold(services.rates, 'others'), ['a1:0']],
  ['storage', services => hold(services.storage.records, 'setMany'), []],
  ['the widgets', services => hold(services.widgets, 'publish'), ['a1:0']],
])('the task waits for %s, but ends within 25 s', async (_, hang, ids) => {
  const app = await startOffScreen();
  hang(app.services);
  const finished = jest.fn();
  app.services.background.wake().then(finished);
  await settle();
  expect(finished).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(25000);
  expect(finished).toHaveBeenCalled();
  expect(shownIds(app)).toEqual(ids);
});

test.each([
  ['Billing says so', () => {}],
  [
    'Billing is silent',
    billing =>
      jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error()),
  ],
])(
  'a subscription that ran out lapses before the check, when %s',
  async (_, prepare) => {
    const app = await startOffScreen({
      records: {
        ...premiumRecords(new Date(Date.now() + 1000).toISOString()),
        pairs: pairRecords('USD-JPY'),
        alerts: [1, 2, 3].map(n => alertRecord({id: `a${n}`, target: 140 + n})),
      },
    });
    prepare(app.services.billing);
    const waiting = hold(app.services.rates, 'latest');
    const task = app.services.background.wake();
    await settle();
    jest.advanceTimersByTime(2000);
    waiting[0]();
    await task;
    expect(shownIds(app)).toEqual(['a1:0', 'a2:0']);
    expect(storedRecord(app, 'alerts')[2]).toMatchObject({
      state: 'paused',
      pausedBy: 'lapse',
    });
    expect(storedRecord(app, 'entitlement').premium).toBe(false);
  },
);
