import {screen} from '@testing-library/react-native';
import {storedRecord} from 'testing/alertApp';
import {alertRecord, premiumRecords} from 'testing/records';
import {press} from 'testing/renderApp';
import {choose, openWatchlist} from 'testing/watchlistScreen';

const alerts = [alertRecord(), alertRecord({id: 'a2', target: 160})];

test('a third alert names its limit, and only a real purchase lets it through', async () => {
  const app = await openWatchlist({records: {alerts}});
  await press(/^Set alert/);
  await press('5% above the current rate');
  await press('Save alert');
  expect(screen.getByText(/The free plan holds 2 alerts/)).toBeOnTheScreen();
  for (const [answer, action, message] of [
    ['Cancel', 'Subscribe', /^Cancelled/],
    ['Fail', 'Subscribe', /^The purchase failed/],
    ['Fail', 'Restore purchase', /^Restoring failed/],
    ['Approve', 'Restore purchase', /no active subscription/],
  ]) {
    await choose(answer);
    await press(action);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(storedRecord(app, 'entitlement')).toBeNull();
  }
  await choose(/^Monthly/);
  await press('Subscribe');
  expect(storedRecord(app, 'billing').months).toBe(1);
  expect(screen.getByTestId('pair-USD-JPY')).toHaveTextContent(/3 active/);
  expect(screen.queryByText('Subscribe')).not.toBeOnTheScreen();
  expect(screen.queryByText('Save alert')).not.toBeOnTheScreen();
});

test('a subscriber can cancel, then let it lapse', async () => {
  await openWatchlist({records: premiumRecords()});
  await press(/^Settings/);
  await press(/Premium/);
  await press('Cancel subscription');
  expect(screen.getByText(/^Premium, ends on/)).toBeOnTheScreen();
  await press('End subscription now');
  expect(screen.getByText(/Premium ended on/)).toBeOnTheScreen();
  expect(screen.getByText('Subscribe')).toBeOnTheScreen();
});
