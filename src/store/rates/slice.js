import {createSlice} from '@reduxjs/toolkit';
import {NO_HISTORY} from 'engine/rates/history';
import {storageLoaded} from '../app/slice';

const slice = createSlice({
  name: 'rates',
  initialState: {
    snapshot: null,
    history: NO_HISTORY,
    // {at, outcome}; schema.js lists the outcomes.
    lastRefresh: null,
    refreshing: false,
  },
  reducers: {
    refreshRequested: () => {},
    refreshStarted: state => {
      state.refreshing = true;
    },
    // Also carries the alerts that these rates trigger, so that both land in one write.
    ratesReceived: (state, {payload: {snapshot, history}}) => ({
      ...state,
      snapshot,
      history,
      // This stands if the process dies before the refresh has ended.
      lastRefresh: {at: snapshot.fetchedAt, outcome: 'partial'},
    }),
    refreshEnded: (state, {payload}) => {
      state.refreshing = false;
      state.lastRefresh = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (state, {payload}) => {
      state.snapshot = payload.rates ?? null;
      state.history = payload.rateHistory ?? NO_HISTORY;
      state.lastRefresh = payload.lastRefresh ?? null;
    }),
});

export const {ratesReceived, refreshEnded, refreshRequested, refreshStarted} =
  slice.actions;
export default slice.reducer;
