import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {checkInBackground} from './alerts/backgroundSaga';
import {createPersistence} from './persistence/createPersistence';
import reducer from './reducers';
import rootSaga from './sagas';

/** A store that is already loading storage. `run` starts a further saga on it. */
export const createAppStore = services => {
  const persistence = createPersistence(services.storage.records, () =>
    store.getState(),
  );
  const sagas = createSagaMiddleware({context: {services, persistence}});
  const store = configureStore({
    reducer,
    // Sagas replace thunks, and the development checks would walk the rate history on each action.
    middleware: () => [sagas],
  });
  sagas.run(rootSaga);
  services.background.register(() => sagas.run(checkInBackground).toPromise());
  return {...store, run: sagas.run};
};

/** Resolves with whether storage could be loaded. */
export const whenLoaded = store =>
  new Promise(resolve => {
    const check = () => {
      const {storage} = store.getState().app;
      if (storage !== 'loading') {
        unsubscribe();
        resolve(storage === 'ready');
      }
    };
    const unsubscribe = store.subscribe(check);
    check();
  });
