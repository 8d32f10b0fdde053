import {
  call,
  getContext,
  put,
  select,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {usableAlertIds} from 'engine/alerts/limits';
import strings from 'localization';
import {selectAlerts} from '../alerts/selectors';
import {alertDeleted, limitsApplied} from '../alerts/slice';
import {cameToForeground} from '../app/saga';
import {toastShown} from '../app/slice';
import {attempt} from '../effects';
import {selectPairsByAge} from '../watchlist/selectors';
import {pairDeleted} from '../watchlist/slice';
import {selectEntitlement, selectIsPremium, selectPrompt} from './selectors';
import {
  billingEnded,
  billingStarted,
  entitlementRead,
  purchaseRequested,
  restoreRequested,
  subscriptionChangeRequested,
} from './slice';

function* applyLimits() {
  const usable = usableAlertIds(
    yield select(selectAlerts),
    yield select(selectPairsByAge),
    yield select(selectIsPremium),
  );
  yield put(limitsApplied(usable));
}

function* adopt(entitlement) {
  // Someone who never subscribed has nothing to store.
  if (entitlement.expiresAt || (yield select(selectEntitlement))) {
    const checkedAt = new Date().toISOString();
    yield put(entitlementRead({...entitlement, checkedAt}));
  }
  yield call(applyLimits);
}

/** Applies what Billing says. While it is silent, the last answer holds until it expires. */
export function* syncEntitlement() {
  const {billing} = yield getContext('services');
  const before = yield select(selectEntitlement);
  const {value} = yield call(attempt, billing.getEntitlement);
  const known = yield select(selectEntitlement);
  // A purchase that ended meanwhile is newer than this answer.
  if (value && known === before) {
    yield call(adopt, value);
  } else if (known?.premium && Date.parse(known.expiresAt) <= Date.now()) {
    yield call(adopt, {...known, premium: false});
  } else {
    yield call(applyLimits);
  }
}

function* unlock(kind, productId) {
  const {billing} = yield getContext('services');
  yield put(billingStarted(kind));
  const {value, error} = yield call(attempt, billing[kind], productId);
  if (!value?.premium) {
    const cause = error?.code === 'cancelled' ? 'cancelled' : `${kind}Failed`;
    yield put(billingEnded(error ? cause : 'nothingToRestore'));
    return;
  }
  const prompt = yield select(selectPrompt);
  yield call(adopt, value);
  yield put(billingEnded('unlocked'));
  yield put(toastShown({type: 'success', text: strings.paywall.unlocked}));
  if (prompt?.blocked) {
    // A copy, since the state has frozen it and a saga marks each action that it puts.
    yield put({...prompt.blocked});
  }
}

function* changeSubscription(change) {
  const {billing} = yield getContext('services');
  yield put(billingStarted('change'));
  const {value} = yield call(attempt, billing[change]);
  if (value) {
    yield call(adopt, value);
  }
  yield put(billingEnded(value ? null : 'changeFailed'));
}

function* serve(action) {
  if (subscriptionChangeRequested.match(action)) {
    yield call(changeSubscription, action.payload);
  } else if (purchaseRequested.match(action)) {
    yield call(unlock, 'purchase', action.payload);
  } else {
    yield call(unlock, 'restore');
  }
}

export default function* premiumSaga() {
  yield takeLeading(
    [
      purchaseRequested.match,
      restoreRequested.match,
      subscriptionChangeRequested.match,
    ],
    serve,
  );
  yield takeEvery(cameToForeground, syncEntitlement);
  yield takeEvery([alertDeleted.match, pairDeleted.match], applyLimits);
}
