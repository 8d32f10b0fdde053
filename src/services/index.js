import {createBackground} from './background';
import {createLocalBilling} from './billing/local';
import {createCamera} from './camera';
import {createPhotos} from './photos';
import {createRecognizer} from './recognizer';
import {createTranslator} from './translator';
import {createDevice} from './device';
import {createNotifier} from './notifier';
import {createRates} from './rates';
import {createStorage} from './storage';
import {createWidgets} from './widgets';

/** Everything outside the app, for this platform. `name` keeps the demo's data apart. */
export const createServices = (name = 'price-scanner') => {
  const storage = createStorage(name);
  return {
    background: createBackground(),
    billing: createLocalBilling(storage.records),
    camera: createCamera(),
    device: createDevice(),
    photos: createPhotos(name),
    recognizer: createRecognizer(),
    translator: createTranslator(),
    notifier: createNotifier(),
    rates: createRates(),
    storage,
    widgets: createWidgets(),
  };
};
