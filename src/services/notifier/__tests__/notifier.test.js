import {readFileSync} from 'node:fs';
import {declarationsOf} from 'testing/libraryShape';
import {installPhone} from 'testing/phoneAlerts';
import {createLocalNotifier} from '../local';

const EVENT = 'app.notifee.notification-event';
const [DISMISSED, PRESS] = [0, 1];
const [NOT_DETERMINED, DENIED, PROVISIONAL] = [-1, 0, 2];
const notification = {data: {alertId: 'a1'}};

const start = os => {
  const phone = installPhone(os);
  return {...phone, notifier: require('../index').createNotifier()};
};

test('the double has only methods that the native module has', () => {
  const source = readFileSync(
    require.resolve('@notifee/react-native/android/src/main/java/io/invertase/notifee/NotifeeApiModule.java'),
    'utf8',
  );
  for (const method of Object.keys(installPhone('android').notifee)) {
    expect(source).toContain(`public void ${method}(`);
  }
});

test('the local version has all that the phone version has', () => {
  expect(Object.keys(createLocalNotifier())).toEqual(
    expect.arrayContaining(Object.keys(start('ios').notifier)),
  );
});

describe.each(['android', 'ios'])('on %s', os => {
  test('shows under the given id, in a form that notifee accepts', async () => {
    const {notifier, notifee} = start(os);
    const library = require('@notifee/react-native').default;
    const display = jest.spyOn(library, 'displayNotification');
    await notifier.show('Title', 'Body', {id: 'a1:0', alertId: 'a1'});
    declarationsOf('@notifee/react-native/src/index.ts').expectShape(
      display.mock.calls[0][0],
      'Notification',
    );
    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [{id: 'a1:0', title: 'Title', body: 'Body', ...notification}],
    ]);
  });

  test.each([
    [NOT_DETERMINED, 'unasked'],
    [DENIED, 'denied'],
    [PROVISIONAL, 'granted'],
  ])('reads status %i as %s', async (authorizationStatus, state) => {
    const {notifier, notifee} = start(os);
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
    expect(await notifier.permissionState()).toBe(state);
    expect(await notifier.requestPermission()).toBe(state);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('reports a tap in the foreground, and no other event', async () => {
    const {notifier, emit} = start(os);
    const onTap = jest.fn();
    await notifier.watchTaps(onTap);
    emit(EVENT, {type: DISMISSED, detail: {notification}});
    emit(EVENT, {type: PRESS, detail: {notification}});
    expect(onTap.mock.calls).toEqual([['a1']]);
  });
});

describe('Android', () => {
  test('shows on a channel that it has made, and sounds once per id', async () => {
    const {notifier, notifee} = start('android');
    await notifier.show('Title', 'Body', {id: 'a1:0', alertId: 'a1'});
    expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
      channelId: notifee.createChannel.mock.calls[0][0].id,
      onlyAlertOnce: true,
      pressAction: {id: 'default', launchActivity: 'default'},
    });
  });

  test('counts a blocked channel as denied, and opens its settings', async () => {
    const {notifier, notifee} = start('android');
    notifee.isChannelBlocked.mockResolvedValue(true);
    expect(await notifier.permissionState()).toBe('denied');
    await notifier.openSettings();
    expect(notifee.openNotificationSettings).toHaveBeenCalled();
  });

  test.each([
    [
      'a headless event',
      phone => phone.runHeadless(EVENT, {type: PRESS, detail: {notification}}),
    ],
    [
      'the initial notification',
      phone =>
        phone.notifee.getInitialNotification.mockResolvedValue({notification}),
    ],
  ])('keeps a cold-start tap that came as %s', async (_, tap) => {
    const phone = start('android');
    await tap(phone);
    const onTap = jest.fn();
    await phone.notifier.watchTaps(onTap);
    expect(onTap.mock.calls).toEqual([['a1']]);
  });
});
