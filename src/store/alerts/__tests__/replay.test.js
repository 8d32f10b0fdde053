// Replays daily rates through the real client, store and storage, against integer arithmetic.
// ECB_HISTORY_CSV names a file in the layout of the ECB's eurofxref-hist.csv to use instead of
// the generated series.
import {readFileSync} from 'node:fs';
import {isCurrency} from 'engine/money/currencies';
import {SAMPLE_RATES} from 'engine/money/sampleRates';
import {shiftDay} from 'engine/rates/days';
import {sampleHistory} from 'engine/rates/sampleHistory';
import {createLocalDevice} from 'services/device/local';
import {createLocalNotifier} from 'services/notifier/local';
import {createRates} from 'services/rates';
import {send, storedRecord} from 'testing/alertApp';
import {alertRecord, pairRecords, premiumRecords} from 'testing/records';
import {settle, startApp} from 'testing/startApp';
import {refreshRequested} from '../../rates/slice';
import {alertActivated, alertPaused} from '../slice';

const ALERTS = 1000;
const PAIRS = 120;
const ONLY_IN_V2 = ['IDR', 'ISK', 'KRW', 'PHP', 'TRY', 'ZAR'];

let seed = 2026;
const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
const oneOf = list => list[Math.floor(random() * list.length)];

/** [[day, {code: rate}]], oldest first. */
const readSeries = file => {
  if (!file) {
    return Object.entries(
      sampleHistory(SAMPLE_RATES, shiftDay(SAMPLE_RATES.date, -140)),
    );
  }
  const [[, ...codes], ...rows] = readFileSync(file, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','));
  return rows
    .map(([day, ...cells]) => [
      day,
      Object.fromEntries(
        codes
          .map((code, column) => [code, Number(cells[column])])
          .filter(([code, rate]) => isCurrency(code) && rate > 0),
      ),
    ])
    .sort(([a], [b]) => a.localeCompare(b));
};

const millionths = value => BigInt(value.toFixed(6).replace('.', ''));

const reaches = ({pairId, direction, target}, rates) => {
  const [from, to] = pairId.split('-').map(code => millionths(rates[code]));
  const gap = to * millionths(1) - millionths(target) * from;
  return direction === 'above' ? gap >= 0 : gap <= 0;
};

// Each target is some day's own rate, so that many are met exactly or missed by a last digit.
const seedAlerts = series => {
  const codes = Object.keys(series[0][1]).filter(code =>
    series.every(([, rates]) => rates[code]),
  );
  const pairIds = new Set();
  while (pairIds.size < PAIRS) {
    const [from, to] = [
      random() < 0.3 ? 'EUR' : oneOf(codes),
      oneOf([...codes, 'EUR']),
    ];
    if (from !== to) {
      pairIds.add(`${from}-${to}`);
    }
  }
  const alerts = Array.from({length: ALERTS}, (_, n) => {
    const pairId = oneOf([...pairIds]);
    const rates = {...oneOf(series)[1], EUR: 1};
    const [from, to] = pairId.split('-').map(code => rates[code]);
    const target = Number((to / from).toFixed(6));
    return alertRecord({
      id: `a${n}`,
      pairId,
      target,
      direction: oneOf(['above', 'below']),
    });
  });
  return {pairs: pairRecords(...pairIds), alerts};
};

const only = (rates, isKept) =>
  Object.fromEntries(Object.entries(rates).filter(([code]) => isKept(code)));

const FAULTS = [
  () => Promise.reject({code: 'ETIMEDOUT'}),
  () => Promise.reject({response: {status: 503}}),
  () => Promise.reject({code: 'ERR_NETWORK'}),
  async () => ({data: '<html>'}),
  async () => ({data: []}),
];

/** Answers by a `plan` of {v1, v2, dropped}, where a version's day is null while it is down. */
const answer = ({v1, v2, dropped}, path) => {
  const served = path.startsWith('/v1') ? v1 : v2;
  if (!served) {
    return oneOf(FAULTS)();
  }
  const [date, all] = served;
  const rates = only(
    all,
    code => !ONLY_IN_V2.includes(code) && code !== dropped,
  );
  // Where v1 has the currency, v2 differs, so that using it would show.
  const rows = Object.entries(all).map(([quote, rate]) => ({
    date,
    base: 'EUR',
    quote,
    rate: ONLY_IN_V2.includes(quote) ? rate : rate * 1.5,
  }));
  const v1Reply =
    path === '/v1/latest'
      ? {base: 'EUR', date, rates}
      : {base: 'EUR', rates: {[date]: rates}};
  return Promise.resolve({data: path.startsWith('/v1') ? v1Reply : rows});
};

const planFor = (series, index) => {
  const version = () => {
    const roll = index === 0 ? 1 : random();
    return roll < 0.2
      ? null
      : series[roll < 0.3 ? Math.max(0, index - 2) : index];
  };
  const dropped = index > 0 && random() < 0.1 ? 'USD' : null;
  return {v1: version(), v2: version(), dropped};
};

/** What ought to happen, with none of the app's code. */
const createOracle = alerts => {
  const expected = alerts.map(alert => ({...alert, arming: 0}));
  const newest = {v1: '', v2: ''};
  const accept = (plan, version, isKept) => {
    if (!plan[version] || plan[version][0] < newest[version]) {
      return null;
    }
    newest[version] = plan[version][0];
    return only(plan[version][1], isKept);
  };
  const refresh = plan => {
    const v1 = accept(
      plan,
      'v1',
      code => !ONLY_IN_V2.includes(code) && code !== plan.dropped,
    );
    const v2 = v1 && accept(plan, 'v2', code => ONLY_IN_V2.includes(code));
    const rates = {...v1, ...v2, EUR: 1};
    const fired = expected.filter(
      alert =>
        alert.state === 'active' &&
        alert.pairId.split('-').every(code => rates[code]) &&
        reaches(alert, rates),
    );
    fired.forEach(alert => (alert.state = 'triggered'));
    return fired.map(({id, arming}) => `${id}:${arming}`).sort();
  };
  const toggle = alert => {
    const wasActive = alert.state === 'active';
    alert.state = wasActive ? 'paused' : 'active';
    alert.arming += wasActive ? 0 : 1;
    return (wasActive ? alertPaused : alertActivated)(alert.id);
  };
  return {expected, refresh, toggle};
};

afterEach(() => jest.useRealTimers());

test('no alert is missed, repeated or invented', async () => {
  const file = process.env.ECB_HISTORY_CSV;
  const series = readSeries(file);
  jest.useFakeTimers({now: Date.parse(series[0][0])});
  const records = {...premiumRecords(), rates: null, ...seedAlerts(series)};
  const oracle = createOracle(records.alerts);
  const notifier = createLocalNotifier();
  let plan;
  const start = options =>
    startApp({
      ...options,
      notifier,
      device: createLocalDevice({foreground: false}),
      rates: createRates({get: path => answer(plan, path)}),
    });
  let app = await start({records});
  const tally = {refreshes: 0, restarts: 0, notifications: 0};

  for (const [index, [day]] of series.entries()) {
    for (const hour of [16, 20]) {
      jest.setSystemTime(Date.parse(`${day}T${hour}:00:00Z`));
      if (random() < 0.1) {
        app = await start({storage: app.services.storage});
        tally.restarts += 1;
      }
      await send(
        app,
        ...[1, 2, 3].map(() => oracle.toggle(oneOf(oracle.expected))),
      );
      plan = planFor(series, index);
      if (random() < 0.5) {
        await app.services.background.wake();
      } else {
        await send(app, refreshRequested());
      }
      await settle();
      const shown = notifier.shown
        .splice(0)
        .map(notice => notice.id)
        .sort();
      expect({day, shown}).toEqual({day, shown: oracle.refresh(plan)});
      const {outcome} = storedRecord(app, 'lastRefresh');
      tally[outcome] = (tally[outcome] ?? 0) + 1;
      tally.refreshes += 1;
      tally.notifications += shown.length;
    }
  }

  const summary = ({id, state, arming}) => `${id}:${arming} ${state}`;
  expect(storedRecord(app, 'alerts').map(summary)).toEqual(
    oracle.expected.map(summary),
  );
  expect(tally.notifications).toBeGreaterThan(ALERTS);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'complete',
      'partial',
      'outdated',
      'timeout',
      'refused',
      'offline',
      'malformed',
    ]),
  );
  if (file) {
    console.log({days: series.length, ...tally});
  }
}, 600000);
