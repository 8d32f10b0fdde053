import {call, put, select, takeEvery} from 'redux-saga/effects';
import {FREE_ALERTS} from 'engine/alerts/limits';
import {findPair} from 'engine/alerts/pairs';
import {findTwin, targetError} from 'engine/alerts/target';
import {selectIsPremium} from '../premium/selectors';
import {limitReached} from '../premium/slice';
import {addPair} from '../watchlist/saga';
import {selectPairs} from '../watchlist/selectors';
import {selectAlerts} from './selectors';
import {
  alertAdded,
  alertEdited,
  alertSubmitted,
  permissionRequested,
} from './slice';

/** Saves a new or edited alert. A pair that is not yet a favorite becomes one. */
function* submit(action) {
  const {id, pair: sides, direction, target} = action.payload;
  const alerts = yield select(selectAlerts);
  const saved = alerts.find(alert => alert.id === id);
  const pair = findPair(yield select(selectPairs), sides);
  const draft = {id, pairId: pair?.id, direction, target};
  if (targetError(target) || findTwin(alerts, draft)) {
    return;
  }
  const overLimit = saved ? saved.locked : alerts.length >= FREE_ALERTS;
  if ((overLimit || pair?.locked) && !(yield select(selectIsPremium))) {
    const limit = overLimit ? 'alerts' : 'pairs';
    yield put(limitReached({limit, blocked: action}));
    return;
  }
  const pairId = pair?.id ?? (yield call(addPair, sides, action));
  if (pairId) {
    yield put((saved ? alertEdited : alertAdded)({...draft, pairId}));
    if (alerts.length === 0) {
      yield put(permissionRequested());
    }
  }
}

export default function* alertsSaga() {
  yield takeEvery(alertSubmitted.match, submit);
}
