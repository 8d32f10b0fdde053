/** AsyncStorage in memory. `beforeRead` and `beforeWrite` may throw to play a failing device. */
const createDatabase = () => {
  const database = {
    entries: new Map(),
    beforeRead: () => {},
    beforeWrite: () => {},
    getAllKeys: async () => {
      await database.beforeRead([]);
      return [...database.entries.keys()];
    },
    getMany: async keys => {
      await database.beforeRead(keys);
      return Object.fromEntries(
        keys.map(key => [key, database.entries.get(key) ?? null]),
      );
    },
    setMany: async values => {
      await database.beforeWrite(values);
      Object.entries(values).forEach(([key, value]) =>
        database.entries.set(key, value),
      );
    },
    clear: () => database.removeMany([...database.entries.keys()]),
    removeMany: async keys => {
      await database.beforeWrite({});
      keys.forEach(key => database.entries.delete(key));
    },
  };
  return database;
};

export const createLocalStorage = () => ({
  records: createDatabase(),
  scans: createDatabase(),
});
