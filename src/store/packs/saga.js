import {
  call,
  getContext,
  put,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import strings from 'localization';
import {toastShown} from '../app/slice';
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
    yield put(
      yield call(() =>
        translator.packs().then(packsListed, () => packsListFailed()),
      ),
    );
  });

  yield takeEvery(packDownloadRequested.match, function* ({payload: lang}) {
    const status = yield call(() =>
      translator.download(lang).then(
        () => 'ready',
        () => 'error',
      ),
    );
    yield put(packStatusChanged({lang, status}));
  });

  yield takeEvery(packRemoveRequested.match, function* ({payload: lang}) {
    try {
      yield call(() => translator.remove(lang));
      yield put(packStatusChanged({lang, status: 'absent'}));
    } catch {
      yield put(
        toastShown({type: 'error', text: strings.translation.removeFailed}),
      );
    }
  });
}
