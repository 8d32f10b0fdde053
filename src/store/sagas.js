import {call, spawn} from 'redux-saga/effects';
import backgroundSaga from './alerts/backgroundSaga';
import noticesSaga from './alerts/noticesSaga';
import alertsSaga from './alerts/saga';
import foregroundSaga from './app/saga';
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

export default function* rootSaga() {
  yield call(loadStorage);
  for (const saga of sagas) {
    // Spawned, so that a fault in one flow does not stop the others.
    yield spawn(saga);
  }
}
