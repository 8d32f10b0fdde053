import {
  call,
  getContext,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import * as v from 'valibot';
import strings from 'localization';
import {thumbnailPath} from 'services/photos/limits';
import {toastShown} from '../app/slice';
import {attempt} from '../effects';
import {readRecord} from '../persistence/readRecord';
import {SCAN} from '../persistence/schema';
import {textsOf} from '../scan/selectors';
import {
  historyCleared,
  historyClearRequested,
  historyFailed,
  historyListed,
  historyRequested,
  idOf,
  keyOf,
  savedScanRead,
  savedScanRequested,
  scanDeleted,
  scanDeleteRequested,
  scanSaved,
  scanSaveFailed,
} from './slice';

const text = strings.history;

function* withTranslations(scan) {
  const {translator} = yield getContext('services');
  const to = yield select(state => state.settings.translationLang);
  const originals = textsOf(scan);
  // The prices are worth saving even when the translation fails.
  const {texts} = yield call(() =>
    translator
      .translate(originals, {currency: scan.sourceCurrency, to})
      .catch(() => ({texts: []})),
  );
  const translations = new Map(
    originals.map((original, index) => [original, texts[index]]),
  );
  const translated = (entry, original) => ({
    ...entry,
    translatedText: translations.get(original) ?? null,
  });
  return {
    ...scan,
    items: scan.items.map(item => translated(item, item.label)),
    lines: scan.lines.map(line => translated(line, line.text)),
  };
}

export function* storeScan(openScan, pictureUri) {
  const {storage, photos} = yield getContext('services');
  const key = keyOf(openScan);
  const earlier = yield select(state => state.history.scans[key]);
  try {
    const translated = yield call(withTranslations, openScan);
    const imageThumbPath =
      earlier?.imageThumbPath ??
      (yield call(photos.saveThumbnail, pictureUri, openScan.id));
    const scan = v.parse(SCAN, {...translated, format: 1, imageThumbPath});
    yield call(() => storage.scans.setMany({[key]: JSON.stringify(scan)}));
    yield put(scanSaved(scan));
  } catch {
    yield put(scanSaveFailed(openScan.id));
    yield put(toastShown({type: 'error', text: text.saveFailed}));
    if (!earlier) {
      yield call(attempt, photos.removeThumbnail, thumbnailPath(openScan.id));
    }
  }
}

function* listScans() {
  const {storage} = yield getContext('services');
  try {
    const keys = yield call(() => storage.scans.getAllKeys());
    yield put(historyListed(keys));
  } catch {
    yield put(historyFailed());
  }
}

function* readScan({payload: key}) {
  const {storage} = yield getContext('services');
  if (yield select(state => state.history.scans[key]?.id)) {
    return;
  }
  const texts = yield call(() =>
    storage.scans.getMany([key]).catch(() => ({})),
  );
  yield put(
    savedScanRead({key, scan: readRecord(texts[key], {shape: SCAN}).value}),
  );
}

// The record goes before its thumbnail, so that a failure never leaves half a scan.
function* deleteScan({payload: key}) {
  const {storage, photos} = yield getContext('services');
  try {
    yield call(() => storage.scans.removeMany([key]));
    yield put(scanDeleted(key));
    yield call(photos.removeThumbnail, thumbnailPath(idOf(key)));
  } catch {
    yield put(toastShown({type: 'error', text: text.deleteFailed}));
  }
}

function* clearHistory() {
  const {storage, photos} = yield getContext('services');
  try {
    yield call(() => storage.scans.clear());
    yield put(historyCleared());
    yield call(photos.removeAllThumbnails);
  } catch {
    yield put(toastShown({type: 'error', text: text.deleteFailed}));
  }
}

export default function* historySaga() {
  yield takeLatest(historyRequested.match, listScans);
  yield takeEvery(savedScanRequested.match, readScan);
  yield takeEvery(scanDeleteRequested.match, deleteScan);
  yield takeEvery(historyClearRequested.match, clearHistory);
}
