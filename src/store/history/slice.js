import {createSlice} from '@reduxjs/toolkit';

/** Sorts by time, so that the list needs only the keys. */
export const keyOf = scan => `${scan.createdAt}/${scan.id}`;

export const idOf = key => key.split('/')[1];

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
      keys,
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
      if (!state.scans[key]) {
        state.keys.unshift(key);
      }
      state.scans[key] = scan;
    },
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
