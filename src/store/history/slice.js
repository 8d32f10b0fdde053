import {createSlice, original} from '@reduxjs/toolkit';

/** Sorts by time, so that the list needs only the keys. */
export const keyOf = scan => `${scan.createdAt}/${scan.id}`;

export const idOf = key => key.split('/')[1];

// A save and a listing may end in either order.
const newestFirst = (known, more) =>
  [...new Set([...known, ...more])].sort().reverse();

const slice = createSlice({
  name: 'history',
  initialState: {
    // 'loading' | 'ready' | 'failed'
    status: 'loading',
    keys: [],
    // By key, only those that a row has asked for: a scan, or 'unreadable'.
    scans: {},
  },
  reducers: {
    historyRequested: state => {
      state.status = 'loading';
    },
    historyListed: (state, {payload: keys}) => ({
      ...state,
      status: 'ready',
      keys: newestFirst(original(state).keys, keys),
    }),
    historyFailed: state => {
      state.status = 'failed';
    },
    savedScanRequested: () => {},
    savedScanRead: (state, {payload: {key, scan}}) => {
      state.scans[key] = scan ?? 'unreadable';
    },
    scanSaved: (state, {payload: scan}) => {
      const key = keyOf(scan);
      state.keys = newestFirst(original(state).keys, [key]);
      state.scans[key] = scan;
    },
    // Carries the scan's id.
    scanSaveFailed: () => {},
    scanDeleteRequested: () => {},
    scanDeleted: (state, {payload: key}) => {
      state.keys = state.keys.filter(other => other !== key);
      delete state.scans[key];
    },
    historyClearRequested: () => {},
    historyCleared: () => ({status: 'ready', keys: [], scans: {}}),
  },
});

export const {
  historyCleared,
  historyClearRequested,
  historyFailed,
  historyListed,
  historyRequested,
  savedScanRead,
  savedScanRequested,
  scanDeleted,
  scanDeleteRequested,
  scanSaved,
  scanSaveFailed,
} = slice.actions;
export default slice.reducer;
