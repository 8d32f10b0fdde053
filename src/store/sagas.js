import {call, spawn} from 'redux-saga/effects';
import foregroundSaga from './app/saga';
import {loadStorage, saveChanges} from './persistence/saga';

const sagas = [
  saveChanges,
  // Last, so that every other saga hears of the launch.
  foregroundSaga,
];

export default function* rootSaga() {
  yield call(loadStorage);
  for (const saga of sagas) {
    // Spawned, so that a fault in one flow does not stop the others.
    yield spawn(saga);
  }
}
