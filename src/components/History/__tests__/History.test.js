import {screen} from '@testing-library/react-native';
import {createLocalStorage} from 'services/storage/local';
import {storedRecords} from 'testing/records';
import {press, renderApp} from 'testing/renderApp';
import {storedScans} from 'testing/scans';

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

test('a corrupt scan leaves the others readable, and can be deleted', async () => {
  const scans = storedScans(3);
  const corrupt = Object.keys(scans)[1];
  const database = await launch({...scans, [corrupt]: '{"format":1,"id'});
  await press(/^History/);
  expect(screen.getAllByTestId('saved-scan')).toHaveLength(2);
  await press('Delete the unreadable scan');
  expect(database.entries.has(corrupt)).toBe(true);
  await press('Delete');
  expect([...database.entries.keys()]).toEqual(
    Object.keys(scans).filter(key => key !== corrupt),
  );
});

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
