import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  getContext,
  put,
  select,
  take,
} from 'redux-saga/effects';
import strings from 'localization';
import {
  saveEnded,
  saveRetried,
  storageLoaded,
  storageLoadFailed,
  storageLoadRequested,
  toastShown,
} from '../app/slice';
import {attempt} from '../effects';
import {RECORDS} from './schema';

/** Returns once storage has loaded, however many tries the user needs. */
export function* loadStorage() {
  const persistence = yield getContext('persistence');
  while (true) {
    const {value: loaded = {}} = yield call(attempt, persistence.load);
    const {values, damaged, tooNew} = loaded;
    if (values) {
      yield put(storageLoaded(values));
      persistence.markLoaded(damaged);
      if (damaged.length > 0) {
        yield put(toastShown({type: 'error', text: strings.storage.setAside}));
      }
      return;
    }
    yield put(storageLoadFailed(tooNew ? 'tooNew' : 'failed'));
    yield take(storageLoadRequested.match);
  }
}

/** Stores every change so far in one write. Returns whether it landed; a failure is shown. */
export function* saveNow() {
  const persistence = yield getContext('persistence');
  const saved = !(yield call(attempt, persistence.save)).error;
  if (saved === (yield select(state => state.app.saveFailed))) {
    yield put(saveEnded(saved));
  }
  return saved;
}

const storedParts = state =>
  Object.values(RECORDS).map(record => record.select(state));

export function* saveChanges() {
  const actions = yield actionChannel('*', buffers.sliding(1));
  while (true) {
    const before = yield select(storedParts);
    yield call(saveNow);
    // Waiting for a further change keeps a failing store from being tried in a loop.
    let again = false;
    while (!again) {
      const action = yield take(actions);
      const now = yield select(storedParts);
      again =
        saveRetried.match(action) ||
        now.some((part, index) => part !== before[index]);
    }
  }
}
