// The native halves of notifee and background-fetch. Their real JavaScript, with its argument
// checks, runs on top of these.
const resolving = value => jest.fn(async () => value);

const events = () => ({addListener: jest.fn(), removeListeners: jest.fn()});

/**
 * Starts a fresh module registry on `os`. `runHeadless` runs a registered task as Android does,
 * and `emit` sends a native event.
 */
export const installPhone = os => {
  jest.resetModules();
  const {
    AppRegistry,
    AppState,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  AppState.currentState = 'background';

  const notifee = {
    ...events(),
    createChannel: resolving(),
    displayNotification: resolving(),
    getInitialNotification: resolving(null),
    getNotificationSettings: resolving({authorizationStatus: 1}),
    isChannelBlocked: resolving(false),
    openNotificationSettings: resolving(),
    requestPermission: resolving({authorizationStatus: 1}),
  };
  const backgroundFetch = {
    ...events(),
    configure: resolving(2),
    finish: jest.fn(),
    status: resolving(2),
    stop: resolving(true),
  };
  NativeModules.NotifeeApiModule = notifee;
  NativeModules.RNBackgroundFetch = backgroundFetch;

  const tasks = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => (tasks[name] = provide));
  return {
    AppState,
    backgroundFetch,
    notifee,
    emit: (name, event) => DeviceEventEmitter.emit(name, event),
    runHeadless: (name, event) => tasks[name]()(event),
  };
};
