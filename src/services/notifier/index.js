import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import strings from 'localization';
import {light} from 'theme/colors';

const CHANNEL = 'rate-alerts';

const permissionState = async () => {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  const blocked =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL));
  return blocked ? 'denied' : 'granted';
};

/** The Notifier on phones. Permission is 'granted', 'denied' or, on iOS only, 'unasked'. */
export const createNotifier = () => {
  let earlyTap;
  let onTap = alertId => (earlyTap = alertId);
  const report = notification => {
    if (notification?.data?.alertId) {
      onTap(notification.data.alertId);
    }
  };
  const onEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      report(detail.notification);
    }
  };
  // A tap that starts the app arrives before storage has loaded.
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return {
    permissionState,
    requestPermission: () => notifee.requestPermission().then(permissionState),
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    show: async (title, body, {id, alertId}) => {
      await notifee.createChannel({
        id: CHANNEL,
        name: strings.alerts.channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title,
        body,
        data: {alertId},
        android: {
          channelId: CHANNEL,
          smallIcon: 'ic_notification',
          color: light.accent,
          onlyAlertOnce: true,
          showTimestamp: true,
          pressAction: {id: 'default'},
          style: {type: AndroidStyle.BIGTEXT, text: body},
        },
        ios: {sound: 'default'},
      });
    },
    // Resolves once the tap that started the app, if any, has been reported.
    watchTaps: async listener => {
      onTap = listener;
      if (earlyTap) {
        listener(earlyTap);
      } else {
        report((await notifee.getInitialNotification())?.notification);
      }
    },
  };
};
