/**
 * Records what it shows. `answer` is what the user says when asked, and `launchedBy` the id of
 * the alert whose notification started the app.
 */
export const createLocalNotifier = ({
  permission = 'granted',
  answer = 'granted',
  launchedBy,
} = {}) => {
  const notifier = {
    permission,
    shown: [],
    requests: 0,
    permissionState: async () => notifier.permission,
    requestPermission: async () => {
      notifier.requests += 1;
      if (notifier.permission === 'unasked') {
        notifier.permission = answer;
      }
      return notifier.permission;
    },
    openSettings: async () => {},
    show: async (title, body, {id, alertId}) => {
      notifier.shown.push({title, body, id, alertId});
    },
    watchTaps: async listener => {
      notifier.tap = listener;
      if (launchedBy) {
        listener(launchedBy);
      }
    },
  };
  return notifier;
};
