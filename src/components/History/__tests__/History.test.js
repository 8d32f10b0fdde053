import {act, screen} from '@testing-library/react-native';
import {createLocalStorage} from 'services/storage/local';
import {scanSaved} from 'store/history/slice';
import {storedRecords} from 'testing/records';
import {press, renderApp} from 'testing/renderApp';
import {storedScans} from 'testing/scans';
import {settle} from 'testing/startApp';

const launch = async scans => {
  const storage = createLocalStorage();
  await storage.records.setMany(storedRecords());
  await storage.scans.setMany(scans);
  storage.scans.beforeRead = jest.fn();
  await renderApp({storage});
  return storage.scans;
};

test('launch reads no scan, and History only the newest of 5,000', async () => {
  const database = await launch(storedScans(5000));
  expect(database.beforeRead).not.toHaveBeenCalled();
  await press(/^History/);
  expect(screen.getAllByTestId('saved-scan')[0]).toHaveTextContent(
    /฿5,000 → €125.00/,
  );
  expect(database.beforeRead.mock.calls.flat(2).length).toBeLessThan(40);
});

test('a saved scan opens at the rate that it was saved with', async () => {
  await launch(storedScans(40));
  await press(/^History/);
  await press(/฿40 →/);
  expect(screen.getByTestId('scan-item')).toHaveTextContent(/€1.00/);
  expect(
    screen.getByText('1 THB = 0.025000 EUR on 31 Dec 2025'),
  ).toBeOnTheScreen();
});

test.each([
  ['cut off', () => '{"format":1,"id'],
  ['altered', record => record.replace('[]', '[{"kind":"pex"}]')],
])(
  'a scan that is %s leaves the others readable, and can be deleted',
  async (_, damage) => {
    const scans = storedScans(3);
    const corrupt = Object.keys(scans)[1];
    const database = await launch({
      ...scans,
      [corrupt]: damage(scans[corrupt]),
    });
    await press(/^History/);
    expect(screen.getAllByTestId('saved-scan')).toHaveLength(2);
    await press('Delete the unreadable scan');
    expect(database.entries.has(corrupt)).toBe(true);
    await press('Delete');
    expect([...database.entries.keys()]).toEqual(
      Object.keys(scans).filter(key => key !== corrupt),
    );
  },
);

test('clear all asks first, then shows the empty state', async () => {
  const database = await launch(storedScans(3));
  await press(/^History/);
  await press('Clear all');
  expect(screen.getByText(/removes 3 saved scans/)).toBeOnTheScreen();
  await press('Cancel');
  expect(database.entries.size).toBe(3);
  await press('Clear all');
  await press('Clear all');
  expect(screen.getByText('No saved scans')).toBeOnTheScreen();
  expect(database.entries.size).toBe(0);
});

test('a scan that is opened while it is being deleted closes again', async () => {
  const database = await launch(storedScans(1));
  await press(/^History/);
  let finish;
  database.beforeWrite = () => new Promise(resolve => (finish = resolve));
  await press(/^Delete the scan/);
  await press('Delete');
  await press(/฿1 →/);
  finish();
  await act(settle);
  expect(screen.getByText('No saved scans')).toBeOnTheScreen();
});

test('a row keeps the unit and the doubt of its price', async () => {
  const [[key, record]] = Object.entries(storedScans(1));
  const scan = JSON.parse(record);
  Object.assign(scan.items[0], {
    qualifiers: [{kind: 'per', unit: 'kg'}],
    guess: {reason: 'digit', alternative: null},
  });
  await launch({[key]: JSON.stringify(scan)});
  await press(/^History/);
  expect(screen.getByTestId('saved-scan')).toHaveTextContent(
    /€0.03 \/kgHard to read/,
  );
});

test('a screen that cannot be drawn offers a fresh start', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {store} = await renderApp();
  await press(/^History/);
  act(() => store.dispatch(scanSaved({createdAt: 'never', id: 'no items'})));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Try again');
  expect(screen.getByText('10 scans left')).toBeOnTheScreen();
  logged.mockRestore();
});
