const STATES = {default: 'unasked', granted: 'granted', denied: 'denied'};

// Safari on a phone has no notifications outside an installed web app.
const permissionState = async () =>
  STATES[window.Notification?.permission ?? 'denied'];

export const createNotifier = () => {
  let onTap;
  return {
    permissionState,
    requestPermission: async () => {
      await window.Notification?.requestPermission();
      return permissionState();
    },
    openSettings: null,
    show: async (title, body, {id, alertId}) => {
      const notification = new Notification(title, {body, tag: id});
      notification.onclick = () => {
        window.focus();
        notification.close();
        onTap(alertId);
      };
    },
    watchTaps: async listener => {
      onTap = listener;
    },
  };
};
