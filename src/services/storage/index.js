import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Saved scans have a database of their own, so that launch never touches them. */
export const createStorage = name => ({
  records: createAsyncStorage(name),
  scans: createAsyncStorage(`${name}-scans`),
});
