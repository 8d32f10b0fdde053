import {buffers, eventChannel} from 'redux-saga';
import {getContext, put, takeEvery} from 'redux-saga/effects';
import {foregroundChanged} from './slice';

/** Says whether the app is on screen, at launch and at each change. */
export default function* foregroundSaga() {
  const {device} = yield getContext('services');
  const changes = eventChannel(device.onForegroundChange, buffers.sliding(1));
  yield takeEvery(changes, function* (foreground) {
    yield put(foregroundChanged(foreground));
  });
  yield put(foregroundChanged(device.isForeground()));
}

/** A saga pattern for launch on screen and each return to it. */
export const cameToForeground = action =>
  foregroundChanged.match(action) && action.payload;
