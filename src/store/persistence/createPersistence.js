import {MIGRATIONS} from './migrations';
import {readRecord} from './readRecord';
import {RECORDS} from './schema';

const records = Object.entries(RECORDS);

/** Mirrors parts of the state to `database`, one transaction at a time. */
export const createPersistence = (
  database,
  getState,
  migrations = MIGRATIONS,
) => {
  const version = migrations.length + 1;
  // By key, the state that the database is known to hold.
  const stored = {};
  // Texts that must land no later than the next change: migrated records, damaged originals.
  let owed = {};
  let queue = Promise.resolve();

  const changed = state =>
    records.filter(([key, {select}]) => select(state) !== stored[key]);

  const write = async () => {
    const state = getState();
    const values = changed(state).map(([key, {select}]) => [
      key,
      select(state),
    ]);
    const texts = {
      ...owed,
      ...Object.fromEntries(
        values.map(([key, value]) => [key, JSON.stringify(value)]),
      ),
    };
    if (Object.keys(texts).length > 0) {
      await database.setMany(texts);
      Object.assign(stored, Object.fromEntries(values));
      owed = {};
    }
  };

  return {
    /** Reads and writes nothing else. Gives {tooNew} or {values, damaged: keys}. */
    load: async () => {
      let texts = await database.getMany(['version', ...Object.keys(RECORDS)]);
      const storedVersion = Number(texts.version) || version;
      if (storedVersion > version) {
        return {tooNew: true};
      }
      owed =
        texts.version === String(version) ? {} : {version: String(version)};
      for (const migrate of migrations.slice(storedVersion - 1)) {
        Object.assign(owed, migrate(texts));
        texts = {...texts, ...owed};
      }
      const values = {};
      const damaged = [];
      for (const [key, record] of records) {
        if (texts[key] !== null && texts[key] !== 'null') {
          const result = readRecord(texts[key], record);
          values[key] = result.value;
          if (result.damaged || damaged.includes(record.needs)) {
            damaged.push(key);
            owed[`unreadable/${key}/${Date.now()}`] = texts[key];
          }
        }
      }
      return {values, damaged};
    },

    /** Takes the state as what is stored, except for the `damaged` keys. */
    markLoaded: damaged => {
      for (const [key, {select}] of records) {
        stored[key] = damaged.includes(key) ? undefined : select(getState());
      }
    },

    /** Resolves once the state as of now is stored. After a failure the next save tries again. */
    save: () => {
      queue = queue.then(write, write);
      return queue;
    },
  };
};
