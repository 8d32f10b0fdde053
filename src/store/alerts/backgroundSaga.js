import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  getContext,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import {foregroundChanged, storageLoadRequested} from '../app/slice';
import {attempt, waitFor} from '../effects';
import {saveNow} from '../persistence/saga';
import {syncEntitlement} from '../premium/saga';
import {selectRefreshing} from '../rates/selectors';
import {refreshEnded, refreshRequested} from '../rates/slice';
import {bgRefreshSet, onboardingFinished} from '../settings/slice';
import {syncWidgets} from '../widgets/saga';
import {deliverNow} from './noticesSaga';
import {backgroundStatusRead} from './slice';

// Both systems allow 30 s. The fetch leaves time to store and notify what it has brought.
const FETCH_DEADLINE = 21000;
const TASK_DEADLINE = 25000;

const selectIsWanted = ({settings}) => settings.onboarded && settings.bgRefresh;

function* refresh() {
  // A refresh that the system suspended hours ago is no check of today's rates.
  yield call(waitFor, state => !selectRefreshing(state));
  yield put(refreshRequested());
  yield take(refreshEnded.match);
}

function* check() {
  if (yield select(state => state.app.storage === 'failed')) {
    yield put(storageLoadRequested());
  }
  yield call(waitFor, state => state.app.storage !== 'loading');
  if (yield select(selectIsWanted)) {
    yield call(syncEntitlement);
    yield race([call(refresh), delay(FETCH_DEADLINE)]);
    yield call(deliverNow);
    yield call(saveNow);
    yield call(syncWidgets);
  }
}

/** The background task. It may start before storage has loaded, and always ends in time. */
export function* checkInBackground() {
  yield race([call(attempt, check), delay(TASK_DEADLINE)]);
}

/** Keeps the system's schedule in step with the setting, and tries again on each return. */
export default function* backgroundSaga() {
  const {background} = yield getContext('services');
  const changes = yield actionChannel(
    [foregroundChanged.match, bgRefreshSet.match, onboardingFinished.match],
    buffers.sliding(1),
  );
  // Null while unknown, since the system remembers its schedule between launches.
  let scheduled = null;
  while (true) {
    yield take(changes);
    const wanted = yield select(selectIsWanted);
    if (wanted && !scheduled) {
      scheduled = (yield call(attempt, background.start)).value || null;
    } else if (!wanted && scheduled !== false) {
      yield call(attempt, background.stop);
      scheduled = false;
    }
    const {value: status} = yield call(attempt, background.status);
    yield put(backgroundStatusRead(status ?? null));
  }
}
