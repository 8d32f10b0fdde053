import {createLocalStorage} from 'services/storage/local';
import {saveRetried, storageLoadRequested} from 'store/app/slice';
import {pairSwapped} from 'store/settings/slice';
import {alertRecord, settingsRecord, storedRecords} from 'testing/records';
import {settle, startApp} from 'testing/startApp';
import {createPersistence} from '../createPersistence';
import {MIGRATIONS} from '../migrations';

const fail = () => {
  throw new Error('disk full');
};
const storageWith = async texts => {
  const storage = createLocalStorage();
  await storage.records.setMany({...storedRecords(), ...texts});
  return storage;
};
const pairOf = store => store.getState().settings.activePair;

test('a change is there after a restart', async () => {
  const {store, services} = await startApp();
  store.dispatch(pairSwapped());
  await settle();
  const restarted = await startApp({storage: services.storage});
  expect(pairOf(restarted.store)).toEqual({from: 'EUR', to: 'THB'});
});

test('a failed write is flagged, tried only on demand, and loses nothing', async () => {
  const {store, services} = await startApp();
  const {records} = services.storage;
  records.beforeWrite = jest.fn(fail);
  store.dispatch(pairSwapped());
  await settle();
  expect(store.getState().app.saveFailed).toBe(true);
  expect(records.beforeWrite).toHaveBeenCalledTimes(1);
  expect(JSON.parse(records.entries.get('settings'))).toEqual(settingsRecord());

  records.beforeWrite = () => {};
  store.dispatch(saveRetried());
  await settle();
  expect(store.getState().app.saveFailed).toBe(false);
  expect(JSON.parse(records.entries.get('settings')).activePair.from).toBe(
    'EUR',
  );
});

test('nothing is written while storage cannot be read', async () => {
  const storage = await storageWith({});
  const before = new Map(storage.records.entries);
  storage.records.beforeRead = fail;
  const {store} = await startApp({storage});
  store.dispatch(pairSwapped());
  await settle();
  expect(store.getState().app.storage).toBe('failed');
  expect(storage.records.entries).toEqual(before);

  storage.records.beforeRead = () => {};
  store.dispatch(storageLoadRequested());
  await settle();
  expect(pairOf(store)).toEqual({from: 'THB', to: 'EUR'});
});

test('data of a newer version is left untouched', async () => {
  const storage = await storageWith({version: '2', settings: '{"new": 1}'});
  const before = new Map(storage.records.entries);
  const {store} = await startApp({storage});
  expect(store.getState().app.storage).toBe('tooNew');
  expect(storage.records.entries).toEqual(before);
});

test('damaged records and list items are set aside once, and the rest opens', async () => {
  const counter = {day: '2027-01-06', scansUsed: 4};
  const damaged = {
    rates: '{"base":"EU',
    usage: JSON.stringify([{day: 5}, counter]),
  };
  const storage = await storageWith(damaged);
  const {store} = await startApp({storage});
  expect(store.getState().usage).toEqual([counter]);
  expect(store.getState().settings).toEqual(settingsRecord());
  expect(store.getState().app.toast.text).toMatch(/set aside/);

  const restarted = await startApp({storage});
  expect(restarted.store.getState().app.toast).toBeNull();
  const setAside = [...storage.records.entries].filter(([key]) =>
    key.startsWith('unreadable/'),
  );
  expect(setAside.map(([, text]) => text).sort()).toEqual(
    Object.values(damaged).sort(),
  );
});

test('alerts whose pairs are unreadable are set aside with them', async () => {
  const alerts = JSON.stringify([alertRecord()]);
  const storage = await storageWith({pairs: '[{"id"', alerts});
  await startApp({storage});
  expect(storage.records.entries.get('alerts')).toBe('[]');
  expect([...storage.records.entries.values()]).toContain(alerts);
});

test('the format is version 1', () => {
  expect(MIGRATIONS).toHaveLength(0);
});

test('a migration lands with its version, or not at all', async () => {
  const {store} = await startApp();
  const {records} = await storageWith({});
  const toYen = texts => ({settings: texts.settings.replaceAll('THB', 'JPY')});
  const persistence = createPersistence(records, store.getState, [toYen]);
  const {values} = await persistence.load();
  persistence.markLoaded([]);
  expect(values.settings.activePair.from).toBe('JPY');

  records.beforeWrite = fail;
  await expect(persistence.save()).rejects.toThrow();
  expect(records.entries.get('version')).toBe('1');
  records.beforeWrite = () => {};
  await persistence.save();
  expect(records.entries.get('version')).toBe('2');
  expect(records.entries.get('settings')).toContain('JPY');
});
