import {call, select, take} from 'redux-saga/effects';

/** Calls a service, and gives {value} or {error} in place of throwing. */
export function* attempt(service, ...args) {
  try {
    return {value: yield call(service, ...args)};
  } catch (error) {
    return {error: error ?? new Error('failed')};
  }
}

export function* waitFor(isReady) {
  while (!(yield select(isReady))) {
    yield take('*');
  }
}
