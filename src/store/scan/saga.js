import {buffers, END, eventChannel} from 'redux-saga';
import {
  call,
  cancel,
  fork,
  getContext,
  join,
  put,
  select,
  spawn,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import strings from 'localization';
import {toastShown} from '../app/slice';
import {attempt} from '../effects';
import {storeScan} from '../history/saga';
import {newId} from '../newId';
import {selectIsPremium} from '../premium/selectors';
import {limitReached, paywallClosed} from '../premium/slice';
import {selectActivePair} from '../settings/selectors';
import {pairActivated} from '../settings/slice';
import {scanCounted, selectScansLeft} from '../usage/slice';
import {selectDraft, selectOpenScan} from './selectors';
import {
  importRequested,
  pageRead,
  pictureOpened,
  pricesRead,
  saveRequested,
  scanClosed,
  scanFailed,
  scanPairChosen,
  scanRequested,
  scanStarted,
} from './slice';

/** Opens the Paywall when today's scans are used up; a purchase then repeats the action. */
function* isWithinLimit(action) {
  const allowed =
    (yield select(selectIsPremium)) ||
    (yield select(selectScansLeft, Date.now())) > 0;
  if (!allowed) {
    yield put(limitReached({limit: 'scans', blocked: action}));
  }
  return allowed;
}

/** A channel of the actions that one reading of a picture leads to. */
const reading = ({photos, recognizer}, uri, options, keep) =>
  eventChannel(emit => {
    const read = async () => {
      const {frame, uri: shown} = await photos.open(uri);
      keep(shown);
      emit(
        pictureOpened({uri: shown, width: frame.width, height: frame.height}),
      );
      const onPrices = page => emit(pricesRead(page));
      return pageRead(await recognizer.readPhoto(frame, options, onPrices));
    };
    read()
      .catch(error => scanFailed(error.code ?? 'failed'))
      .then(emit)
      .then(() => emit(END));
    return () => {};
  }, buffers.expanding());

function* readPicture(uri, session) {
  const services = yield getContext('services');
  const {pair} = yield select(selectDraft);
  const options = {currency: pair.from, premium: yield select(selectIsPremium)};
  const steps = reading(services, uri, options, session.keep);
  while (true) {
    const step = yield take(steps);
    yield put(step);
    // A picture in which nothing could be read uses no scan.
    const useful = pricesRead.match(step)
      ? step.payload.items
      : step.payload.lines;
    if (useful?.length > 0 && !session.counted) {
      session.counted = true;
      yield put(scanCounted());
    }
  }
}

function* rereadOnPairChange(uri, session) {
  while (true) {
    const task = yield fork(readPicture, uri, session);
    const {payload: pair} = yield take(scanPairChosen.match);
    yield cancel(task);
    yield put(pairActivated(pair));
  }
}

/** Collects a scan's temporary files, and deletes them when it ends, late ones too. */
const createSession = (photos, uri) => {
  const files = [uri];
  let ended = false;
  // A file that stays is in a folder that the system empties.
  const sweep = () =>
    ended && Promise.allSettled(files.splice(0).map(photos.discard));
  return {
    counted: false,
    keep: file => {
      files.push(file);
      sweep();
    },
    end: () => {
      ended = true;
      sweep();
    },
  };
};

function* discard(uri) {
  const {photos} = yield getContext('services');
  yield call(attempt, photos.discard, uri);
}

function* discardUnlessBought(uri) {
  yield take(paywallClosed.match);
  if (!(yield select(selectIsPremium))) {
    yield call(discard, uri);
  }
}

/** Saves after the `previous` save, so that an older version never lands last. */
function* saveInTurn(previous) {
  const scan = yield select(selectOpenScan);
  const {picture} = yield select(selectDraft);
  yield join(previous);
  yield call(storeScan, scan, picture.uri);
}

/** One scan, from the picture to the closing of its screen. */
function* runScan(action) {
  const {photos} = yield getContext('services');
  const uri = action.payload;
  // A double tap is one scan.
  if (yield select(selectDraft)) {
    yield call(discard, uri);
    return;
  }
  if (!(yield call(isWithinLimit, action))) {
    yield spawn(discardUnlessBought, uri);
    return;
  }
  const session = createSession(photos, uri);
  const pair = yield select(selectActivePair);
  yield put(
    scanStarted({id: newId(), createdAt: new Date().toISOString(), pair}),
  );
  const reader = yield fork(rereadOnPairChange, uri, session);
  const saves = [];
  while (
    saveRequested.match(yield take([saveRequested.match, scanClosed.match]))
  ) {
    saves.push(yield fork(saveInTurn, [...saves]));
  }
  yield cancel(reader);
  yield join(saves);
  session.end();
}

function* importPhoto(action) {
  const {photos} = yield getContext('services');
  if (yield call(isWithinLimit, action)) {
    try {
      const uri = yield call(photos.pick);
      if (uri) {
        yield put(scanRequested(uri));
      }
    } catch {
      yield put(toastShown({type: 'error', text: strings.scanner.pickFailed}));
    }
  }
}

export default function* scanSaga() {
  // A closed scan may still be saving when the next one starts.
  yield takeEvery(scanRequested.match, runScan);
  yield takeLeading(importRequested.match, importPhoto);
}
