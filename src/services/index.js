import {createDevice} from './device';
import {createStorage} from './storage';

/** Everything outside the app, for this platform. `name` keeps the demo's data apart. */
export const createServices = (name = 'price-scanner') => {
  const storage = createStorage(name);
  return {
    device: createDevice(),
    storage,
  };
};
