import {call, fork, put, spawn} from 'redux-saga/effects';
import strings from 'localization';
import backgroundSaga from './alerts/backgroundSaga';
import noticesSaga from './alerts/noticesSaga';
import alertsSaga from './alerts/saga';
import foregroundSaga from './app/saga';
import {toastShown} from './app/slice';
import {attempt} from './effects';
import historySaga from './history/saga';
import packsSaga from './packs/saga';
import scanSaga from './scan/saga';
import {loadStorage, saveChanges} from './persistence/saga';
import premiumSaga from './premium/saga';
import ratesSaga from './rates/saga';
import watchlistSaga from './watchlist/saga';
import widgetsSaga from './widgets/saga';

const sagas = [
  saveChanges,
  historySaga,
  packsSaga,
  scanSaga,
  premiumSaga,
  ratesSaga,
  watchlistSaga,
  alertsSaga,
  noticesSaga,
  backgroundSaga,
  widgetsSaga,
  // Last, so that every other saga hears of the launch.
  foregroundSaga,
];

// Bounded, since a flow that fails as it starts would otherwise spin.
const MAX_RUNS = 5;

/** A fault ends a saga and all its watchers, which would leave their buttons dead. */
function* keepRunning(saga) {
  for (let run = 0; run < MAX_RUNS; run++) {
    // Spawned, so that redux-saga still reports the fault.
    const task = yield spawn(saga);
    if (!(yield call(attempt, task.toPromise)).error) {
      return;
    }
    yield put(toastShown({type: 'error', text: strings.fault.inFlow}));
  }
}

export default function* rootSaga() {
  yield call(loadStorage);
  for (const saga of sagas) {
    yield fork(keepRunning, saga);
  }
}
