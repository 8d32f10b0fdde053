import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  getContext,
  select,
  take,
} from 'redux-saga/effects';
import {widgetSnapshot} from 'services/widgets/snapshot';
import {cameToForeground} from '../app/saga';
import {attempt} from '../effects';
import {selectSnapshot} from '../rates/selectors';
import {selectPairs} from '../watchlist/selectors';
import {selectQuotes} from './selectors';

/**
 * Writes the widgets' snapshot, and returns whether they have it. It never throws: widgets that
 * miss one go on showing their earlier rates with those rates' date.
 */
export function* syncWidgets() {
  // Before storage has loaded there seem to be no pairs.
  if (yield select(state => state.app.storage !== 'ready')) {
    return false;
  }
  const {widgets, device} = yield getContext('services');
  const snapshot = widgetSnapshot(
    yield select(selectQuotes),
    device.separators,
  );
  const {error} = yield call(attempt, widgets.publish, snapshot);
  return !error;
}

const selectSources = state => [selectPairs(state), selectSnapshot(state)];

/** At launch and at each change of pairs or rates; after a failure, on the next return too. */
export default function* widgetsSaga() {
  const actions = yield actionChannel('*', buffers.expanding());
  while (true) {
    const [pairs, rates] = yield select(selectSources);
    const synced = yield call(syncWidgets);
    let due = false;
    while (!due) {
      const action = yield take(actions);
      const [pairsNow, ratesNow] = yield select(selectSources);
      due =
        pairsNow !== pairs ||
        ratesNow !== rates ||
        (!synced && cameToForeground(action));
    }
  }
}
