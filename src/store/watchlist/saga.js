import {call, put, select, takeEvery} from 'redux-saga/effects';
import {FREE_PAIRS} from 'engine/alerts/limits';
import {pairError} from 'engine/alerts/pairs';
import {newId} from '../newId';
import {selectIsPremium} from '../premium/selectors';
import {limitReached} from '../premium/slice';
import {selectPairs} from './selectors';
import {pairAdded, pairSubmitted} from './slice';

/** Returns the new pair's id. At the plan's limit, the Paywall opens for the `blocked` action. */
export function* addPair({from, to}, blocked) {
  const pairs = yield select(selectPairs);
  if (pairError(pairs, {from, to})) {
    return null;
  }
  if (pairs.length >= FREE_PAIRS && !(yield select(selectIsPremium))) {
    yield put(limitReached({limit: 'pairs', blocked}));
    return null;
  }
  const id = newId();
  yield put(pairAdded({id, from, to, createdAt: new Date().toISOString()}));
  return id;
}

export default function* watchlistSaga() {
  yield takeEvery(pairSubmitted.match, function* (action) {
    yield call(addPair, action.payload, action);
  });
}
