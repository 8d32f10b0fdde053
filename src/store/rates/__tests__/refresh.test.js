import {failure} from 'services/failure';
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
import {alertRecord, pairRecords, ratesRecord} from 'testing/records';
import {settle, startApp} from 'testing/startApp';
import {alertActivated} from '../../alerts/slice';
import {onboardingFinished} from '../../settings/slice';
import {refreshRequested} from '../slice';

afterEach(() => jest.useRealTimers());

const failing = () => Promise.reject(failure('timeout'));

const counted = async records => {
  const rates = createLocalRates();
  const latest = jest.spyOn(rates, 'latest');
  return {...(await startApp({records, rates})), latest};
};

test('nothing is fetched before onboarding has finished', async () => {
  const app = await counted({settings: null, rates: null});
  await send(app, refreshRequested());
  expect(app.latest).not.toHaveBeenCalled();
  await send(
    app,
    onboardingFinished({from: 'THB', to: 'EUR', translationLang: 'en'}),
  );
  expect(storedRecord(app, 'rates')).toMatchObject({
    base: 'EUR',
    source: 'sample',
    rates: {THB: 38},
  });
  expect(
    Object.keys(storedRecord(app, 'rateHistory').days).length,
  ).toBeGreaterThan(60);
});

test.each([
  ['half an hour old', 0.5, 0],
  ['two hours old', 2, 1],
  ['from the future, after a clock change', -5, 1],
])('launch with rates %s', async (_, hoursOld, fetches) => {
  const {latest} = await counted({rates: ratesRecord({hoursOld})});
  expect(latest).toHaveBeenCalledTimes(fetches);
});

test('a return fetches only after an hour, and a request always does', async () => {
  jest.useFakeTimers();
  const app = await counted();
  await comeBack(app);
  expect(app.latest).not.toHaveBeenCalled();
  jest.advanceTimersByTime(61 * 60000);
  await comeBack(app);
  await send(app, refreshRequested());
  expect(app.latest).toHaveBeenCalledTimes(2);
});

test.each([
  ['offline', {failure: 'offline'}],
  ['malformed', {failure: 'malformed'}],
  ['outdated', {snapshot: yenAt(151, '2026-04-10')}],
])(
  'a refresh that ends as %s changes and fires nothing',
  async (outcome, answer) => {
    const app = await startApp(
      alertOptions({
        records: {
          alerts: [alertRecord(), alertRecord({id: 'met', target: 100})],
        },
        rates: createLocalRates(answer),
      }),
    );
    const before = storedRecord(app, 'rates');
    await send(app, refreshRequested());
    expect(storedRecord(app, 'rates')).toEqual(before);
    expect(storedRecord(app, 'lastRefresh').outcome).toBe(outcome);
    expect(shownIds(app)).toEqual([]);
  },
);

describe('with a currency that only v2 has', () => {
  const {date} = yenAt(151);
  const start = () =>
    startApp(
      alertOptions({
        records: {
          rates: {
            ...ratesRecord({rates: {USD: 1, JPY: 148, VND: 30000}}),
            stamps: {
              VND: {date, fetchedAt: '2026-04-13T08:00:00Z', source: 'blend'},
            },
          },
          pairs: pairRecords('USD-JPY', 'USD-VND'),
          alerts: [
            alertRecord(),
            alertRecord({id: 'dong', pairId: 'USD-VND', target: 29000}),
          ],
        },
        rates: {
          ...createLocalRates({snapshot: {date, rates: {USD: 1, JPY: 151}}}),
          others: async () => ({[date]: {VND: 30100, JPY: 1}}),
        },
      }),
    );

  test('its alert waits for a refresh that brings it', async () => {
    const app = await start();
    jest.spyOn(app.services.rates, 'others').mockImplementationOnce(failing);
    await send(app, refreshRequested());
    expect(shownIds(app)).toEqual(['a1:0']);
    expect(storedRecord(app, 'lastRefresh').outcome).toBe('partial');
    await send(app, refreshRequested());
    expect(shownIds(app)).toEqual(['a1:0', 'dong:0']);
    expect(storedRecord(app, 'rates').rates).toEqual({
      USD: 1,
      JPY: 151,
      VND: 30100,
    });
  });

  test('a slow v2 delays nothing else, and checks no pair a second time', async () => {
    const app = await start();
    const waiting = hold(app.services.rates, 'others');
    await send(app, refreshRequested());
    expect(shownIds(app)).toEqual(['a1:0']);
    await send(app, alertActivated('a1'));
    waiting[0]();
    await settle();
    expect(shownIds(app)).toEqual(['a1:0', 'dong:0']);
  });

  test('a failed history leaves the refresh complete', async () => {
    const app = await start();
    app.services.rates.history = failing;
    await send(app, refreshRequested());
    expect(storedRecord(app, 'lastRefresh').outcome).toBe('complete');
    expect(shownIds(app)).toHaveLength(2);
  });
});
