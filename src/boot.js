import {createServices} from 'services';
import {createAppStore} from 'store';

let running;

/**
 * The one store of this process. On Android the screens, the background task and the widget
 * handler share a process, and two stores would overwrite each other's records.
 */
export const boot = (makeServices = createServices) => {
  if (!running) {
    const services = makeServices();
    running = {services, store: createAppStore(services)};
  }
  return running;
};
