import {createLocalDevice} from 'services/device/local';
import {createLocalStorage} from 'services/storage/local';

export const createLocalServices = ({
  storage = createLocalStorage(),
  ...overrides
} = {}) => ({
  device: createLocalDevice(),
  storage,
  ...overrides,
});
