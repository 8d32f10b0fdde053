import {AppState, Linking, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {INTERVAL_MINUTES} from './interval';

const OPTIONS = {
  minimumFetchInterval: INTERVAL_MINUTES,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

const STATUSES = {
  [BackgroundFetch.STATUS_AVAILABLE]: 'available',
  [BackgroundFetch.STATUS_DENIED]: 'denied',
  [BackgroundFetch.STATUS_RESTRICTED]: 'restricted',
};

/** Has the system run the registered task. `start` rejects while iOS does not allow it. */
export const createBackground = () => {
  let task;
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = taskId => task().finally(() => finish(taskId));

  return {
    register: work => {
      task = work;
      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? finish(taskId) : run(taskId),
      );
    },
    start: async () => {
      // Android remembers its job. Each widget update would otherwise restart the interval.
      if (Platform.OS === 'android' && AppState.currentState !== 'active') {
        return false;
      }
      // Not the library's `start`: on Android, `stop` has erased the options that it needs.
      await BackgroundFetch.configure(OPTIONS, run, finish);
      return true;
    },
    stop: () => BackgroundFetch.stop(),
    status: async () => STATUSES[await BackgroundFetch.status()],
    openSettings: () => Linking.openSettings(),
  };
};
