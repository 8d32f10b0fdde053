import {createAppStore, whenLoaded} from 'store';
import {createLocalServices} from './localServices';
import {storedRecords} from './records';

/** Lets every promise that is ready run, such as storage writes and local services. */
export const settle = () =>
  new Promise(jest.requireActual('timers').setImmediate);

/**
 * The real store on local services. `records` are put in storage first, over an onboarded
 * user's; pass the `storage` of an earlier app instead to restart it.
 */
export const startApp = async ({records, ...overrides} = {}) => {
  const services = createLocalServices(overrides);
  if (!overrides.storage) {
    await services.storage.records.setMany(storedRecords(records));
  }
  const store = createAppStore(services);
  await whenLoaded(store);
  await settle();
  return {store, services};
};
