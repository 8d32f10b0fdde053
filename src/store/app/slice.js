import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'app',
  initialState: {
    // 'loading' | 'ready' | 'failed' | 'tooNew'
    storage: 'loading',
    saveFailed: false,
    foreground: false,
    toast: null,
  },
  reducers: {
    storageLoadRequested: state => {
      state.storage = 'loading';
    },
    // Carries every stored record; each slice takes its own.
    storageLoaded: state => {
      state.storage = 'ready';
    },
    storageLoadFailed: (state, {payload: reason}) => {
      state.storage = reason;
    },
    saveRetried: () => {},
    saveEnded: (state, {payload: saved}) => {
      state.saveFailed = !saved;
    },
    foregroundChanged: (state, {payload}) => {
      state.foreground = payload;
    },
    // {type: 'success' | 'error', text}
    toastShown: (state, {payload}) => {
      state.toast = payload;
    },
  },
});

export const {
  foregroundChanged,
  saveEnded,
  saveRetried,
  storageLoaded,
  storageLoadFailed,
  storageLoadRequested,
  toastShown,
} = slice.actions;
export default slice.reducer;
