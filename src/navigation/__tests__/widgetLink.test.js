import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {limitReached} from 'store/premium/slice';
import {pairRecords} from 'testing/records';
import {renderApp} from 'testing/renderApp';
import {settle} from 'testing/startApp';

const LINK = 'pricescanner://watchlist';
const records = {pairs: pairRecords('USD-JPY', 'EUR-THB')};

const heading = name => screen.queryByRole('heading', {name});

const tapWidget = async () => {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({url: LINK}));
  await act(settle);
};

// The tab bar sets a timer that would outlive a test.
jest.useFakeTimers();

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('acceptance 12: a widget’s link starts the app on the Watchlist', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);
  await renderApp({records});
  expect(heading('Watchlist')).toBeOnTheScreen();
  expect(screen.getByText('USD → JPY')).toBeOnTheScreen();
});

test('acceptance 12: a widget’s link brings the running app to the Watchlist', async () => {
  await renderApp({records});
  expect(heading('Watchlist')).toBeNull();
  await tapWidget();
  expect(heading('Watchlist')).toBeOnTheScreen();
});

test('the link closes a screen that covers the tabs', async () => {
  const {store} = await renderApp({records});
  await act(async () => store.dispatch(limitReached({limit: 'scans'})));
  await act(settle);
  const restore = () =>
    screen.queryByRole('button', {name: /Restore/, hidden: true});
  expect(restore()).not.toBeNull();
  await tapWidget();
  expect(heading('Watchlist')).toBeOnTheScreen();
  expect(restore()).toBeNull();
});

test('the link does not skip onboarding', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);
  await renderApp({records: {settings: null}});
  expect(heading('Watchlist')).toBeNull();
  expect(screen.getByText('Home currency')).toBeOnTheScreen();
});
