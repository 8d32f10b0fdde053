import {act, screen} from '@testing-library/react-native';
import {createLocalBackground} from 'services/background/local';
import {createLocalNotifier} from 'services/notifier/local';
import {alertOptions, comeBack, storedRecord} from 'testing/alertApp';
import {settingsRecord} from 'testing/records';
import {press, renderApp} from 'testing/renderApp';
import {settle} from 'testing/startApp';
import {choose, openWatchlist} from 'testing/watchlistScreen';

const openAlerts = async options => {
  const app = await openWatchlist(options);
  await choose(/^Alerts/);
  return app;
};
const badge = () => screen.queryByLabelText('Watchlist, 1 triggered alert');

test('an alert is paused, resumed, triggered, reactivated and deleted', async () => {
  const app = await openAlerts();
  expect(screen.getByTestId('alert-active')).toHaveTextContent(
    /Active.*Above 150.*rise 1\.35%/,
  );
  await press(/^Pause/);
  await press('Check now');
  expect(screen.getByTestId('alert-paused')).toHaveTextContent(/Paused/);
  await press(/^Resume/);
  expect(screen.getByText(/It fires at the next check/)).toBeOnTheScreen();
  await press('Check now');
  expect(screen.getByTestId('alert-triggered')).toHaveTextContent(
    /Triggered.*Reached 151\.00 today at/,
  );
  expect(app.services.notifier.shown).toHaveLength(1);
  await press(/^Reactivate/);
  expect(screen.getByTestId('alert-active')).toBeOnTheScreen();
  await press(/^Delete alert/);
  await press('Delete');
  expect(storedRecord(app, 'alerts')).toEqual([]);
});

test('a trigger badges the tab until the list is really in view', async () => {
  const {services} = await openAlerts();
  await act(async () => {
    services.device.setForeground(false);
  });
  await act(() => services.background.wake());
  expect(badge()).toBeOnTheScreen();
  await act(() => comeBack({services}));
  expect(badge()).not.toBeOnTheScreen();
});

test('says how the last check ended', async () => {
  const {services} = await openAlerts();
  services.rates.failure = 'timeout';
  await press('Check now');
  expect(screen.getByText(/^Last checked today at/)).toBeOnTheScreen();
  expect(
    screen.getByText('The rate service took too long to answer.'),
  ).toBeOnTheScreen();
});

test('the notifications banner opens settings, and goes once they are allowed', async () => {
  const notifier = createLocalNotifier({permission: 'denied'});
  const openSettings = jest.spyOn(notifier, 'openSettings');
  const app = await openAlerts({notifier});
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  notifier.permission = 'granted';
  await act(() => comeBack(app));
  expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen();
});

test('the background banner turns the setting on, then names what the system forbids', async () => {
  await openAlerts({
    records: {settings: settingsRecord({bgRefresh: false})},
    background: createLocalBackground({state: 'restricted'}),
  });
  await press('Turn on');
  expect(screen.getByText(/is restricted on this device/)).toBeOnTheScreen();
});

test('a notification opens its alert from a cold start, or says that it is gone', async () => {
  const notifier = createLocalNotifier({launchedBy: 'a1'});
  await renderApp(alertOptions({notifier}));
  expect(screen.getByLabelText(/^Target rate/)).toHaveDisplayValue('150');
  await press(/^Delete alert/);
  await press('Delete');
  expect(screen.queryByLabelText(/^Target rate/)).not.toBeOnTheScreen();
  await act(async () => {
    notifier.tap('a1');
    await settle();
  });
  expect(screen.getByText('That alert has been deleted.')).toBeOnTheScreen();
});
