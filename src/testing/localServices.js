import {createLocalBackground} from 'services/background/local';
import {createLocalBilling} from 'services/billing/local';
import {createLocalCamera} from 'services/camera/local';
import {createLocalPhotos} from 'services/photos/local';
import {createLocalRecognizer} from 'services/recognizer/local';
import {createLocalTranslator} from 'services/translator/local';
import {createLocalDevice} from 'services/device/local';
import {createLocalNotifier} from 'services/notifier/local';
import {createLocalRates} from 'services/rates/local';
import {createLocalStorage} from 'services/storage/local';
import {createLocalWidgets} from 'services/widgets/local';

export const createLocalServices = ({
  storage = createLocalStorage(),
  ...overrides
} = {}) => ({
  background: createLocalBackground(),
  billing: createLocalBilling(storage.records),
  camera: createLocalCamera(),
  device: createLocalDevice(),
  photos: createLocalPhotos(),
  recognizer: createLocalRecognizer(),
  translator: createLocalTranslator(),
  notifier: createLocalNotifier(),
  rates: createLocalRates(),
  storage,
  widgets: createLocalWidgets(),
  ...overrides,
});
