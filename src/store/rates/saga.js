import {
  all,
  call,
  getContext,
  put,
  select,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {findHits} from 'engine/alerts/check';
import {isDue} from 'engine/rates/age';
import {seriesStart, withDays} from 'engine/rates/history';
import {pairStamp, withLatest, withOthers} from 'engine/rates/snapshot';
import {selectAlerts} from '../alerts/selectors';
import {cameToForeground} from '../app/saga';
import {attempt} from '../effects';
import {syncEntitlement} from '../premium/saga';
import {selectSettings} from '../settings/selectors';
import {onboardingFinished} from '../settings/slice';
import {selectPairs} from '../watchlist/selectors';
import {selectRateHistory, selectSnapshot} from './selectors';
import {
  ratesReceived,
  refreshEnded,
  refreshRequested,
  refreshStarted,
} from './slice';

/**
 * Stores rates with the alerts that they trigger. A pair is checked once per refresh: when the
 * last of its currencies has `arrived`, the other being among them or the `earlier` ones.
 */
function* receive({snapshot, history, arrived, earlier = []}) {
  yield call(syncEntitlement);
  // Nothing below waits, so an alert that was paused or deleted during the fetch is seen as such.
  const fresh = Object.fromEntries(
    [...earlier, ...arrived].map(code => [code, snapshot.rates[code]]),
  );
  const pairs = (yield select(selectPairs)).filter(
    ({from, to}) => arrived.includes(from) || arrived.includes(to),
  );
  const at = new Date().toISOString();
  const hits = findHits(yield select(selectAlerts), pairs, {
    ...fresh,
    EUR: 1,
  }).map(({pair, ...hit}) => ({
    ...hit,
    at,
    date: pairStamp(snapshot, pair).date,
  }));
  yield put(ratesReceived({snapshot, history, hits}));
}

/** The history and the further currencies. Returns whether the latter answered. */
function* fetchSeries(snapshot, codes) {
  const {rates: source} = yield getContext('services');
  const {date} = snapshot;
  let history = yield select(selectRateHistory);
  const ask = series =>
    call(attempt, source[series], seriesStart(history, series, date));
  const [{value: past}, {value: others}] = yield all([
    ask('history'),
    ask('others'),
  ]);
  const now = Date.now();
  const taken = withOthers(snapshot, others ?? {}, now);
  for (const part of [
    {series: 'history', days: past, codes},
    {series: 'others', days: others, codes: taken.codes},
  ]) {
    if (part.days && part.codes.length > 0) {
      history = withDays(history, part, date, now);
    }
  }
  yield call(receive, {
    snapshot: taken.snapshot,
    history,
    arrived: taken.codes,
    earlier: codes,
  });
  return Boolean(others);
}

/** Returns the outcome. The latest rates are put to use before the slower series are asked for. */
function* fetchRates() {
  const {rates: source} = yield getContext('services');
  const {value: reply, error} = yield call(attempt, source.latest);
  if (error) {
    return error.code ?? 'malformed';
  }
  const now = Date.now();
  const snapshot = withLatest(yield select(selectSnapshot), reply, now);
  if (!snapshot) {
    return 'outdated';
  }
  const codes = Object.keys(reply.rates);
  const history = withDays(
    yield select(selectRateHistory),
    {days: {[reply.date]: reply.rates}, codes},
    reply.date,
    now,
  );
  yield call(receive, {snapshot, history, arrived: codes});
  return (yield call(fetchSeries, snapshot, codes)) ? 'complete' : 'partial';
}

function* refresh() {
  if ((yield select(selectSettings)).onboarded) {
    yield put(refreshStarted());
    const {value: outcome = 'malformed'} = yield call(attempt, fetchRates);
    yield put(refreshEnded({at: new Date().toISOString(), outcome}));
  }
}

function* refreshIfDue() {
  if (isDue(yield select(selectSnapshot), Date.now())) {
    yield put(refreshRequested());
  }
}

export default function* ratesSaga() {
  // One at a time, so that replies cannot overtake each other.
  yield takeLeading(
    [refreshRequested.match, onboardingFinished.match],
    refresh,
  );
  yield takeEvery(cameToForeground, refreshIfDue);
}
