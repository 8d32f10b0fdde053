import {
  call,
  getContext,
  put,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import strings from 'localization';
import {toastShown} from '../app/slice';
import {attempt} from '../effects';
import {
  packDownloadRequested,
  packRemoveRequested,
  packsListed,
  packsListFailed,
  packsRequested,
  packStatusChanged,
} from './slice';

export default function* packsSaga() {
  const {translator} = yield getContext('services');

  yield takeLeading(packsRequested.match, function* () {
    const {value, error} = yield call(attempt, translator.packs);
    yield put(error ? packsListFailed() : packsListed(value));
  });

  yield takeEvery(packDownloadRequested.match, function* ({payload: lang}) {
    const {error} = yield call(attempt, translator.download, lang);
    yield put(packStatusChanged({lang, status: error ? 'error' : 'ready'}));
  });

  yield takeEvery(packRemoveRequested.match, function* ({payload: lang}) {
    const {error} = yield call(attempt, translator.remove, lang);
    yield put(
      error
        ? toastShown({type: 'error', text: strings.translation.removeFailed})
        : packStatusChanged({lang, status: 'absent'}),
    );
  });
}
