import {buffers, channel} from 'redux-saga';
import {
  actionChannel,
  call,
  getContext,
  put,
  select,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {formatRateBeside} from 'engine/alerts/target';
import {formatNumber} from 'engine/money/format';
import strings from 'localization';
import {cameToForeground} from '../app/saga';
import {saveEnded, toastShown} from '../app/slice';
import {attempt} from '../effects';
import {saveNow} from '../persistence/saga';
import {selectSnapshot} from '../rates/selectors';
import {ratesReceived} from '../rates/slice';
import {selectAlerts, selectAlertsWithPairs} from './selectors';
import {
  deliveryEnded,
  deliveryRequested,
  noticeShown,
  noticeTapped,
  permissionRead,
  permissionRequested,
} from './slice';

function* readPermission(method) {
  const {notifier} = yield getContext('services');
  const {value} = yield call(attempt, notifier[method]);
  if (value) {
    yield put(permissionRead(value));
  }
  return value;
}

function* show({id, arming, pair, direction, target, trigger}) {
  const {notifier, device} = yield getContext('services');
  const {title, body} = strings.alerts.notice({
    pair,
    direction,
    target: formatNumber(target, device.separators),
    rate: formatRateBeside(trigger.rate, target, device.separators),
    date: trigger.date,
    sample: (yield select(selectSnapshot))?.source === 'sample',
  });
  yield call(notifier.show, title, body, {id: `${id}:${arming}`, alertId: id});
  yield put(noticeShown({id, arming}));
}

const selectIsOwed = (state, {id, arming}) =>
  selectAlerts(state).some(
    alert => alert.id === id && alert.arming === arming && alert.noticePending,
  );

/**
 * Stores the trigger with its pending mark, shows the notification, then clears the mark.
 * Whatever fails or is cut short keeps its mark, and is shown later under the same id.
 */
function* deliver() {
  const permission = yield call(readPermission, 'permissionState');
  const owed = (yield select(selectAlertsWithPairs)).filter(
    alert => alert.noticePending,
  );
  if (permission === 'granted' && owed.length > 0 && (yield call(saveNow))) {
    for (const alert of owed) {
      if (yield select(selectIsOwed, alert)) {
        yield call(attempt, show, alert);
      }
    }
  }
}

/** Returns once every notification that can be shown has been. */
export function* deliverNow() {
  const request = deliveryRequested();
  yield put(request);
  yield take(
    action => deliveryEnded.match(action) && action.payload === request,
  );
}

export default function* noticesSaga() {
  const {notifier} = yield getContext('services');
  const requests = yield actionChannel(
    [
      deliveryRequested.match,
      cameToForeground,
      action => ratesReceived.match(action) && action.payload.hits.length > 0,
      action => saveEnded.match(action) && action.payload,
    ],
    buffers.expanding(),
  );
  yield takeLeading(permissionRequested.match, function* () {
    yield call(readPermission, 'requestPermission');
    yield put(deliveryRequested());
  });

  const taps = channel();
  yield takeEvery(taps, function* (alertId) {
    const alerts = yield select(selectAlerts);
    yield put(
      alerts.some(alert => alert.id === alertId)
        ? noticeTapped(alertId)
        : toastShown({type: 'error', text: strings.alerts.gone}),
    );
  });
  // First, so that the notification that started the app is not shown again.
  yield call(attempt, notifier.watchTaps, taps.put);

  while (true) {
    const request = yield take(requests);
    yield call(deliver);
    yield put(deliveryEnded(request));
  }
}
